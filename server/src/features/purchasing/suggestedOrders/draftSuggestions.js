import { branchOf } from '@ambervial/domain/branchReach';
import { draftsFor } from '@ambervial/domain/procurement/suggestion';
import { createOnce } from '../../../db/createOnce.js';
import { Branch, PurchaseOrder } from '../../../db/models/index.js';
import { createDraft } from '../purchaseOrders/savePurchaseOrder.js';
import { suggestionsFor } from './readSuggestions.js';

export const draftSuggestions = (staff, request) => {
  const branch = branchOf(staff, request.branchId);
  const find = async () => ({
    id: request.id,
    drafts: await PurchaseOrder.findAll({ where: { suggestionId: request.id }, order: ['number'] }),
  });

  const create = async () => {
    // Officers take turns, so that the second sees the first one's drafts as on order.
    await Branch.findByPk(branch.id, { lock: 'NO KEY UPDATE' });
    const suggestions = await suggestionsFor(branch, request.daysOfCover);
    for (const draft of draftsFor(suggestions, request.supplierId)) {
      await createDraft(staff, branch, { ...draft, suggestionId: request.id });
    }
    return find();
  };
  return createOnce({ id: request.id, sameAs: [staff.tenantId, request], find, create });
};
