import { Notice, Recall, Sale } from '../../../db/models/index.js';
import { publishToPeople } from '../../../realtime/publish.js';
import { holdersOfLot } from './queries.js';
import { tellTheRest } from './tellCustomers.js';

const recallsOfProductsSoldTo = async patient => {
  const lines = await Sale.findAll({
    attributes: [],
    where: { patientId: patient.id },
    include: { association: 'items', attributes: ['productId'] },
    raw: true,
  });
  const productId = lines.map(line => line['items.productId']);
  return Recall.ofTenant(patient).findAll({ where: { productId } });
};

/** A linked patient leaves the list of those to phone, so their app tells them instead. */
export const showRecalls = async ({ patient }) => {
  const recalls = await recallsOfProductsSoldTo(patient);
  for (const recall of recalls.filter(({ liftedAt }) => !liftedAt)) {
    await tellTheRest(recall, await holdersOfLot(recall));
  }
};

/** Takes back the notices that an account had only through the record. */
export const hideRecalls = async ({ patient, profileId }) => {
  for (const recall of await recallsOfProductsSoldTo(patient)) {
    const holders = await holdersOfLot(recall);
    if (!holders.some(holder => holder.profileId === profileId)) {
      await Notice.destroy({ where: { recallId: recall.id, profileId } });
      await publishToPeople({ type: 'notice.deleted' }, [profileId]);
    }
  }
};
