import { found } from '@ambervial/domain/errors';
import { Notice } from '../../../db/models/index.js';
import { publish } from '../../../realtime/publish.js';

/** Records the first reading of a notice. `dismiss` also takes it off Today. */
export const markRead = async (person, id, { dismiss } = {}) => {
  const notice = found(await Notice.ofPerson(person).findByPk(id));
  const { recallId, branchId, readAt } = notice;
  const now = new Date();

  await notice.update({ readAt: readAt ?? now, ...(dismiss && { dismissedAt: now }) });
  if (recallId) {
    await publish({ type: 'recall.updated', recallId }, { branchId, modules: ['inventory'] });
  }
};
