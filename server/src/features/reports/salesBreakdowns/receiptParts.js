import { branchOf } from '@ambervial/domain/branchReach';
import { inZone } from '@ambervial/domain/time';
import { readZoneHistory } from '../../pharmacy/branches/zoneHistory.js';
import { pageOfReceipts } from './queries.js';

/** Gives a `readPage` of the `parts` of whole receipts, each with what `figuresOf` it are. */
export const receiptPartsReader = async (staff, scope, { parts: selects, figuresOf }) => {
  const zoneAt = await readZoneHistory(scope.branches);
  const itemsOf = ({ parts, ...receipt }) => {
    const { branchId, at } = receipt;
    receipt.branchName = branchOf(staff, branchId).name;
    receipt.time = inZone(at, zoneAt(branchId, at)).toFormat('HH:mm');
    // In place, since an export may have millions of rows.
    return (parts ?? []).map(part => Object.assign(part, receipt, figuresOf(part)));
  };

  return async page => {
    const { items, nextCursor } = await pageOfReceipts(scope, selects, page);
    return { items: items.flatMap(itemsOf), nextCursor };
  };
};
