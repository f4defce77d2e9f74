import { DataTypes } from 'sequelize';
import { sequelize } from '../connection.js';

export const Enrollment = sequelize.define('Enrollment', {
  id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
  profileId: DataTypes.UUID,
  program: DataTypes.TEXT,
  targets: DataTypes.JSONB,
  status: DataTypes.TEXT,
  startedAt: DataTypes.DATE,
});
