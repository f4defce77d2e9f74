import { enqueue } from '../../../jobs/queue.js';
import { publishNotices } from '../notices/publishNotices.js';
import { replaceNotices } from './queries.js';

/** Tells `people` of a recall, or that it is lifted, on Today and by mail. */
export const tellCustomers = async (recall, kind, people) => {
  await publishNotices(await replaceNotices(recall, kind, people));
  await enqueue('mail-recall', { recallId: recall.id });
};
