import { DataTypes } from 'sequelize';
import { defineModel, required, uuidKey } from '../../defineModel.js';

export const ProductPhoto = defineModel('ProductPhoto', {
  id: uuidKey(),
  image: required(DataTypes.BLOB),
});
