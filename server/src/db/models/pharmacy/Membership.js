import { inUseAt } from '@ambervial/domain/formerValues';
import { DataTypes, fn } from 'sequelize';
import { defineModel, generated, optional, required, uuidKey } from '../../defineModel.js';

/** A person’s role in a pharmacy, at one branch or, with no `branchId`, at all. It outlives their account. */
export const Membership = defineModel('Membership', {
  id: uuidKey(),
  profileId: optional(DataTypes.UUID),
  tenantId: required(DataTypes.UUID),
  branchId: optional(DataTypes.UUID),
  role: required(DataTypes.TEXT),
  staffName: required(DataTypes.TEXT),
  active: required(DataTypes.BOOLEAN, true),
  deactivated: generated(DataTypes.BOOLEAN),
  createdAt: required(DataTypes.DATE, fn('now')),
});

/** The name that the person had at an instant. It needs `formerNames` included. */
Membership.prototype.nameAt = function (instant) {
  return inUseAt(this.formerNames, instant)?.name ?? this.staffName;
};

Membership.associate = ({ Branch, FormerStaffName, Profile, Tenant }) => {
  Membership.belongsTo(Profile, { as: 'profile' });
  Membership.belongsTo(Tenant, { as: 'tenant' });
  Membership.belongsTo(Branch, { as: 'branch' });
  Membership.hasMany(FormerStaffName, { as: 'formerNames', foreignKey: 'membershipId' });
};
