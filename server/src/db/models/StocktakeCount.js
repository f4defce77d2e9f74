import { DataTypes } from 'sequelize';
import { sequelize } from '../connection.js';

export const StocktakeCount = sequelize.define('StocktakeCount', {
  stocktakeId: DataTypes.UUID,
  productId: DataTypes.UUID,
  batchNo: DataTypes.TEXT,
  expiry: DataTypes.DATEONLY,
  bookQty: DataTypes.INTEGER,
  countedQty: DataTypes.INTEGER,
  afterMoveId: DataTypes.BIGINT,
});
