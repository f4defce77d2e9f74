import { DataTypes } from 'sequelize';
import { defineModel, generated, key, required } from '../../defineModel.js';

/** A product at a branch: the row that the ledger locks. `openQty` is its packs outside quarantine. */
export const StockLevel = defineModel('StockLevel', {
  branchId: key(DataTypes.UUID),
  productId: key(DataTypes.UUID),
  reorderLevel: required(DataTypes.INTEGER, 5),
  openQty: required(DataTypes.INTEGER, 0),
  openLooseQty: required(DataTypes.INTEGER, 0),
  isLow: generated(DataTypes.BOOLEAN),
  isOut: generated(DataTypes.BOOLEAN),
});

StockLevel.associate = ({ Branch, Product }) => {
  StockLevel.belongsTo(Branch, { as: 'branch' });
  StockLevel.belongsTo(Product, { as: 'product' });
};
