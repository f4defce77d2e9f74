import { forgetSettledMembers } from './queries.js';

// A job, since a payment, an answer, a refund or another sale's credit can each be what settles a sale.
export default [
  { name: 'forget-settled-members', cron: '*/10 * * * *', run: forgetSettledMembers },
];
