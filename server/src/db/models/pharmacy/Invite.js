import { DataTypes } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

export const Invite = defineModel(
  'Invite',
  {
    id: uuidKey(),
    tenantId: required(DataTypes.UUID),
    branchId: optional(DataTypes.UUID),
    role: required(DataTypes.TEXT),
    email: required(DataTypes.TEXT),
    codeHash: optional(DataTypes.BLOB),
    inviterId: required(DataTypes.UUID),
    expiresAt: required(DataTypes.DATE),
    mailRefused: required(DataTypes.BOOLEAN, false),
  },
  { defaultScope: { attributes: { exclude: ['codeHash'] } } },
);

Invite.associate = ({ Branch, Membership, Tenant }) => {
  Invite.belongsTo(Tenant, { as: 'tenant' });
  Invite.belongsTo(Branch, { as: 'branch' });
  Invite.belongsTo(Membership, { as: 'inviter' });
};
