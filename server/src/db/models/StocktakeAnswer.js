import { DataTypes } from 'sequelize';
import { sequelize } from '../connection.js';

export const StocktakeAnswer = sequelize.define('StocktakeAnswer', {
  stocktakeId: { type: DataTypes.UUID, primaryKey: true },
  moveId: { type: DataTypes.BIGINT, primaryKey: true },
  allowedQty: DataTypes.INTEGER,
});
