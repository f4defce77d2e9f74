import { DataTypes } from 'sequelize';
import { defineModel, required, uuidKey } from '../../defineModel.js';

/** When a patient's reasons must be worked out again. Triggers add the ones that are due at once. */
export const FollowUpCheck = defineModel('FollowUpCheck', {
  id: uuidKey(),
  tenantId: required(DataTypes.UUID),
  patientId: required(DataTypes.UUID),
  dueAt: required(DataTypes.DATE, new Date(0)),
});
