import { DataTypes } from 'sequelize';
import { defineModel, generated, optional, required, uuidKey } from '../../defineModel.js';

/** A lot on the count sheet, with its latest count. */
export const StocktakeLine = defineModel('StocktakeLine', {
  id: uuidKey(),
  stocktakeId: required(DataTypes.UUID),
  productId: required(DataTypes.UUID),
  batchNo: optional(DataTypes.TEXT),
  expiry: optional(DataTypes.DATEONLY),
  packSize: required(DataTypes.INTEGER),
  expectedQty: optional(DataTypes.INTEGER),
  expectedLooseQty: optional(DataTypes.INTEGER),
  countedQty: optional(DataTypes.INTEGER),
  countedLooseQty: optional(DataTypes.INTEGER),
  costPrice: required(DataTypes.DECIMAL(16, 4)),
  shiftedQty: required(DataTypes.INTEGER, 0),
  shiftedLooseQty: required(DataTypes.INTEGER, 0),
  changeQty: generated(DataTypes.INTEGER),
  changeLooseQty: generated(DataTypes.INTEGER),
});

StocktakeLine.associate = ({ Product, Stocktake }) => {
  StocktakeLine.belongsTo(Stocktake, { as: 'stocktake' });
  StocktakeLine.belongsTo(Product, { as: 'product' });
};
