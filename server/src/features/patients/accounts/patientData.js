import { BalanceEntry } from '../../../db/models/index.js';

export default [
  {
    name: 'account',
    read: partyId =>
      BalanceEntry.findAll({
        attributes: ['date', 'kind', 'isCorrection', 'reference', 'amount', 'note'],
        where: { partyId },
        order: ['date', 'id'],
        raw: true,
      }),
  },
];
