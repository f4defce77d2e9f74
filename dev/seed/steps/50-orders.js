import { randomUUID } from 'node:crypto';
import { awaitsReview } from '@ambervial/domain/orders/offer';
import { suppliedLines } from '@ambervial/domain/orders/suppliedLines';
import { newMedicineSchema } from '@ambervial/domain/schemas/medicines';
import { DAY_MS, inZone, MINUTE_MS } from '@ambervial/domain/time';
import { Profile } from '../../../server/src/db/models/index.js';
import { queryRows, sql } from '../../../server/src/db/query.js';
import { createMedicine } from '../../../server/src/features/health/medicines/saveMedicine.js';
import { cancelOrder } from '../../../server/src/features/orders/cancelling/cancelOrder.js';
import { lockOrder } from '../../../server/src/features/orders/core/lockOrder.js';
import { takeStep } from '../../../server/src/features/orders/core/takeStep.js';
import {
  dispatchOrder,
  failDelivery,
} from '../../../server/src/features/orders/handover/deliverOrder.js';
import { acceptOffer } from '../../../server/src/features/orders/ordering/acceptOffer.js';
import { createDraft } from '../../../server/src/features/orders/ordering/saveDraft.js';
import { submitOrder } from '../../../server/src/features/orders/ordering/submitOrder.js';
import { dispatchedAllocations } from '../../../server/src/features/orders/packing/orderBatches.js';
import { addPhoto } from '../../../server/src/features/orders/prescriptionPhotos/savePhoto.js';
import { confirmOrder } from '../../../server/src/features/orders/review/answerOrder.js';
import { reviewLine } from '../../../server/src/features/orders/review/reviewLine.js';
import { readHealthDetails } from '../../../server/src/features/orders/sharedHealthDetails/readHealthDetails.js';
import {
  previewHealthDetails,
  shareHealthDetails,
} from '../../../server/src/features/orders/sharedHealthDetails/shareHealthDetails.js';
import { recordSale } from '../../../server/src/features/sales/till/recordSale.js';
import { takeStock } from '../../../server/src/features/stock/ledger/ledger.js';
import { drawPrescription } from '../drawPrescription.js';
import { SAMUEL, STORIES } from '../orderStories.js';

const MINUTES_A_STEP = 35;

// Past supplies are already counted in the medicines at home, so these sales leave that stock alone.
const sell = async ({ order, cashier, at }, step, id, allocations) => {
  await takeStep(order, step, { staff: cashier });
  await recordSale(cashier, order.branch, {
    id,
    at,
    allocations,
    orderId: order.id,
    customerId: order.profileId,
    lines: suppliedLines(order),
    payments: [{ method: 'card', amount: order.total }],
    verifiedLocation: step === 'handOver',
  });
};

const decide = async ({ order, pharmacist }, review) => {
  for (const line of order.lines.filter(awaitsReview)) {
    await reviewLine(pharmacist, line.id, review);
  }
};

const ACTS = {
  confirm: ({ order, cashier }) => confirmOrder({ staff: cashier }, order.id),
  approve: scene => decide(scene, { reviewStatus: 'approved' }),
  refuse: scene =>
    decide(scene, {
      reviewStatus: 'rejected',
      reviewNote: 'Your doctor has withdrawn this prescription',
    }),
  substitute: scene =>
    decide(scene, {
      reviewStatus: 'substitute_offered',
      substituteProductId: scene.productNamed('Lansoprazole').id,
      substituteQty: 1,
      reviewNote: 'Your doctor has agreed to this change.',
    }),
  accept: ({ order, person }) => acceptOffer({ person }, order.id, order),
  cancel: ({ order, person }) => cancelOrder({ person }, order.id, {}),
  share: async ({ order, person }) =>
    shareHealthDetails(person, order.id, await previewHealthDetails(person)),
  look: ({ order, pharmacist }) => readHealthDetails({ staff: pharmacist }, order.id),
  dispatch: ({ order, cashier }) => dispatchOrder({ staff: cashier }, order.id),
  bringBack: ({ order, cashier }) =>
    failDelivery({ staff: cashier }, order.id, { reason: 'Nobody was home' }),
  deliver: async scene =>
    sell(scene, 'deliver', randomUUID(), await dispatchedAllocations(scene.order)),
  collect: async scene => {
    const { order, cashier, at } = scene;
    const cause = { reason: 'sale', refId: randomUUID(), orderId: order.id, at };
    await sell(
      scene,
      'handOver',
      cause.refId,
      await takeStock(cashier, order.branch, suppliedLines(order), cause),
    );
  },
};

// The same person ordering the same items sends the same photo, which shows the reviewer's warning.
const photos = new Map();

const send = async (person, branch, items, { sentAt, to, isDraft }) => {
  const id = randomUUID();
  await createDraft(person, {
    id,
    branchId: branch.id,
    lines: items.map(({ product, ...quantity }) => ({ productId: product.id, ...quantity })),
    fulfilment: to ? 'delivery' : 'pickup',
    deliveryLat: branch.lat + 0.006,
    deliveryLng: branch.lng - 0.011,
    deliveryNote: to,
  });
  const prescribed = items.filter(({ product }) => product.rxRequired);
  if (prescribed.length > 0) {
    const key = [person.id, ...prescribed.map(({ product }) => product.id)].join();
    photos.set(
      key,
      photos.get(key) ?? (await drawPrescription(person.fullName, sentAt, prescribed)),
    );
    await addPhoto(person, id, { id: randomUUID(), bytes: photos.get(key) });
  }
  if (!isDraft) {
    await submitOrder({ person }, id);
  }
  return id;
};

/** Orders of earlier days fall in opening hours. */
const sendingTime = (agoMs, { timeZone }, who) => {
  const time = inZone(Date.now() - agoMs, timeZone);
  return (agoMs < DAY_MS ? time : time.set({ hour: 9 + who, minute: time.day })).toJSDate();
};

const backdate = (id, sentAt) => {
  const afterSteps = steps =>
    sql`${sentAt}::timestamptz + (${steps}) * make_interval(mins => ${MINUTES_A_STEP})`;
  const atVersion = afterSteps(sql`version - 2`);
  return queryRows(sql`
    WITH events AS (UPDATE order_events SET at = ${atVersion} WHERE order_id = ${id}),
      moves AS (UPDATE stock_moves SET at = ${afterSteps(sql`2 + (delta > 0)::int`)} WHERE ref_id = ${id}),
      audits AS (UPDATE audit_logs SET at = ${afterSteps(1)} + (at - now()) WHERE entity_id = ${id}),
      shared AS (UPDATE snapshots SET shared_at = ${sentAt} WHERE order_id = ${id}),
      looks AS (UPDATE snapshot_views SET at = ${afterSteps(0.9)} WHERE order_id = ${id})
    UPDATE orders SET created_at = ${sentAt}, submitted_at = ${sentAt}, status_at = ${atVersion}
    WHERE id = ${id} AND status <> 'draft'`);
};

const giveHealthRecord = async person => {
  await Profile.update(
    { allergies: 'Aspirin (wheezing), codeine', phone: '+1 207 555 0183' },
    { where: { id: person.id } },
  );
  for (const [name, strength, time] of [
    ['Warfarin', '5 mg', '18:00'],
    ['Bisoprolol', '5 mg', '08:00'],
    ['Furosemide', '40 mg', '08:00'],
  ]) {
    await createMedicine(
      person,
      newMedicineSchema.parse({ id: randomUUID(), name, strength, times: [time], stockCount: 20 }),
    );
  }
};

export default async ({ harbour, staff, patient, customers, productNamed }) => {
  const people = [patient, ...customers];
  const orders = [];
  await giveHealthRecord(people[SAMUEL]);

  for (const [minutesAgo, who, units, story, extras] of STORIES) {
    const person = people[who];
    const sentAt = sendingTime(minutesAgo * MINUTE_MS, person, who);
    const items = Object.entries(units).map(([name, quantity]) => ({
      product: productNamed(name),
      ...(Number.isInteger(quantity) ? { qty: quantity } : quantity),
    }));
    const id = await send(person, harbour.branches[0], items, { sentAt, ...extras });

    for (const [index, act] of story.split(' ').filter(Boolean).entries()) {
      const at = new Date(Number(sentAt) + (index + 1) * MINUTES_A_STEP * MINUTE_MS);
      await ACTS[act]({ ...staff, person, productNamed, at, order: await lockOrder(id) });
    }
    await backdate(id, sentAt);
    orders.push(await lockOrder(id));
  }
  return { orders };
};
