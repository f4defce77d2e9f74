import { found } from '@ambervial/domain/errors';
import { queryRow, sql, when } from '../../../db/query.js';
import { publish } from '../../../realtime/publish.js';

/** Records the first reading of a notice. `dismiss` also takes it off Today. */
export const markRead = async (person, id, { dismiss } = {}) => {
  const { recallId, branchId } = found(
    await queryRow(sql`
      UPDATE notices SET read_at = coalesce(read_at, now()) ${when(dismiss, sql`, dismissed_at = now()`)}
      WHERE id = ${id} AND profile_id = ${person.id} RETURNING recall_id, branch_id`),
  );
  if (recallId) {
    await publish({ type: 'recall.updated', recallId }, { branchId, modules: ['inventory'] });
  }
};
