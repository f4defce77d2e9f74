import { DataTypes } from 'sequelize';
import { defineModel, key, required } from '../../defineModel.js';

/** The substances that a pharmacist has `chosen` for a product, with what its names had `shown` then, and their `firstWords`. */
export const SubstanceCorrection = defineModel('SubstanceCorrection', {
  productId: key(DataTypes.UUID),
  chosen: required(DataTypes.ARRAY(DataTypes.TEXT)),
  shown: required(DataTypes.ARRAY(DataTypes.TEXT)),
  firstWords: required(DataTypes.TEXT),
  isPartial: required(DataTypes.BOOLEAN),
});

SubstanceCorrection.associate = ({ Product }) => {
  SubstanceCorrection.belongsTo(Product, { as: 'product' });
};
