import { Consent, Look } from '../../../db/models/index.js';

const subject = 'order_details';

export default [
  {
    name: 'snapshots',
    read: profileId =>
      Consent.findAll({
        attributes: ['orderId', 'profileId', 'content', 'sharedAt'],
        where: { profileId, subject },
      }),
  },
  {
    name: 'snapshotViews',
    read: async profileId => {
      const views = await Look.findAll({ where: { profileId, subject }, include: 'membership' });
      return views.map(({ orderId, membership, at }) => ({
        orderId,
        staffName: membership.staffName,
        at,
      }));
    },
  },
];
