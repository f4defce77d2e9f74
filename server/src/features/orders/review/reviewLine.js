import { Conflict, found, Refusal } from '@ambervial/domain/errors';
import { awaitsReview, outcomeOf, withReviewsDue } from '@ambervial/domain/orders/offer';
import {
  isRejected,
  isSubstituted,
  supplyOf,
  withSubstitute,
} from '@ambervial/domain/orders/suppliedLines';
import { covers, quantityOf, sellableOf } from '@ambervial/domain/stock/quantity';
import { OrderLine } from '../../../db/models/index.js';
import { audit } from '../../identity/audit/audit.js';
import { readStock } from '../../stock/ledger/readStock.js';
import { priceLines } from '../core/priceLines.js';
import { publishOrder } from '../core/publishOrder.js';
import { reserveOrder } from '../core/reserveOrder.js';
import { saveLines } from '../core/saveLines.js';
import { takeStep } from '../core/takeStep.js';
import { checkSupply } from './checkSupply.js';
import { withOrderInReview } from './withOrderInReview.js';

const AUDITED_AS = {
  approved: 'order.lineApproved',
  rejected: 'order.lineRejected',
  substitute_offered: 'order.substituteOffered',
};

/** The substitute may be the ordered product itself, in the quantity that was prescribed. Its price then holds. */
const priceOffer = async (order, line, offer) => {
  if (offer.productId !== line.productId) {
    return (await priceLines(order, [offer]))[0];
  }
  const [{ packSize }] = offer.looseQty > 0 ? await priceLines(order, [offer]) : [line];
  return { ...line, ...offer, packSize };
};

const substituteFor = async (order, line, review) => {
  const {
    substituteProductId: productId,
    substituteQty: qty,
    substituteLooseQty: looseQty,
  } = review;
  const substitute = await priceOffer(order, line, {
    productId,
    prescriptionItemId: line.prescriptionItemId,
    ...quantityOf({ qty, looseQty }),
  });
  const { name, packSize } = substitute;
  if (order.lines.some(other => other.id !== line.id && supplyOf(other).productId === productId)) {
    throw new Refusal('orders.refusal.substituteOnOrder', { name });
  }
  const stock = (await readStock(order.branch, [productId], { onHand: true })).get(productId);
  if (!covers(sellableOf(stock), substitute, packSize)) {
    const { sellable, sellableLoose } = stock;
    const context = sellableLoose > 0 ? 'loose' : undefined;
    throw new Refusal(
      'stock.short',
      { name, sellable, sellableLoose, context },
      { field: 'substituteQty' },
    );
  }
  return substitute;
};

/** Records a pharmacist's decision on one line; the last one settles the order. Gives the order's id. */
export const reviewLine = async (staff, lineId, review) => {
  const { version, reviewStatus, reviewNote, prescriptionItemId, overrides } = review;
  const { orderId } = found(await OrderLine.findByPk(lineId, { raw: true }));

  await withOrderInReview(staff, { id: orderId, version }, async (order, patient) => {
    const line = found(order.lines.find(({ id }) => id === lineId));
    if (!awaitsReview(line)) {
      throw new Conflict('orders.refusal.alreadyDecided');
    }
    const drawn =
      prescriptionItemId && !isRejected(review) ? { ...line, prescriptionItemId } : line;
    const offered = isSubstituted(review)
      ? withSubstitute(drawn, await substituteFor(order, drawn, review))
      : drawn;
    const decided = { ...offered, reviewStatus, reviewNote, reviewerId: staff.id };
    if (!isRejected(decided)) {
      await checkSupply(staff, { order, patient, line: decided, overrides });
    }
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
