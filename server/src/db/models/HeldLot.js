import { DataTypes } from 'sequelize';
import { sequelize } from '../connection.js';

export const HeldLot = sequelize.define('HeldLot', {
  orderId: { type: DataTypes.UUID, primaryKey: true },
  batchId: { type: DataTypes.UUID, primaryKey: true },
  qty: DataTypes.INTEGER,
  packedQty: DataTypes.INTEGER,
});
