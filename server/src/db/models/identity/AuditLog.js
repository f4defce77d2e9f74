import { DataTypes, fn } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

/** One thing that a member of staff did. */
export const AuditLog = defineModel('AuditLog', {
  id: uuidKey(),
  tenantId: required(DataTypes.UUID),
  branchId: optional(DataTypes.UUID),
  actorId: required(DataTypes.UUID),
  action: required(DataTypes.TEXT),
  entity: required(DataTypes.TEXT),
  entityId: required(DataTypes.UUID),
  details: required(DataTypes.JSONB, {}),
  at: required(DataTypes.DATE, fn('clock_timestamp')),
});

AuditLog.associate = ({ Branch, Membership, Tenant }) => {
  AuditLog.belongsTo(Tenant, { as: 'tenant' });
  AuditLog.belongsTo(Branch, { as: 'branch' });
  AuditLog.belongsTo(Membership, { as: 'actor' });
};
