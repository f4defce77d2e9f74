import { DataTypes } from 'sequelize';
import { sequelize } from '../connection.js';

export const Transfer = sequelize.define('Transfer', {
  id: { type: DataTypes.UUID, primaryKey: true },
  tenantId: DataTypes.UUID,
  number: DataTypes.INTEGER,
  fromBranchId: DataTypes.UUID,
  toBranchId: DataTypes.UUID,
  status: DataTypes.TEXT,
  note: DataTypes.TEXT,
  sentBy: DataTypes.UUID,
  sentAt: DataTypes.DATE,
  closedBy: DataTypes.UUID,
  closedAt: DataTypes.DATE,
});
