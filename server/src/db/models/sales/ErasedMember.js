import { DataTypes } from 'sequelize';
import { defineModel, key, optional } from '../../defineModel.js';

/** What a claim line needs of an erased record or account. It is deleted once the insurer has settled that sale. */
export const ErasedMember = defineModel('ErasedMember', {
  saleId: key(DataTypes.UUID),
  insurerId: key(DataTypes.UUID),
  fullName: optional(DataTypes.TEXT),
  memberNo: optional(DataTypes.TEXT),
});
