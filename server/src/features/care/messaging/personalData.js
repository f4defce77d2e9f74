import { Op } from 'sequelize';
import { Membership, Message, Thread } from '../../../db/models/index.js';

const threadsAsCustomer = profileId =>
  Thread.ofMember(profileId).findAll({
    attributes: ['id', 'orderId', 'subject'],
    where: { orderId: { [Op.ne]: null } },
  });

const threadIdsAsCustomer = async profileId =>
  (await threadsAsCustomer(profileId)).map(thread => thread.id);

/** Leaves a person's name on their threads with colleagues, for when their account is gone. */
const keepNameOnStaffThreads = async profileId => {
  const memberships = await Membership.findAll({
    where: { profileId },
    order: [['createdAt', 'DESC']],
  });
  const threads = await Thread.ofMember(profileId).findAll({
    where: { orderId: null, tenantId: memberships.map(({ tenantId }) => tenantId) },
    order: ['id'],
    lock: { level: 'NO KEY UPDATE', of: Thread },
  });
  for (const thread of threads) {
    const { staffName } = memberships.find(({ tenantId }) => tenantId === thread.tenantId);
    await thread.update({ formerNames: [...thread.formerNames, staffName] });
  }
};

// What a person writes at work is the pharmacy's. It is neither in their download nor erased with them.
export default [
  {
    name: 'conversations',
    read: threadsAsCustomer,
    erase: async profileId => {
      // The pharmacy's replies may name its customer, so the whole conversation goes.
      await Thread.destroy({ where: { id: await threadIdsAsCustomer(profileId) } });
      await keepNameOnStaffThreads(profileId);
    },
  },
  {
    name: 'messages',
    read: async profileId =>
      Message.findAll({
        attributes: ['id', 'threadId', 'fromStaff', 'body', 'at'],
        where: { threadId: await threadIdsAsCustomer(profileId) },
        order: ['at'],
      }),
  },
];
