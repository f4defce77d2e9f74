import { DataTypes } from 'sequelize';
import { sequelize } from '../connection.js';

export const Tenant = sequelize.define('Tenant', {
  id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
  name: DataTypes.TEXT,
  country: DataTypes.TEXT,
  currency: DataTypes.TEXT,
  deliveryEnabled: DataTypes.BOOLEAN,
  locationSecurity: DataTypes.BOOLEAN,
  programsEnabled: DataTypes.ARRAY(DataTypes.TEXT),
  discountLimitPercent: DataTypes.DECIMAL,
  idleLockMinutes: DataTypes.INTEGER,
  approvedAt: DataTypes.DATE,
  approvedName: DataTypes.TEXT,
  closedAt: DataTypes.DATE,
  createdAt: DataTypes.DATE,
});
