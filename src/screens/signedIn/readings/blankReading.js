export const blankReading = type => ({
  type: type ?? 'bp',
  value1: '',
  value2: '',
  pulse: '',
  meal: null,
  note: '',
  takenAt: new Date().toISOString(),
});
