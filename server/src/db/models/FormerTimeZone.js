import { DataTypes } from 'sequelize';
import { sequelize } from '../connection.js';

export const FormerTimeZone = sequelize.define('FormerTimeZone', {
  id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
  branchId: { type: DataTypes.UUID, allowNull: false },
  timeZone: { type: DataTypes.TEXT, allowNull: false },
  usedUntil: DataTypes.DATE,
});
