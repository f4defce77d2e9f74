import { DataTypes } from 'sequelize';
import { defineModel, key, optional, required } from '../../defineModel.js';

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
