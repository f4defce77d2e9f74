import { DataTypes } from 'sequelize';
import { sequelize } from '../connection.js';

export const OrderLine = sequelize.define('OrderLine', {
  id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
  orderId: DataTypes.UUID,
  position: DataTypes.INTEGER,
  productId: DataTypes.UUID,
  name: DataTypes.TEXT,
  unitPrice: DataTypes.DECIMAL,
  taxRate: DataTypes.DECIMAL,
  qty: DataTypes.INTEGER,
  available: DataTypes.INTEGER,
  reviewStatus: DataTypes.TEXT,
  reviewNote: DataTypes.TEXT,
  reviewerId: DataTypes.UUID,
  substituteProductId: DataTypes.UUID,
  substituteName: DataTypes.TEXT,
  substituteQty: DataTypes.INTEGER,
  substituteUnitPrice: DataTypes.DECIMAL,
  substituteTaxRate: DataTypes.DECIMAL,
});
