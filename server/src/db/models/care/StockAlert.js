import { DataTypes, fn } from 'sequelize';
import { defineModel, key, required } from '../../defineModel.js';

/** A customer's request to be told when a branch can sell a product again. */
export const StockAlert = defineModel('StockAlert', {
  profileId: key(DataTypes.UUID),
  branchId: key(DataTypes.UUID),
  productId: key(DataTypes.UUID),
  createdAt: required(DataTypes.DATE, fn('now')),
});

StockAlert.associate = ({ Branch, Product, Profile }) => {
  StockAlert.belongsTo(Profile, { as: 'profile' });
  StockAlert.belongsTo(Branch, { as: 'branch' });
  StockAlert.belongsTo(Product, { as: 'product' });
};
