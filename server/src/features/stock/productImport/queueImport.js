import { Op } from 'sequelize';
import { ProductImport } from '../../../db/models/index.js';
import { enqueue } from '../../../jobs/queue.js';

export const queueImport = (importId, startAfter = 0) =>
  enqueue('import-products', { importId }, { startAfter });

// Imports go oldest first, and after any Undo, which makes way for them. The latest import is undone first.
const AHEAD_OF = {
  queued: at => [{ status: 'undoing' }, { status: 'queued', at: { [Op.lt]: at } }],
  // A Date lacks the stored microseconds, so without the extra millisecond an import would be later than itself.
  undoing: at => [{ status: 'undoing', at: { [Op.gte]: new Date(at.getTime() + 1) } }],
};

/**
 * Sends an import or its Undo back to the queue, and says so, while its pharmacy has one that runs or comes first.
 * A pharmacy then keeps one worker busy, however many files it sends.
 */
export const putOffIfBehind = async id => {
  const run = await ProductImport.findOne({ where: { id, status: Object.keys(AHEAD_OF) } });
  const ahead =
    run &&
    (await ProductImport.count({
      where: {
        tenantId: run.tenantId,
        [Op.or]: [{ status: 'running' }, ...AHEAD_OF[run.status](run.at)],
      },
    }));
  if (ahead) {
    await queueImport(id, ahead);
  }
  return Boolean(ahead);
};
