import { Conflict, found, Refusal } from '@ambervial/domain/errors';
import { awaitsReview, outcomeOf, withReviewsDue } from '@ambervial/domain/orders/offer';
import { supplyOf } from '@ambervial/domain/orders/suppliedLines';
import { OrderLine } from '../../../db/models/index.js';
import { audit } from '../../identity/audit/audit.js';
import { readStock } from '../../stock/ledger/readStock.js';
import { withSeenOrder } from '../core/lockOrder.js';
import { priceLines } from '../core/priceLines.js';
import { publishOrder } from '../core/publishOrder.js';
import { reserveOrder } from '../core/reserveOrder.js';
import { saveLines } from '../core/saveLines.js';
import { takeStep } from '../core/takeStep.js';

const AUDITED_AS = {
  approved: 'order.lineApproved',
  rejected: 'order.lineRejected',
  substitute_offered: 'order.substituteOffered',
};

/** The substitute may be the ordered product itself, in the quantity that was prescribed. Its price then holds. */
const substituteFor = async (
  order,
  line,
  { substituteProductId: productId, substituteQty: qty },
) => {
  const [{ name, unitPrice, taxRate }] =
    productId === line.productId ? [line] : await priceLines(order, [{ productId, qty }]);
  if (order.lines.some(other => other !== line && supplyOf(other).productId === productId)) {
    throw new Refusal('orders.refusal.substituteOnOrder', { name });
  }
  const stock = await readStock(order.branch, [productId], { onHand: true });
  const { sellable } = stock.get(productId);
  if (sellable < qty) {
    throw new Refusal('stock.short', { name, sellable }, { field: 'substituteQty' });
  }
  return {
    substituteProductId: productId,
    substituteName: name,
    substituteQty: qty,
    substituteUnitPrice: unitPrice,
    substituteTaxRate: taxRate,
  };
};

/** Records a pharmacist's decision on one line; the last one settles the order. Gives the order's id. */
export const reviewLine = async (staff, lineId, review) => {
  const { version, reviewStatus, reviewNote } = review;
  const { orderId } = found(await OrderLine.findByPk(lineId, { raw: true }));

  await withSeenOrder({ staff }, { id: orderId, version }, 'review', async order => {
    const line = found(order.lines.find(({ id }) => id === lineId));
    if (order.profileId === staff.profileId) {
      throw new Refusal('orders.refusal.ownOrder');
    }
    if (!awaitsReview(line)) {
      throw new Conflict('orders.refusal.alreadyDecided');
    }
    const substitute =
      reviewStatus === 'substitute_offered' && (await substituteFor(order, line, review));
    const decided = { ...line, ...substitute, reviewStatus, reviewNote, reviewerId: staff.id };
    const lines = withReviewsDue(order.lines.map(other => (other === line ? decided : other)));

    await saveLines(order, lines);
    await audit(staff, AUDITED_AS[reviewStatus], order, { number: order.number, name: line.name });
    if (lines.some(awaitsReview)) {
      await publishOrder(order);
    } else {
      const reviewed = { ...order, lines };
      const reserved = await reserveOrder(reviewed);
      await takeStep(reviewed, 'review', { staff, outcome: outcomeOf(reserved.lines) });
    }
  });
  return orderId;
};
