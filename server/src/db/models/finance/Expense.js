import { DataTypes, fn } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

export const Expense = defineModel('Expense', {
  id: uuidKey(),
  branchId: required(DataTypes.UUID),
  category: required(DataTypes.TEXT),
  amount: required(DataTypes.DECIMAL),
  method: required(DataTypes.TEXT),
  note: optional(DataTypes.TEXT),
  membershipId: required(DataTypes.UUID),
  businessDate: required(DataTypes.DATEONLY),
  tillDate: optional(DataTypes.DATEONLY),
  shiftId: optional(DataTypes.UUID),
  inClosedCount: required(DataTypes.BOOLEAN, false),
  at: required(DataTypes.DATE, fn('clock_timestamp')),
});

Expense.associate = ({ Branch, Membership }) => {
  Expense.belongsTo(Branch, { as: 'branch' });
  Expense.belongsTo(Membership, { as: 'membership' });
};
