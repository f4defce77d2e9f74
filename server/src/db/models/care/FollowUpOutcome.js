import { DataTypes } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

/** How a call to a patient ended. It hides the reasons with these `keys` for a while. */
export const FollowUpOutcome = defineModel('FollowUpOutcome', {
  id: uuidKey(),
  tenantId: required(DataTypes.UUID),
  patientId: required(DataTypes.UUID),
  // Only this branch's pharmacists read the note, which may quote a reading.
  branchId: required(DataTypes.UUID),
  membershipId: required(DataTypes.UUID),
  outcome: required(DataTypes.TEXT),
  note: optional(DataTypes.TEXT),
  keys: required(DataTypes.ARRAY(DataTypes.TEXT)),
  at: required(DataTypes.DATE),
  hiddenUntil: required(DataTypes.DATE),
});

FollowUpOutcome.associate = ({ Branch, Membership, Patient, Tenant }) => {
  FollowUpOutcome.belongsTo(Tenant, { as: 'tenant' });
  FollowUpOutcome.belongsTo(Branch, { as: 'branch' });
  FollowUpOutcome.belongsTo(Patient, { as: 'patient' });
  FollowUpOutcome.belongsTo(Membership, { as: 'membership' });
};
