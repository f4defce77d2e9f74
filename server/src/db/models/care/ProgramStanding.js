import { DataTypes } from 'sequelize';
import { defineModel, key, required } from '../../defineModel.js';

/** How someone who shares a program's readings stood at their last check. It is only ever counted. */
export const ProgramStanding = defineModel('ProgramStanding', {
  patientId: key(DataTypes.UUID),
  enrollmentId: key(DataTypes.UUID),
  branchId: required(DataTypes.UUID),
  atTarget: required(DataTypes.BOOLEAN),
  overdue: required(DataTypes.BOOLEAN),
});
