import { DataTypes } from 'sequelize';
import { defineModel, key, required } from '../../defineModel.js';

/** A line of an imported file that was refused, and why. */
export const ImportRefusal = defineModel('ImportRefusal', {
  importId: key(DataTypes.UUID),
  line: key(DataTypes.INTEGER),
  name: required(DataTypes.TEXT),
  problem: required(DataTypes.JSON),
});

ImportRefusal.associate = ({ ProductImport }) => {
  ImportRefusal.belongsTo(ProductImport, { as: 'import' });
};
