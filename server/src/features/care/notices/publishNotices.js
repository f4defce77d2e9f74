import { publishToPeople } from '../../../realtime/publish.js';

export const publishNotices = notices =>
  publishToPeople(
    { type: 'notice.created' },
    notices.map(notice => notice.profileId),
  );
