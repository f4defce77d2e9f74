import { DataTypes } from 'sequelize';
import { defineModel, generated, key, optional, required } from '../../defineModel.js';

/** A lot on the count sheet, with its latest count. */
export const StocktakeLine = defineModel('StocktakeLine', {
  stocktakeId: key(DataTypes.UUID),
  productId: key(DataTypes.UUID),
  batchNo: key(DataTypes.TEXT),
  expiry: key(DataTypes.DATEONLY),
  expectedQty: optional(DataTypes.INTEGER),
  countedQty: optional(DataTypes.INTEGER),
  costPrice: required(DataTypes.DECIMAL(16, 4)),
  shiftedQty: required(DataTypes.INTEGER, 0),
  changeQty: generated(DataTypes.INTEGER),
});

StocktakeLine.associate = ({ Product, Stocktake }) => {
  StocktakeLine.belongsTo(Stocktake, { as: 'stocktake' });
  StocktakeLine.belongsTo(Product, { as: 'product' });
};
