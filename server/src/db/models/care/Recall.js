import { DataTypes, fn } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

export const Recall = defineModel('Recall', {
  id: uuidKey(),
  tenantId: required(DataTypes.UUID),
  productId: required(DataTypes.UUID),
  batchNo: required(DataTypes.TEXT),
  reason: required(DataTypes.TEXT),
  membershipId: required(DataTypes.UUID),
  at: required(DataTypes.DATE, fn('now')),
  liftedAt: optional(DataTypes.DATE),
  liftedBy: optional(DataTypes.UUID),
  liftReason: optional(DataTypes.TEXT),
});

Recall.associate = ({ Membership, Product, Tenant }) => {
  Recall.belongsTo(Tenant, { as: 'tenant' });
  Recall.belongsTo(Product, { as: 'product' });
  Recall.belongsTo(Membership, { as: 'membership' });
  Recall.belongsTo(Membership, { as: 'lifter', foreignKey: 'liftedBy' });
};
