import { DataTypes } from 'sequelize';
import { sequelize } from '../connection.js';

export const Measurement = sequelize.define('Measurement', {
  id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
  profileId: DataTypes.UUID,
  type: DataTypes.TEXT,
  value1: DataTypes.DOUBLE,
  value2: DataTypes.DOUBLE,
  unit: DataTypes.TEXT,
  takenAt: DataTypes.DATE,
  recordedAt: DataTypes.DATE,
  source: DataTypes.TEXT,
  externalId: DataTypes.TEXT,
  syncedAs: DataTypes.TEXT,
  viewed: DataTypes.BOOLEAN,
});
