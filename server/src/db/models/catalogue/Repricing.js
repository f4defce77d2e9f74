import { DataTypes, fn } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

/** A change of many prices by one rule. */
export const Repricing = defineModel('Repricing', {
  id: uuidKey(),
  tenantId: required(DataTypes.UUID),
  membershipId: required(DataTypes.UUID),
  category: optional(DataTypes.TEXT),
  supplierId: optional(DataTypes.UUID),
  method: required(DataTypes.TEXT),
  percent: required(DataTypes.DECIMAL),
  roundTo: optional(DataTypes.DECIMAL),
  status: required(DataTypes.TEXT, 'previewed'),
  lineCount: required(DataTypes.INTEGER),
  belowCost: required(DataTypes.INTEGER),
  withoutCost: required(DataTypes.INTEGER),
  restored: optional(DataTypes.INTEGER),
  at: required(DataTypes.DATE, fn('now')),
});

Repricing.associate = ({ Membership, Supplier, Tenant }) => {
  Repricing.belongsTo(Tenant, { as: 'tenant' });
  Repricing.belongsTo(Membership, { as: 'membership' });
  Repricing.belongsTo(Supplier, { as: 'supplier' });
};
