import { Notice } from '../../../db/models/index.js';
import { detailsOf, noticeDetails } from './readNotices.js';

export default [
  {
    name: 'notices',
    read: async profileId => {
      const notices = await Notice.findAll({
        where: { profileId },
        include: noticeDetails,
        order: ['at'],
      });
      return notices.map(detailsOf);
    },
  },
];
