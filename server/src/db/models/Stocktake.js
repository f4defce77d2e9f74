import { DataTypes } from 'sequelize';
import { sequelize } from '../connection.js';

export const Stocktake = sequelize.define('Stocktake', {
  id: { type: DataTypes.UUID, primaryKey: true },
  branchId: DataTypes.UUID,
  number: DataTypes.INTEGER,
  status: DataTypes.TEXT,
  version: DataTypes.INTEGER,
  openedBy: DataTypes.UUID,
  openedAt: DataTypes.DATE,
  closedBy: DataTypes.UUID,
  closedAt: DataTypes.DATE,
});
