import { DataTypes } from 'sequelize';
import { defineModel, key, required } from '../../defineModel.js';

/** Running totals of what one cashier sold at a branch on a day, net of the refunds that they made. */
export const DailyCashierSale = defineModel('DailyCashierSale', {
  branchId: key(DataTypes.UUID),
  date: key(DataTypes.DATEONLY),
  cashierId: key(DataTypes.UUID),
  saleCount: required(DataTypes.INTEGER),
  discount: required(DataTypes.DECIMAL),
  refunded: required(DataTypes.DECIMAL),
  total: required(DataTypes.DECIMAL),
  tax: required(DataTypes.DECIMAL),
  cost: required(DataTypes.DECIMAL),
});

DailyCashierSale.associate = ({ Branch, Membership }) => {
  DailyCashierSale.belongsTo(Branch, { as: 'branch' });
  DailyCashierSale.belongsTo(Membership, { as: 'cashier' });
};
