import { HealthDetailsView, SharedHealthDetails } from '../../../db/models/index.js';

export default [
  { name: 'snapshots', read: profileId => SharedHealthDetails.findAll({ where: { profileId } }) },
  {
    name: 'snapshotViews',
    read: async profileId => {
      const views = await HealthDetailsView.findAll({
        where: { profileId },
        include: 'membership',
      });
      return views.map(({ orderId, membership, at }) => ({
        orderId,
        staffName: membership.staffName,
        at,
      }));
    },
  },
];
