import { DataTypes, fn } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

/** A pharmacist's latest look at something shared, from one `place` in the app. It outlasts the consent. */
export const Look = defineModel('Look', {
  id: uuidKey(),
  profileId: required(DataTypes.UUID),
  membershipId: required(DataTypes.UUID),
  subject: required(DataTypes.TEXT),
  place: required(DataTypes.TEXT),
  orderId: optional(DataTypes.UUID),
  enrollmentId: optional(DataTypes.UUID),
  at: required(DataTypes.DATE, fn('now')),
});

Look.associate = ({ Enrollment, Membership, Order, Profile }) => {
  Look.belongsTo(Profile, { as: 'profile' });
  Look.belongsTo(Membership, { as: 'membership' });
  Look.belongsTo(Order, { as: 'order' });
  Look.belongsTo(Enrollment, { as: 'enrollment' });
};
