import { DataTypes, fn } from 'sequelize';
import { defineModel, key, required } from '../../defineModel.js';

/** A pharmacist's latest look at the health details shared with an order. It outlasts the sharing. */
export const HealthDetailsView = defineModel(
  'HealthDetailsView',
  {
    orderId: key(DataTypes.UUID),
    membershipId: key(DataTypes.UUID),
    profileId: required(DataTypes.UUID),
    at: required(DataTypes.DATE, fn('now')),
  },
  { tableName: 'snapshot_views' },
);

HealthDetailsView.associate = ({ Membership, Order, Profile }) => {
  HealthDetailsView.belongsTo(Order, { as: 'order' });
  HealthDetailsView.belongsTo(Membership, { as: 'membership' });
  HealthDetailsView.belongsTo(Profile, { as: 'profile' });
};
