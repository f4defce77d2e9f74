/** How each status of a dose is drawn. The icon keeps colour from carrying the meaning alone. */
export const DOSE_LOOKS = {
  taken: { tone: 'good', icon: 'check' },
  skipped: { tone: 'caution', icon: 'remove' },
  missed: { tone: 'danger', icon: 'close' },
  overdue: { tone: 'brand', icon: 'schedule' },
  upcoming: { tone: 'plain' },
  unasked: { tone: 'plain' },
};
