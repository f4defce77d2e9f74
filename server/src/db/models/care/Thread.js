import { col, DataTypes, fn, Op } from 'sequelize';
import { defineModel, optional, required, uuidKey } from '../../defineModel.js';

/**
 * A conversation between a customer and a branch, about an order or as its patient. Without `branchId` it is among
 * colleagues.
 */
export const Thread = defineModel('Thread', {
  id: uuidKey(),
  tenantId: required(DataTypes.UUID),
  orderId: optional(DataTypes.UUID),
  patientId: optional(DataTypes.UUID),
  // Its member's account is no longer linked to the patient's record.
  unlinked: required(DataTypes.BOOLEAN, false),
  branchId: optional(DataTypes.UUID),
  subject: optional(DataTypes.TEXT),
  lastNumber: required(DataTypes.INTEGER, 0),
  staffReadNumber: required(DataTypes.INTEGER, 0),
  activeAt: required(DataTypes.DATE, fn('now')),
  formerNames: required(DataTypes.ARRAY(DataTypes.TEXT), []),
});

Thread.associate = ({ Branch, Message, Order, Patient, Tenant, ThreadMember }) => {
  Thread.belongsTo(Tenant, { as: 'tenant' });
  Thread.belongsTo(Order, { as: 'order' });
  Thread.belongsTo(Patient, { as: 'patient' });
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
