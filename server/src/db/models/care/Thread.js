import { DataTypes, fn } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

export const Thread = defineModel('Thread', {
  id: uuidKey(),
  tenantId: required(DataTypes.UUID),
  orderId: optional(DataTypes.UUID),
  branchId: optional(DataTypes.UUID),
  subject: optional(DataTypes.TEXT),
  lastNumber: required(DataTypes.INTEGER, 0),
  staffReadNumber: required(DataTypes.INTEGER, 0),
  activeAt: required(DataTypes.DATE, fn('now')),
  formerNames: required(DataTypes.ARRAY(DataTypes.TEXT), []),
});

Thread.associate = ({ Branch, Message, Order, Tenant, ThreadMember }) => {
  Thread.belongsTo(Tenant, { as: 'tenant' });
  Thread.belongsTo(Order, { as: 'order' });
  Thread.belongsTo(Branch, { as: 'branch' });
  Thread.hasMany(ThreadMember, { as: 'members', foreignKey: 'threadId' });
  Thread.hasMany(Message, { as: 'messages', foreignKey: 'threadId' });
};
