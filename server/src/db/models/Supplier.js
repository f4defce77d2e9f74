import { DataTypes } from 'sequelize';
import { sequelize } from '../connection.js';

export const Supplier = sequelize.define('Supplier', {
  id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
  tenantId: DataTypes.UUID,
  name: DataTypes.TEXT,
  contact: DataTypes.TEXT,
  terms: DataTypes.TEXT,
});
