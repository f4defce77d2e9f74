import { DataTypes } from 'sequelize';
import { defineModel, key, required } from '../../defineModel.js';

export const ProductWord = defineModel('ProductWord', {
  tenantId: key(DataTypes.UUID),
  word: key(DataTypes.TEXT),
  products: required(DataTypes.INTEGER),
});
