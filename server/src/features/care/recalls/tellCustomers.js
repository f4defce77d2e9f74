import { isSameLot } from '@ambervial/domain/stock/isSameLot';
import { Notice, Recall } from '../../../db/models/index.js';
import { sendNotices } from '../notices/sendNotices.js';
import { queueRecallMail } from './mailRecall.js';

const send = async ({ id: recallId, productId }, kind, people) => {
  await sendNotices(
    people.map(({ profileId, branchId }) => ({ kind, recallId, productId, profileId, branchId })),
  );
  await queueRecallMail(
    recallId,
    people.map(({ profileId }) => profileId),
  );
};

/**
 * Tells `{profileId, branchId}` people of a recall, or that it is lifted, on Today and by mail.
 * The notice takes the place of all earlier ones about the lot.
 */
export const tellCustomers = async (recall, kind, people) => {
  const recalls = await Recall.findAll({ where: { productId: recall.productId } });
  const ofLot = recalls.filter(other => isSameLot(other, recall)).map(({ id }) => id);

  await Notice.update({ outdated: true }, { where: { recallId: ofLot } });
  await send(recall, kind, people);
};

/** Tells of a recall those of the people who have not had its notice. */
export const tellTheRest = async (recall, people) => {
  const notices = await Notice.findAll({ where: { recallId: recall.id, kind: 'recall' } });
  const told = new Set(notices.map(notice => notice.profileId));
  await send(
    recall,
    'recall',
    people.filter(({ profileId }) => !told.has(profileId)),
  );
};
