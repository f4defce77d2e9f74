import { DataTypes } from 'sequelize';
import { defineModel, key, optional, required } from '../../defineModel.js';

export const SaleLine = defineModel('SaleLine', {
  saleId: key(DataTypes.UUID),
  position: key(DataTypes.INTEGER),
  productId: required(DataTypes.UUID),
  name: required(DataTypes.TEXT),
  qty: required(DataTypes.INTEGER),
  looseQty: required(DataTypes.INTEGER, 0),
  packSize: required(DataTypes.INTEGER),
  unitPrice: required(DataTypes.DECIMAL),
  loosePrice: optional(DataTypes.DECIMAL),
  taxRate: required(DataTypes.DECIMAL),
  discount: required(DataTypes.DECIMAL),
  tax: required(DataTypes.DECIMAL),
  total: required(DataTypes.DECIMAL),
  // What insurance pays of the total, in a sale that names an insurer.
  insured: optional(DataTypes.DECIMAL),
  cost: required(DataTypes.DECIMAL),
  scannedLots: required(DataTypes.ARRAY(DataTypes.TEXT), []),
});

SaleLine.associate = ({ Product, Sale }) => {
  SaleLine.belongsTo(Sale, { as: 'sale' });
  SaleLine.belongsTo(Product, { as: 'product' });
};
