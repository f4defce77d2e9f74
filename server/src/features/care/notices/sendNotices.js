import { Notice } from '../../../db/models/index.js';
import { publishToPeople } from '../../../realtime/publish.js';

/** Saves notices, and tells each person's tablets. */
export const sendNotices = async notices => {
  await Notice.bulkCreate(notices, { returning: false });
  await publishToPeople(
    { type: 'notice.created' },
    notices.map(notice => notice.profileId),
  );
};
