import { DataTypes } from 'sequelize';
import { defineModel, key, required } from '../../defineModel.js';

/** Running totals of a branch's sales on a day, net of refunds. */
export const DailySale = defineModel('DailySale', {
  branchId: key(DataTypes.UUID),
  date: key(DataTypes.DATEONLY),
  saleCount: required(DataTypes.INTEGER),
  discount: required(DataTypes.DECIMAL),
  refunded: required(DataTypes.DECIMAL),
  total: required(DataTypes.DECIMAL),
  rounding: required(DataTypes.DECIMAL, 0),
  tax: required(DataTypes.DECIMAL),
  cost: required(DataTypes.DECIMAL),
});

DailySale.associate = ({ Branch }) => {
  DailySale.belongsTo(Branch, { as: 'branch' });
};
