import { DataTypes } from 'sequelize';
import { defineModel, key, optional, required } from '../../defineModel.js';

/** A part of what was paid for a sale, net of the change. */
export const Payment = defineModel('Payment', {
  saleId: key(DataTypes.UUID),
  position: key(DataTypes.INTEGER),
  method: required(DataTypes.TEXT),
  amount: required(DataTypes.DECIMAL),
  paymentRef: optional(DataTypes.TEXT),
  // The insurer that owes it. An insurance payment without one is only a reference.
  insurerId: optional(DataTypes.UUID),
  insurerName: optional(DataTypes.TEXT),
  // Set when Finance moves it to another insurer.
  formerInsurerName: optional(DataTypes.TEXT),
  movedOn: optional(DataTypes.DATEONLY),
});

Payment.associate = ({ Sale }) => {
  Payment.belongsTo(Sale, { as: 'sale' });
};
