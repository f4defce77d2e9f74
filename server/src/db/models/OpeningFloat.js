import { DataTypes } from 'sequelize';
import { sequelize } from '../connection.js';

export const OpeningFloat = sequelize.define('OpeningFloat', {
  branchId: { type: DataTypes.UUID, primaryKey: true },
  date: { type: DataTypes.DATEONLY, primaryKey: true },
  amount: { type: DataTypes.DECIMAL, allowNull: false },
});
