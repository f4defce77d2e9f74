import { DataTypes } from 'sequelize';
import { sequelize } from '../connection.js';

export const Recall = sequelize.define('Recall', {
  id: { type: DataTypes.UUID, primaryKey: true },
  tenantId: DataTypes.UUID,
  productId: DataTypes.UUID,
  batchNo: DataTypes.TEXT,
  reason: DataTypes.TEXT,
  membershipId: DataTypes.UUID,
  at: DataTypes.DATE,
  liftedAt: DataTypes.DATE,
  liftedBy: DataTypes.UUID,
  liftReason: DataTypes.TEXT,
});
