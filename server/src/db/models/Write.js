import { DataTypes } from 'sequelize';
import { sequelize } from '../connection.js';

export const Write = sequelize.define('Write', {
  sessionId: { type: DataTypes.UUID, primaryKey: true },
  id: { type: DataTypes.UUID, primaryKey: true },
  status: { type: DataTypes.TEXT, allowNull: false },
  createdId: DataTypes.UUID,
  startedAt: { type: DataTypes.DATE, allowNull: false, defaultValue: DataTypes.NOW },
});
