import { isSameLot } from '@ambervial/domain/stock/isSameLot';
import { Notice, Recall } from '../../../db/models/index.js';
import { enqueue } from '../../../jobs/queue.js';
import { sendNotices } from '../notices/sendNotices.js';

/**
 * Tells `{profileId, branchId}` people of a recall, or that it is lifted, on Today and by mail.
 * The notice takes the place of all earlier ones about the lot.
 */
export const tellCustomers = async (recall, kind, people) => {
  const { id: recallId, productId } = recall;
  const recalls = await Recall.findAll({ where: { productId } });
  const ofLot = recalls.filter(other => isSameLot(other, recall)).map(({ id }) => id);

  await Notice.update({ outdated: true }, { where: { recallId: ofLot } });
  await sendNotices(
    people.map(({ profileId, branchId }) => ({ kind, recallId, productId, profileId, branchId })),
  );
  await enqueue('mail-recall', { recallId });
};
