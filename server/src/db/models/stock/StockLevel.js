import { DataTypes } from 'sequelize';
import { defineModel, generated, key, required } from '../../defineModel.js';

export const StockLevel = defineModel('StockLevel', {
  branchId: key(DataTypes.UUID),
  productId: key(DataTypes.UUID),
  reorderLevel: required(DataTypes.INTEGER, 5),
  openQty: required(DataTypes.INTEGER, 0),
  isLow: generated(DataTypes.BOOLEAN),
  isOut: generated(DataTypes.BOOLEAN),
  useCeiling: required(DataTypes.DOUBLE, 0),
  useDays: required(DataTypes.INTEGER, 1),
  lastsDays: generated(DataTypes.DOUBLE),
});

StockLevel.associate = ({ Branch, Product }) => {
  StockLevel.belongsTo(Branch, { as: 'branch' });
  StockLevel.belongsTo(Product, { as: 'product' });
};
