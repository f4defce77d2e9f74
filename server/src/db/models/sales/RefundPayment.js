import { DataTypes } from 'sequelize';
import { defineModel, key, optional, required } from '../../defineModel.js';

/** A part of what a refund paid back. `paymentIndex` is the position of the sale's payment that got it. */
export const RefundPayment = defineModel('RefundPayment', {
  refundId: key(DataTypes.UUID),
  position: key(DataTypes.INTEGER),
  method: required(DataTypes.TEXT),
  amount: required(DataTypes.DECIMAL),
  paymentIndex: optional(DataTypes.INTEGER),
});

RefundPayment.associate = ({ Refund }) => {
  RefundPayment.belongsTo(Refund, { as: 'refund' });
};
