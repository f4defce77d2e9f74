import { DataTypes } from 'sequelize';
import { defineModel, key, optional, required } from '../../defineModel.js';

/** What an import does with one product, or with a line that it skips. A product that is only planned does not exist yet. */
export const ImportRow = defineModel('ImportRow', {
  importId: key(DataTypes.UUID),
  line: key(DataTypes.INTEGER),
  part: required(DataTypes.INTEGER),
  name: required(DataTypes.TEXT),
  outcome: required(DataTypes.TEXT),
  productId: optional(DataTypes.UUID),
  price: optional(DataTypes.DECIMAL),
  rxRequired: optional(DataTypes.BOOLEAN),
  changes: required(DataTypes.JSON),
  lots: required(DataTypes.JSON),
  notes: required(DataTypes.JSON),
  // The values that it gives its product: for a new one, all of them.
  details: optional(DataTypes.JSON),
  kept: required(DataTypes.JSON, []),
});

ImportRow.associate = ({ Product, ProductImport }) => {
  ImportRow.belongsTo(ProductImport, { as: 'import' });
  ImportRow.belongsTo(Product, { as: 'product' });
};
