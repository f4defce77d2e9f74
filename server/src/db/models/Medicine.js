import { DataTypes } from 'sequelize';
import { sequelize } from '../connection.js';

export const Medicine = sequelize.define('Medicine', {
  id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
  profileId: DataTypes.UUID,
  productId: DataTypes.UUID,
  name: DataTypes.TEXT,
  strength: DataTypes.TEXT,
  dose: DataTypes.TEXT,
  unit: DataTypes.TEXT,
  unitsPerDose: DataTypes.DECIMAL,
  stockCount: DataTypes.DECIMAL,
  refillThreshold: DataTypes.INTEGER,
  active: DataTypes.BOOLEAN,
  schedule: DataTypes.TEXT,
  times: DataTypes.ARRAY(DataTypes.TEXT),
  weekdays: DataTypes.ARRAY(DataTypes.INTEGER),
  everyDays: DataTypes.INTEGER,
  startDate: DataTypes.DATEONLY,
  endDate: DataTypes.DATEONLY,
  timeZone: DataTypes.TEXT,
  scheduleFrom: DataTypes.DATE,
  carriedDoses: DataTypes.JSONB,
  unaskedDoses: DataTypes.JSONB,
  earlierDosages: DataTypes.JSONB,
  uncheckedFrom: DataTypes.DATE,
  createdAt: DataTypes.DATE,
});
