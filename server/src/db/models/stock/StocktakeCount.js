import { DataTypes } from 'sequelize';
import { defineModel, key, required } from '../../defineModel.js';

/** One count or recount of a lot, with its place among the moves. */
export const StocktakeCount = defineModel('StocktakeCount', {
  id: { ...key(DataTypes.INTEGER), autoIncrement: true },
  stocktakeId: required(DataTypes.UUID),
  productId: required(DataTypes.UUID),
  batchNo: required(DataTypes.TEXT),
  expiry: required(DataTypes.DATEONLY),
  bookQty: required(DataTypes.INTEGER),
  countedQty: required(DataTypes.INTEGER),
  afterMoveId: required(DataTypes.BIGINT),
});

StocktakeCount.associate = ({ Product, Stocktake }) => {
  StocktakeCount.belongsTo(Stocktake, { as: 'stocktake' });
  StocktakeCount.belongsTo(Product, { as: 'product' });
};
