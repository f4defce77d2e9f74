import { DataTypes } from 'sequelize';
import { sequelize } from '../connection.js';

export const DoseLog = sequelize.define('DoseLog', {
  id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
  profileId: DataTypes.UUID,
  medicineId: DataTypes.UUID,
  scheduledAt: DataTypes.DATE,
  status: DataTypes.TEXT,
  loggedAt: DataTypes.DATE,
  planned: DataTypes.BOOLEAN,
  name: DataTypes.TEXT,
  strength: DataTypes.TEXT,
  dose: DataTypes.TEXT,
  unit: DataTypes.TEXT,
  units: DataTypes.DECIMAL,
  deducted: DataTypes.DECIMAL,
  entries: DataTypes.JSONB,
});
