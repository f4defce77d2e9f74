import { DataTypes } from 'sequelize';
import { defineModel, key, optional, required } from '../../defineModel.js';

export const Payment = defineModel('Payment', {
  saleId: key(DataTypes.UUID),
  position: key(DataTypes.INTEGER),
  method: required(DataTypes.TEXT),
  amount: required(DataTypes.DECIMAL),
  paymentRef: optional(DataTypes.TEXT),
});

Payment.associate = ({ Sale }) => {
  Payment.belongsTo(Sale, { as: 'sale' });
};
