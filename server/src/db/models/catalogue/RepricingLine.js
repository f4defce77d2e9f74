import { DataTypes } from 'sequelize';
import { defineModel, key, optional, required } from '../../defineModel.js';

export const RepricingLine = defineModel('RepricingLine', {
  repricingId: key(DataTypes.UUID),
  position: key(DataTypes.INTEGER),
  productId: required(DataTypes.UUID),
  oldPrice: required(DataTypes.DECIMAL),
  newPrice: required(DataTypes.DECIMAL),
  oldLoosePrice: optional(DataTypes.DECIMAL),
  newLoosePrice: optional(DataTypes.DECIMAL),
  isBelowCost: required(DataTypes.BOOLEAN),
});

RepricingLine.associate = ({ Product, Repricing }) => {
  RepricingLine.belongsTo(Repricing, { as: 'repricing' });
  RepricingLine.belongsTo(Product, { as: 'product' });
};
