import { publish } from '../../realtime/publish.js';

// An event and its audience must fit in 8,000 bytes.
const PEOPLE_PER_EVENT = 150;

export const publishNotices = async notices => {
  const people = [...new Set(notices.map(notice => notice.profileId))];
  while (people.length > 0) {
    await publish({ type: 'notice.created' }, { profileIds: people.splice(0, PEOPLE_PER_EVENT) });
  }
};
