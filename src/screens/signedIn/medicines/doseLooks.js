/** How each status of a dose is drawn. The icon keeps colour from carrying the meaning alone. */
export const DOSE_LOOKS = {
  taken: { tone: 'good', icon: 'check' },
  skipped: { tone: 'caution', icon: 'minus' },
  missed: { tone: 'danger', icon: 'close' },
  overdue: { tone: 'brand', icon: 'clock-outline' },
  upcoming: { tone: 'plain' },
  unasked: { tone: 'plain' },
};
