import { DataTypes } from 'sequelize';
import { sequelize } from '../connection.js';

export const Order = sequelize.define('Order', {
  id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
  tenantId: DataTypes.UUID,
  branchId: DataTypes.UUID,
  profileId: DataTypes.UUID,
  number: DataTypes.INTEGER,
  status: DataTypes.TEXT,
  version: DataTypes.INTEGER,
  unseenBadNews: DataTypes.BOOLEAN,
  fulfilment: DataTypes.TEXT,
  deliveryLat: DataTypes.DOUBLE,
  deliveryLng: DataTypes.DOUBLE,
  deliveryNote: DataTypes.TEXT,
  total: DataTypes.DECIMAL,
  createdAt: DataTypes.DATE,
  submittedAt: DataTypes.DATE,
  statusAt: DataTypes.DATE,
});
