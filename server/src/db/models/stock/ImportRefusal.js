import { DataTypes } from 'sequelize';
import { defineModel, key, required } from '../../defineModel.js';

export const ImportRefusal = defineModel('ImportRefusal', {
  importId: key(DataTypes.UUID),
  line: key(DataTypes.INTEGER),
  name: required(DataTypes.TEXT),
  problem: required(DataTypes.JSON),
});

ImportRefusal.associate = ({ ProductImport }) => {
  ImportRefusal.belongsTo(ProductImport, { as: 'import' });
};
