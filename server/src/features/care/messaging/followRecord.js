import { Op } from 'sequelize';
import { Thread } from '../../../db/models/index.js';
import { publish } from '../../../realtime/publish.js';
import { audienceOf } from './audience.js';

const publishChange = async thread =>
  publish({ type: 'message.updated' }, await audienceOf(thread));

/** The pharmacists keep what was said. The account may be the wrong person's, so it sees no more of that. */
export const endThreads = async ({ patient }) => {
  const where = { patientId: patient.id, unlinked: false };
  for (const thread of await Thread.findAll({ where })) {
    await publishChange(thread);
    await thread.update({ unlinked: true });
  }
};

/** An account that is linked again takes up its own last conversation with each branch, and nobody else's. */
export const resumeThreads = async ({ patient }) => {
  const threads = await Thread.ofMember(patient.profileId).findAll({
    where: {
      patientId: patient.id,
      [Op.or]: [{ unlinked: false }, { lastNumber: { [Op.gt]: 0 } }],
    },
    order: ['unlinked', ['activeAt', 'DESC']],
  });
  for (const branchId of new Set(threads.map(thread => thread.branchId))) {
    const first = threads.find(thread => thread.branchId === branchId);
    await publishChange(await first.update({ unlinked: false }));
  }
};

export const eraseThreads = async ({ patient }) => {
  for (const thread of await Thread.findAll({ where: { patientId: patient.id } })) {
    await publishChange(thread);
    await thread.destroy();
  }
};
