import { productLabel } from '@ambervial/domain/products/productLabel';
import { RecallCall } from '../../../db/models/index.js';

export default [
  {
    name: 'recallCalls',
    read: async patientId => {
      const calls = await RecallCall.findAll({
        where: { patientId },
        include: { association: 'recall', include: 'product' },
        order: ['at'],
      });
      return calls.map(({ at, kind, recall }) => ({
        at,
        kind,
        product: productLabel(recall.product),
        batchNo: recall.batchNo,
      }));
    },
  },
];
