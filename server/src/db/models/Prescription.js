import { DataTypes } from 'sequelize';
import { sequelize } from '../connection.js';

export const Prescription = sequelize.define('Prescription', {
  id: { type: DataTypes.UUID, primaryKey: true },
  orderId: DataTypes.UUID,
  profileId: DataTypes.UUID,
  image: DataTypes.BLOB,
  width: DataTypes.INTEGER,
  height: DataTypes.INTEGER,
  createdAt: DataTypes.DATE,
});
