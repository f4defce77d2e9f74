import { everyRow } from '../../../db/everyRow.js';
import { BalanceEntry } from '../../../db/models/index.js';

export default [
  {
    name: 'account',
    read: partyId =>
      everyRow(BalanceEntry, {
        attributes: ['date', 'kind', 'isCorrection', 'reference', 'amount', 'note'],
        where: { partyId },
        order: ['date', 'id'],
        raw: true,
      }),
  },
];
