import { DataTypes } from 'sequelize';
import { defineModel, key, required } from '../../defineModel.js';

/** The substances that a pharmacist has `chosen` for a product, and those that its names had `shown` then. */
export const SubstanceCorrection = defineModel('SubstanceCorrection', {
  productId: key(DataTypes.UUID),
  chosen: required(DataTypes.ARRAY(DataTypes.TEXT)),
  shown: required(DataTypes.ARRAY(DataTypes.TEXT)),
  isPartial: required(DataTypes.BOOLEAN),
});

SubstanceCorrection.associate = ({ Product }) => {
  SubstanceCorrection.belongsTo(Product, { as: 'product' });
};
