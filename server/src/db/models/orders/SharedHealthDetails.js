import { DataTypes, fn } from 'sequelize';
import { defineModel, key, required } from '../../defineModel.js';

/** A copy of a person's allergies, medicines and results, kept only while it is shared with an order. */
export const SharedHealthDetails = defineModel(
  'SharedHealthDetails',
  {
    orderId: key(DataTypes.UUID),
    profileId: required(DataTypes.UUID),
    content: required(DataTypes.JSON),
    sharedAt: required(DataTypes.DATE, fn('now')),
  },
  { tableName: 'snapshots' },
);

SharedHealthDetails.associate = ({ Order, Profile }) => {
  SharedHealthDetails.belongsTo(Order, { as: 'order' });
  SharedHealthDetails.belongsTo(Profile, { as: 'profile' });
};
