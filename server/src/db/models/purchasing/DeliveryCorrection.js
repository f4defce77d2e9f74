import { DataTypes, fn } from 'sequelize';
import { defineModel, required, uuidKey } from '../../defineModel.js';

export const DeliveryCorrection = defineModel('DeliveryCorrection', {
  id: uuidKey(),
  deliveryId: required(DataTypes.UUID),
  reason: required(DataTypes.TEXT),
  changes: required(DataTypes.JSONB),
  membershipId: required(DataTypes.UUID),
  at: required(DataTypes.DATE, fn('clock_timestamp')),
});

DeliveryCorrection.associate = ({ Delivery, Membership }) => {
  DeliveryCorrection.belongsTo(Delivery, { as: 'delivery' });
  DeliveryCorrection.belongsTo(Membership, { as: 'membership' });
};
