import { col, DataTypes, fn, Op } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

/** A conversation between a customer and a branch about an order or, without `orderId`, among colleagues. */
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
  Thread.hasOne(ThreadMember, { as: 'member', foreignKey: 'threadId' });
  Thread.hasOne(Message, {
    as: 'lastMessage',
    foreignKey: 'threadId',
    scope: { number: { [Op.eq]: col('Thread.last_number') } },
  });
};

/** The threads that a person is a member of. */
Thread.ofMember = profileId =>
  Thread.scope({ include: [{ association: 'member', attributes: [], where: { profileId } }] });
