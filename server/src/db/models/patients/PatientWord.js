import { DataTypes } from 'sequelize';
import { defineModel, key } from '../../defineModel.js';

/** One word of a patient's name, beside all its `words`. A trigger keeps these rows. */
export const PatientWord = defineModel('PatientWord', {
  tenantId: key(DataTypes.UUID),
  word: key(DataTypes.TEXT),
  words: key(DataTypes.TEXT),
  patientId: key(DataTypes.UUID),
});
