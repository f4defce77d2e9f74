import { DataTypes } from 'sequelize';
import { defineModel, key, required } from '../../defineModel.js';

/** The units that a sale took from one batch. */
export const SaleAllocation = defineModel('SaleAllocation', {
  saleId: key(DataTypes.UUID),
  batchId: key(DataTypes.UUID),
  productId: required(DataTypes.UUID),
  qty: required(DataTypes.INTEGER),
  looseQty: required(DataTypes.INTEGER, 0),
  returnedQty: required(DataTypes.INTEGER, 0),
  returnedLooseQty: required(DataTypes.INTEGER, 0),
  costPrice: required(DataTypes.DECIMAL(16, 4)),
  value: required(DataTypes.DECIMAL),
});

SaleAllocation.associate = ({ Product, Sale, StockBatch }) => {
  SaleAllocation.belongsTo(Sale, { as: 'sale' });
  SaleAllocation.belongsTo(StockBatch, { as: 'batch' });
  SaleAllocation.belongsTo(Product, { as: 'product' });
};
