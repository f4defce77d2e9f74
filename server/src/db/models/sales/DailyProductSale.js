import { DataTypes } from 'sequelize';
import { defineModel, key, required } from '../../defineModel.js';

/** Running totals of a product's sales at a branch on a day, net of refunds. */
export const DailyProductSale = defineModel('DailyProductSale', {
  branchId: key(DataTypes.UUID),
  date: key(DataTypes.DATEONLY),
  productId: key(DataTypes.UUID),
  qty: required(DataTypes.INTEGER),
  looseQty: required(DataTypes.INTEGER, 0),
  total: required(DataTypes.DECIMAL),
  tax: required(DataTypes.DECIMAL),
  cost: required(DataTypes.DECIMAL),
});

DailyProductSale.associate = ({ Branch, Product }) => {
  DailyProductSale.belongsTo(Branch, { as: 'branch' });
  DailyProductSale.belongsTo(Product, { as: 'product' });
};
