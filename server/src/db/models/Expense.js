import { DataTypes } from 'sequelize';
import { sequelize } from '../connection.js';

export const Expense = sequelize.define('Expense', {
  id: { type: DataTypes.UUID, primaryKey: true },
  branchId: DataTypes.UUID,
  category: DataTypes.TEXT,
  amount: DataTypes.DECIMAL,
  method: DataTypes.TEXT,
  note: DataTypes.TEXT,
  membershipId: DataTypes.UUID,
  businessDate: DataTypes.DATEONLY,
  tillDate: DataTypes.DATEONLY,
  at: DataTypes.DATE,
});
