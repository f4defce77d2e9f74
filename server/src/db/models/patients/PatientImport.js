import { DataTypes, fn } from 'sequelize';
import { defineModel, required, uuidKey } from '../../defineModel.js';

/** What came of a file of patients. Its four counts add up to the file's rows. */
export const PatientImport = defineModel('PatientImport', {
  id: uuidKey(),
  tenantId: required(DataTypes.UUID),
  fileName: required(DataTypes.TEXT),
  added: required(DataTypes.INTEGER),
  completed: required(DataTypes.INTEGER),
  duplicates: required(DataTypes.INTEGER),
  refused: required(DataTypes.INTEGER),
  at: required(DataTypes.DATE, fn('now')),
});
