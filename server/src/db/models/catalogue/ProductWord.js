import { DataTypes } from 'sequelize';
import { defineModel, key, required } from '../../defineModel.js';

/** A word of a pharmacy's catalogue and how many products have it, for the search. Triggers keep the count. */
export const ProductWord = defineModel('ProductWord', {
  tenantId: key(DataTypes.UUID),
  word: key(DataTypes.TEXT),
  products: required(DataTypes.INTEGER),
});
