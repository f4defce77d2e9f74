import { DataTypes } from 'sequelize';
import { defineModel, key, optional, required } from '../../defineModel.js';

/** An open reason to call a patient, as of their last check. One without a branch is for them all. */
export const FollowUpReason = defineModel('FollowUpReason', {
  patientId: key(DataTypes.UUID),
  key: key(DataTypes.TEXT),
  tenantId: required(DataTypes.UUID),
  branchId: optional(DataTypes.UUID),
  consentId: optional(DataTypes.UUID),
  reason: required(DataTypes.TEXT),
  rank: required(DataTypes.INTEGER),
  place: required(DataTypes.DOUBLE),
  facts: required(DataTypes.JSONB),
});
