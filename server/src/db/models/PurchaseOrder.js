import { DataTypes } from 'sequelize';
import { sequelize } from '../connection.js';

export const PurchaseOrder = sequelize.define('PurchaseOrder', {
  id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
  tenantId: DataTypes.UUID,
  branchId: DataTypes.UUID,
  supplierId: DataTypes.UUID,
  number: DataTypes.INTEGER,
  status: DataTypes.TEXT,
  version: DataTypes.INTEGER,
  note: DataTypes.TEXT,
  suggestionId: DataTypes.UUID,
  createdAt: DataTypes.DATE,
  submittedAt: DataTypes.DATE,
});
