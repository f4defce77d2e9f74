import { DataTypes } from 'sequelize';
import { sequelize } from '../connection.js';

export const Invite = sequelize.define('Invite', {
  id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
  tenantId: DataTypes.UUID,
  branchId: DataTypes.UUID,
  role: DataTypes.TEXT,
  email: DataTypes.TEXT,
  codeHash: DataTypes.BLOB,
  mailRefused: DataTypes.BOOLEAN,
  inviterId: DataTypes.UUID,
  expiresAt: DataTypes.DATE,
});
