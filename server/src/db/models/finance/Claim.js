import { DataTypes } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

/** What an insurer is asked to pay for a period. Its total is that of its lines, which refunds lower. */
export const Claim = defineModel('Claim', {
  id: uuidKey(),
  tenantId: required(DataTypes.UUID),
  insurerId: required(DataTypes.UUID),
  // Only staff who reach all of these see it.
  branchIds: required(DataTypes.ARRAY(DataTypes.UUID)),
  number: required(DataTypes.INTEGER),
  from: required(DataTypes.DATEONLY),
  to: required(DataTypes.DATEONLY),
  date: required(DataTypes.DATEONLY),
  firstTotal: required(DataTypes.DECIMAL),
  cancelReason: optional(DataTypes.TEXT),
  membershipId: required(DataTypes.UUID),
});

Claim.associate = ({ Insurer, Membership, Tenant }) => {
  Claim.belongsTo(Tenant, { as: 'tenant' });
  Claim.belongsTo(Insurer, { as: 'insurer' });
  Claim.belongsTo(Membership, { as: 'membership' });
};
