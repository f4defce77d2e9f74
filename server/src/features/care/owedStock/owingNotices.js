import { Notice } from '../../../db/models/index.js';
import { publishToPeople } from '../../../realtime/publish.js';
import { markOwingsTold } from '../../orders/owings/queries.js';
import { sendNotices } from '../notices/sendNotices.js';

const kind = 'owing_in_stock';

/** Tells linked patients, once, that a branch has what it owes them of `productIds`, or of anything. */
export const tellOwingsInStock = async (branch, productIds) => {
  const owings = await markOwingsTold(branch, productIds);
  if (owings.length > 0) {
    await sendNotices(owings.map(owing => ({ ...owing, kind })));
  }
};

/** Takes the notice off Today, once the medicine is collected or no longer owed. */
export const withdrawOwingNotices = async ({ profileId }, productIds) => {
  if (!profileId) {
    return;
  }
  const [count] = await Notice.update(
    { outdated: true },
    { where: { profileId, kind, productId: productIds, outdated: false } },
  );
  if (count > 0) {
    await publishToPeople({ type: 'notice.updated' }, [profileId]);
  }
};
