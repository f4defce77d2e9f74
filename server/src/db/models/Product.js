import { DataTypes } from 'sequelize';
import { sequelize } from '../connection.js';

export const Product = sequelize.define('Product', {
  id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
  tenantId: DataTypes.UUID,
  name: DataTypes.TEXT,
  genericName: DataTypes.TEXT,
  form: DataTypes.TEXT,
  strength: DataTypes.TEXT,
  category: DataTypes.TEXT,
  price: DataTypes.DECIMAL,
  taxRate: DataTypes.DECIMAL,
  rxRequired: DataTypes.BOOLEAN,
  sku: DataTypes.TEXT,
  barcode: DataTypes.TEXT,
  packSize: DataTypes.INTEGER,
  orderMultiple: DataTypes.INTEGER,
  archived: DataTypes.BOOLEAN,
  createdAt: DataTypes.DATE,
});
