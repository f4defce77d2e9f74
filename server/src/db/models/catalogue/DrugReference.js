import { DataTypes, fn } from 'sequelize';
import { defineModel, required, uuidKey } from '../../defineModel.js';

/** The tables that an operator has loaded in place of the shipped ones. Each load has a new id. */
export const DrugReference = defineModel('DrugReference', {
  id: uuidKey(),
  content: required(DataTypes.JSON),
  loadedAt: required(DataTypes.DATE, fn('now')),
});
