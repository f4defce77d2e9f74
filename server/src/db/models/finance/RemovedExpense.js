import { DataTypes } from 'sequelize';
import { defineModel, key, optional, required } from '../../defineModel.js';

/** An expense that was removed after the day it was recorded. The books keep it, and reverse it on `removedOn`. */
export const RemovedExpense = defineModel('RemovedExpense', {
  id: key(DataTypes.UUID),
  branchId: required(DataTypes.UUID),
  category: required(DataTypes.TEXT),
  amount: required(DataTypes.DECIMAL),
  method: required(DataTypes.TEXT),
  note: optional(DataTypes.TEXT),
  inClosedCount: required(DataTypes.BOOLEAN),
  businessDate: required(DataTypes.DATEONLY),
  removedOn: required(DataTypes.DATEONLY),
});

RemovedExpense.associate = ({ Branch }) => {
  RemovedExpense.belongsTo(Branch, { as: 'branch' });
};
