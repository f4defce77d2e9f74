import { DataTypes } from 'sequelize';
import { sequelize } from '../connection.js';

export const Membership = sequelize.define('Membership', {
  id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
  profileId: DataTypes.UUID,
  tenantId: DataTypes.UUID,
  branchId: DataTypes.UUID,
  role: DataTypes.TEXT,
  staffName: DataTypes.TEXT,
  active: DataTypes.BOOLEAN,
  createdAt: DataTypes.DATE,
});
