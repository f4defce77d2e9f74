import { DataTypes } from 'sequelize';
import { defineModel, key, required } from '../../defineModel.js';

/** Running totals of what a branch took and refunded by one method on a day. */
export const DailyPayment = defineModel('DailyPayment', {
  branchId: key(DataTypes.UUID),
  date: key(DataTypes.DATEONLY),
  tillDate: key(DataTypes.DATEONLY),
  method: key(DataTypes.TEXT),
  taken: required(DataTypes.DECIMAL),
  refunded: required(DataTypes.DECIMAL),
});

DailyPayment.associate = ({ Branch }) => {
  DailyPayment.belongsTo(Branch, { as: 'branch' });
};
