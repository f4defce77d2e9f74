import { DataTypes } from 'sequelize';
import { defineModel, key, optional, required } from '../../defineModel.js';

/** What an import did to a record. The `fingerprint` of its row tells a later import that the row is done. */
export const ImportedPatient = defineModel('ImportedPatient', {
  fingerprint: key(DataTypes.TEXT),
  importId: key(DataTypes.UUID),
  patientId: required(DataTypes.UUID),
  // It can be undone while the record has this version. A merge clears it.
  version: optional(DataTypes.INTEGER),
  // The former values of the fields that it changed, or null if it added the record.
  before: optional(DataTypes.JSONB),
});

ImportedPatient.associate = ({ Patient }) => {
  ImportedPatient.belongsTo(Patient, { as: 'patient' });
};
