import { DataTypes } from 'sequelize';
import { sequelize } from '../connection.js';

export const Session = sequelize.define('Session', {
  id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
  profileId: DataTypes.UUID,
  tokenHash: DataTypes.BLOB,
  deviceName: DataTypes.TEXT,
  createdAt: DataTypes.DATE,
  expiresAt: DataTypes.DATE,
});
