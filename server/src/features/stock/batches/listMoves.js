import { branchOf } from '@ambervial/domain/branchReach';
import { findPage } from '../../../db/findPage.js';
import { StockMove } from '../../../db/models/index.js';
import { withDocuments } from './moveDocuments.js';

const describeMove = move => ({
  ...move.get(),
  batchNo: move.batch.batchNo,
  byProfileId: move.membership?.profileId ?? null,
  byName: move.membership?.staffName ?? null,
});

export const listMoves = async (staff, { branchId, productId, ...page }) => {
  const { items, nextCursor } = await findPage(
    StockMove,
    {
      where: { branchId: branchOf(staff, branchId).id, productId },
      include: [
        { association: 'batch', attributes: ['batchNo'] },
        { association: 'membership', attributes: ['profileId', 'staffName'] },
      ],
      order: ['at', 'id'],
      descending: true,
    },
    page,
  );
  return { items: await withDocuments(items.map(describeMove)), nextCursor };
};
