import { DataTypes } from 'sequelize';
import { sequelize } from '../connection.js';

export const FormerStaffName = sequelize.define('FormerStaffName', {
  id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
  membershipId: { type: DataTypes.UUID, allowNull: false },
  name: { type: DataTypes.TEXT, allowNull: false },
  usedUntil: DataTypes.DATE,
});
