export const SEVERITY_LOOKS = {
  avoid: { tone: 'danger', icon: 'alert' },
  caution: { tone: 'caution', icon: 'alert-circle-outline' },
  note: { tone: 'muted', icon: 'information-outline' },
};
