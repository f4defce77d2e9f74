import { lowerAllCeilings, lowerLiftedCeilings } from './useCeilings.js';

export default [
  { name: 'lower-lifted-use-ceilings', cron: '*/10 * * * *', run: lowerLiftedCeilings },
  { name: 'lower-all-use-ceilings', cron: '23 2 * * *', run: lowerAllCeilings },
];
