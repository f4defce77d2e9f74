import { DataTypes } from 'sequelize';
import { sequelize } from '../connection.js';

export const Branch = sequelize.define('Branch', {
  id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
  tenantId: DataTypes.UUID,
  name: DataTypes.TEXT,
  address: DataTypes.TEXT,
  phone: DataTypes.TEXT,
  hours: DataTypes.TEXT,
  timeZone: DataTypes.TEXT,
  lat: DataTypes.DOUBLE,
  lng: DataTypes.DOUBLE,
  radiusM: DataTypes.INTEGER,
  deliveryRadiusM: DataTypes.INTEGER,
  participating: DataTypes.BOOLEAN,
  createdAt: DataTypes.DATE,
});
