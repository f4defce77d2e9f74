import { outcomeOf } from '@ambervial/domain/insurance/claims';
import { ClaimLine } from '../../../db/models/index.js';

const describeLine = ({ sale, insurer, date, amount, paid, rest, reason }) => ({
  insurer: insurer.name,
  date,
  receiptNo: sale.receiptNo,
  amount,
  outcome: outcomeOf({ amount, paid }),
  paid,
  rest,
  reason,
});

export default [
  {
    name: 'insuranceClaims',
    read: async patientId => {
      const lines = await ClaimLine.findAll({
        include: ['insurer', { association: 'sale', where: { patientId } }],
        order: [['sale', 'at']],
      });
      return lines.map(describeLine);
    },
  },
];
