import { DataTypes, fn } from 'sequelize';
import { defineModel, generated, optional, required, uuidKey } from '../../defineModel.js';

/** A pharmacy's record of a person, for all its branches. It has a `profileId` once they link their account. */
export const Patient = defineModel('Patient', {
  id: uuidKey(),
  tenantId: required(DataTypes.UUID),
  profileId: optional(DataTypes.UUID),
  fullName: required(DataTypes.TEXT),
  dob: optional(DataTypes.DATEONLY),
  sex: optional(DataTypes.TEXT),
  phone: optional(DataTypes.TEXT),
  // The number without its country code or trunk prefix.
  phoneDigits: optional(DataTypes.TEXT),
  address: optional(DataTypes.TEXT),
  language: optional(DataTypes.TEXT),
  // Null until someone has asked, and empty if none is known.
  allergies: optional(DataTypes.ARRAY(DataTypes.TEXT)),
  notes: optional(DataTypes.TEXT),
  // Null allows no credit, and zero only with approval.
  creditLimit: optional(DataTypes.DECIMAL),
  version: required(DataTypes.INTEGER, 1),
  createdAt: required(DataTypes.DATE, fn('now')),
  words: generated(DataTypes.TEXT),
});

Patient.associate = ({ Profile, Tenant }) => {
  Patient.belongsTo(Tenant, { as: 'tenant' });
  Patient.belongsTo(Profile, { as: 'profile' });
};
