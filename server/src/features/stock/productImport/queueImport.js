import { Op } from 'sequelize';
import { ProductImport } from '../../../db/models/index.js';
import { enqueue } from '../../../jobs/queue.js';

export const queueImport = (importId, startAfter = 0) =>
  enqueue('import-products', { importId }, { startAfter });

/**
 * Sends an import back to the queue, and says so, while its pharmacy has one that runs or came first.
 * A pharmacy then keeps one worker busy, however many files it sends.
 */
export const putOffIfBehind = async id => {
  const run = await ProductImport.findOne({ where: { id, status: 'queued' } });
  const ahead =
    run &&
    (await ProductImport.count({
      where: {
        tenantId: run.tenantId,
        [Op.or]: [{ status: 'running' }, { status: 'queued', at: { [Op.lt]: run.at } }],
      },
    }));
  if (ahead) {
    await queueImport(id, ahead);
  }
  return Boolean(ahead);
};
