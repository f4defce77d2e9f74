import { DataTypes } from 'sequelize';
import { defineModel, key, optional, required } from '../../defineModel.js';

/** Stands in for an erased record, under its id, on its account. It has a name only while a balance is open. */
export const ErasedDebtor = defineModel('ErasedDebtor', {
  id: key(DataTypes.UUID),
  tenantId: required(DataTypes.UUID),
  fullName: optional(DataTypes.TEXT),
});
