import { DataTypes } from 'sequelize';
import { defineModel, key, required } from '../../defineModel.js';

export const MonthlyProductSale = defineModel('MonthlyProductSale', {
  branchId: key(DataTypes.UUID),
  date: key(DataTypes.DATEONLY),
  productId: key(DataTypes.UUID),
  qty: required(DataTypes.INTEGER),
  looseQty: required(DataTypes.INTEGER, 0),
  total: required(DataTypes.DECIMAL),
  tax: required(DataTypes.DECIMAL),
  cost: required(DataTypes.DECIMAL),
});

MonthlyProductSale.associate = ({ Branch, Product }) => {
  MonthlyProductSale.belongsTo(Branch, { as: 'branch' });
  MonthlyProductSale.belongsTo(Product, { as: 'product' });
};
