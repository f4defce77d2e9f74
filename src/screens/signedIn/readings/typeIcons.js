export const TYPE_ICONS = {
  bp: 'favorite',
  weight: 'monitor-weight',
  heart_rate: 'monitor-heart',
  glucose: 'bloodtype',
  steps: 'directions-walk',
  active_minutes: 'directions-run',
  egfr: 'water-drop',
  acr: 'science',
};
