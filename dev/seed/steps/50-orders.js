import { randomUUID } from 'node:crypto';
import { awaitsReview } from '@ambervial/domain/orders/offer';
import { newMedicineSchema } from '@ambervial/domain/schemas/medicines';
import { DAY_MS, inZone, MINUTE_MS } from '@ambervial/domain/time';
import { Profile } from '../../../server/src/db/models/index.js';
import { createMedicine } from '../../../server/src/features/health/medicines/saveMedicine.js';
import { cancelOrder } from '../../../server/src/features/orders/cancelling/cancelOrder.js';
import { lockOrder } from '../../../server/src/features/orders/core/lockOrder.js';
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
import { asUpload } from '../asUpload.js';
import { drawPrescription } from '../drawPrescription.js';
import { SAMUEL, STORIES } from '../orderStories.js';
import { backdate, collect, MINUTES_A_STEP, sell } from '../pastOrders.js';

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
  collect,
};

// The same person ordering the same items sends the same photo, which shows the reviewer's warning.
const photos = new Map();

const send = async (person, branch, items, { sentAt, to, isDraft, forWhom }) => {
  const id = randomUUID();
  await createDraft(person, {
    id,
    branchId: branch.id,
    lines: items.map(({ product, ...quantity }) => ({ productId: product.id, ...quantity })),
    fulfilment: to ? 'delivery' : 'pickup',
    deliveryLat: branch.lat + 0.006,
    deliveryLng: branch.lng - 0.011,
    deliveryNote: to,
    ...forWhom,
  });
  const prescribed = items.filter(({ product }) => product.rxRequired);
  if (prescribed.length > 0) {
    const key = [person.id, ...prescribed.map(({ product }) => product.id)].join();
    const patientName = forWhom?.recipientName ?? person.fullName;
    photos.set(key, photos.get(key) ?? (await drawPrescription(patientName, sentAt, prescribed)));
    await addPhoto(person, id, { id: randomUUID(), file: asUpload(photos.get(key)) });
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
