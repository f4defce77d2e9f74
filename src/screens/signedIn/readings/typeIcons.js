export const TYPE_ICONS = {
  bp: 'heart',
  weight: 'scale-bathroom',
  heart_rate: 'heart-pulse',
  glucose: 'diabetes',
  steps: 'walk',
  active_minutes: 'run',
  egfr: 'water',
  acr: 'flask',
};
