import { DataTypes } from 'sequelize';
import { defineModel, key, optional, required } from '../../defineModel.js';

/** One count or recount of a lot, with its place among the moves. */
export const StocktakeCount = defineModel('StocktakeCount', {
  id: { ...key(DataTypes.INTEGER), autoIncrement: true },
  stocktakeId: required(DataTypes.UUID),
  productId: required(DataTypes.UUID),
  batchNo: optional(DataTypes.TEXT),
  expiry: optional(DataTypes.DATEONLY),
  bookQty: required(DataTypes.INTEGER),
  bookLooseQty: required(DataTypes.INTEGER, 0),
  countedQty: required(DataTypes.INTEGER),
  countedLooseQty: required(DataTypes.INTEGER, 0),
  afterMoveId: required(DataTypes.BIGINT),
});

StocktakeCount.associate = ({ Product, Stocktake }) => {
  StocktakeCount.belongsTo(Stocktake, { as: 'stocktake' });
  StocktakeCount.belongsTo(Product, { as: 'product' });
};
