import { randomUUID } from 'node:crypto';
import { Op } from 'sequelize';
import { Order } from '../../../server/src/db/models/index.js';
import { postMessage } from '../../../server/src/features/care/messaging/messages.js';
import {
  openOrderThread,
  startStaffThread,
} from '../../../server/src/features/care/messaging/openThread.js';
import { openPatientThread } from '../../../server/src/features/care/messaging/patientThreads.js';

const atWork = staff => ({ staff, person: { id: staff.profileId } });

const talk = async (thread, ...turns) => {
  for (const [caller, body] of turns) {
    await postMessage(caller, thread.id, { id: randomUUID(), body });
  }
};

const threadOfLatestOrder = async caller => {
  const order = await Order.findOne({
    where: { profileId: caller.person.id, submittedAt: { [Op.ne]: null } },
    order: [['submittedAt', 'DESC']],
  });
  return openOrderThread(caller, order.id);
};

export default async ({ staff: { otherAdmin, ...team }, patient, customers, recordNamed }) => {
  const [pharmacist, inventory, admin] = [team.pharmacist, team.inventory, team.admin].map(atWork);
  const [helene, neighbour] = [{ person: patient }, { person: customers[0] }];

  await talk(
    await threadOfLatestOrder(helene),
    [helene, 'Can my daughter collect this for me?'],
    [pharmacist, 'Of course. She only needs your name and the order number.'],
  );
  await talk(await threadOfLatestOrder(neighbour), [
    neighbour,
    'I finish work at six. Will you still be open?',
  ]);
  const samuel = { person: customers.find(({ fullName }) => fullName === 'Samuel O’Connor') };
  const threadWith = ({ person }) =>
    openPatientThread(pharmacist, {
      patientId: recordNamed(person.fullName).id,
      branchId: team.pharmacist.branches[0].id,
    });
  await talk(
    await threadWith(helene),
    [helene, 'My monitor reads higher than yours did. Could you check it?'],
    [pharmacist, 'Gladly. Bring it in with its cuff, and we’ll compare the two.'],
    [helene, 'Thank you, I’ll come on Thursday.'],
  );
  await talk(await threadWith(samuel), [
    samuel,
    'My new tablets are a different colour. Are they the same medicine?',
  ]);
  await talk(
    await startStaffThread(admin, {
      id: randomUUID(),
      subject: 'Market Street team',
      members: Object.values(team).map(staff => staff.profileId),
    }),
    [admin, 'Northline delivers on Friday morning this week.'],
    [inventory, 'I’ll book it in. Please leave the boxes by the back shelf.'],
  );
};
