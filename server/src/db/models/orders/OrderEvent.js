import { DataTypes } from 'sequelize';
import { defineModel, key, optional, required } from '../../defineModel.js';

/** A step in an order's timeline. */
export const OrderEvent = defineModel('OrderEvent', {
  orderId: key(DataTypes.UUID),
  version: key(DataTypes.INTEGER),
  step: required(DataTypes.TEXT),
  status: required(DataTypes.TEXT),
  reason: optional(DataTypes.TEXT),
  membershipId: optional(DataTypes.UUID),
  at: required(DataTypes.DATE),
});

OrderEvent.associate = ({ Membership, Order }) => {
  OrderEvent.belongsTo(Order, { as: 'order' });
  OrderEvent.belongsTo(Membership, { as: 'membership' });
};
