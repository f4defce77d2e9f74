import { Op } from 'sequelize';
import { everyRow } from '../../../db/everyRow.js';
import { Membership, Message, Thread } from '../../../db/models/index.js';

const STILL_THEIRS = { unlinked: false };

const threadsAsCustomer = (profileId, where) =>
  Thread.ofMember(profileId).findAll({
    attributes: ['id', 'orderId', 'patientId', 'subject'],
    where: { ...where, branchId: { [Op.ne]: null } },
  });

const threadIdsAsCustomer = async (profileId, where) =>
  (await threadsAsCustomer(profileId, where)).map(thread => thread.id);

/** Leaves a person's name on their threads with colleagues, for when their account is gone. */
const keepNameOnStaffThreads = async profileId => {
  const memberships = await Membership.findAll({
    where: { profileId },
    order: [['createdAt', 'DESC']],
  });
  const threads = await Thread.ofMember(profileId).findAll({
    where: { branchId: null, tenantId: memberships.map(({ tenantId }) => tenantId) },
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
    read: profileId => threadsAsCustomer(profileId, STILL_THEIRS),
    erase: async profileId => {
      // The pharmacy's replies may name its customer, so the whole conversation goes.
      await Thread.destroy({ where: { id: await threadIdsAsCustomer(profileId) } });
      await keepNameOnStaffThreads(profileId);
    },
  },
  {
    name: 'messages',
    read: async profileId =>
      everyRow(Message, {
        attributes: ['id', 'threadId', 'fromStaff', 'body', 'at'],
        where: {
          [Op.or]: [
            { threadId: await threadIdsAsCustomer(profileId, STILL_THEIRS) },
            { senderId: profileId, fromStaff: false },
          ],
        },
        order: ['at', 'id'],
      }),
  },
];
