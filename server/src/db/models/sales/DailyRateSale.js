import { DataTypes } from 'sequelize';
import { defineModel, key, required } from '../../defineModel.js';

/** Running totals of what a branch sold at one tax rate on a day, net of refunds. */
export const DailyRateSale = defineModel('DailyRateSale', {
  branchId: key(DataTypes.UUID),
  date: key(DataTypes.DATEONLY),
  taxRate: key(DataTypes.DECIMAL),
  total: required(DataTypes.DECIMAL),
  tax: required(DataTypes.DECIMAL),
});

DailyRateSale.associate = ({ Branch }) => {
  DailyRateSale.belongsTo(Branch, { as: 'branch' });
};
