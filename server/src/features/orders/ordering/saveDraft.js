import { checkDelivery } from '@ambervial/domain/orders/checkDelivery';
import { recipientOf } from '@ambervial/domain/orders/recipient';
import { pricingOf } from '@ambervial/domain/sales/pricingOf';
import { createOnce } from '../../../db/createOnce.js';
import { Order } from '../../../db/models/index.js';
import { findListedBranch } from '../../pharmacy/directory/listedBranches.js';
import { withOrder } from '../core/lockOrder.js';
import { priceLines } from '../core/priceLines.js';
import { saveLines } from '../core/saveLines.js';
import { checkOwnItems } from '../repeats/checkOwnItems.js';
import { branchOfDraft } from './branchOfDraft.js';
import { dropOldestDrafts } from './dropOldestDrafts.js';

/** A pickup keeps no trace of where the customer is. */
const fulfilmentAt = (branch, draft) => {
  checkDelivery(branch, draft, { isBeingSent: false });
  const {
    deliveryLat = null,
    deliveryLng = null,
    deliveryNote = null,
  } = draft.fulfilment === 'delivery' ? draft : {};
  return { fulfilment: draft.fulfilment, deliveryLat, deliveryLng, deliveryNote };
};

export const createDraft = (person, draft) =>
  createOnce({
    id: draft.id,
    sameAs: [person.id, draft.branchId, draft.fulfilment, draft.lines],
    find: () => Order.findOne({ where: { id: draft.id, profileId: person.id } }),
    create: async () => {
      const branch = await findListedBranch(draft.branchId);
      const lines = await priceLines(branch, draft.lines);
      await checkOwnItems({ tenantId: branch.tenantId, profileId: person.id }, lines);
      await Order.create({
        id: draft.id,
        tenantId: branch.tenantId,
        branchId: branch.id,
        profileId: person.id,
        total: 0,
        ...fulfilmentAt(branch, draft),
        ...recipientOf(draft),
      });
      await saveLines({ id: draft.id, currency: branch.currency, ...pricingOf(branch) }, lines);
      await dropOldestDrafts(person);
    },
  });

export const changeDraft = ({ person }, id, changes) =>
  withOrder({ person }, id, 'edit', async order => {
    const branch = await branchOfDraft(order);
    const draft = { ...order, ...changes };
    await checkOwnItems(order, changes.lines ?? []);
    await Order.update(
      { ...fulfilmentAt(branch, draft), ...recipientOf(draft), statusAt: new Date() },
      { where: { id } },
    );
    const lines = await priceLines(order, changes.lines ?? order.lines);
    await saveLines({ ...order, ...pricingOf(branch) }, lines);
  });

export const deleteDraft = (person, id) =>
  withOrder({ person }, id, 'edit', async () => {
    await Order.destroy({ where: { id } });
  });
