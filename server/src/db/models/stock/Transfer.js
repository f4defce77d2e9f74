import { DataTypes, fn } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

export const Transfer = defineModel('Transfer', {
  id: uuidKey(),
  tenantId: required(DataTypes.UUID),
  number: required(DataTypes.INTEGER),
  fromBranchId: required(DataTypes.UUID),
  toBranchId: required(DataTypes.UUID),
  status: required(DataTypes.TEXT, 'sent'),
  note: optional(DataTypes.TEXT),
  sentBy: required(DataTypes.UUID),
  sentAt: required(DataTypes.DATE, fn('clock_timestamp')),
  closedBy: optional(DataTypes.UUID),
  closedAt: optional(DataTypes.DATE),
});

Transfer.associate = ({ Branch, Membership, Tenant, TransferLine }) => {
  Transfer.belongsTo(Tenant, { as: 'tenant' });
  Transfer.belongsTo(Branch, { as: 'fromBranch' });
  Transfer.belongsTo(Branch, { as: 'toBranch' });
  Transfer.belongsTo(Membership, { as: 'sender', foreignKey: 'sentBy' });
  Transfer.belongsTo(Membership, { as: 'closer', foreignKey: 'closedBy' });
  Transfer.hasMany(TransferLine, { as: 'lines', foreignKey: 'transferId' });
};
