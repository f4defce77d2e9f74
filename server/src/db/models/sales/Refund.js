import { DataTypes } from 'sequelize';
import { defineModel, required, uuidKey } from '../../defineModel.js';

export const Refund = defineModel('Refund', {
  id: uuidKey(),
  saleId: required(DataTypes.UUID),
  branchId: required(DataTypes.UUID),
  cashierId: required(DataTypes.UUID),
  method: required(DataTypes.TEXT),
  reason: required(DataTypes.TEXT),
  tax: required(DataTypes.DECIMAL),
  total: required(DataTypes.DECIMAL),
  // What rounding the cash added to the total paid back, signed.
  rounding: required(DataTypes.DECIMAL, 0),
  cost: required(DataTypes.DECIMAL),
  businessDate: required(DataTypes.DATEONLY),
  tillDate: required(DataTypes.DATEONLY),
  at: required(DataTypes.DATE),
});

Refund.associate = ({ Branch, Membership, RefundLine, RefundPayment, Sale }) => {
  Refund.belongsTo(Sale, { as: 'sale' });
  Refund.belongsTo(Branch, { as: 'branch' });
  Refund.belongsTo(Membership, { as: 'cashier' });
  Refund.hasMany(RefundLine, { as: 'lines', foreignKey: 'refundId' });
  Refund.hasMany(RefundPayment, { as: 'payments', foreignKey: 'refundId' });
};
