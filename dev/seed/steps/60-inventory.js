import { randomUUID } from 'node:crypto';
import { addDays, DAY_MS, HOUR_MS } from '@ambervial/domain/time';
import { Recall } from '../../../server/src/db/models/index.js';
import { queryRows, sql } from '../../../server/src/db/query.js';
import { waitForStock } from '../../../server/src/features/care/backInStock/waitForStock.js';
import { markRead } from '../../../server/src/features/care/notices/markRead.js';
import { liftRecall } from '../../../server/src/features/care/recalls/liftRecall.js';
import { recallLot } from '../../../server/src/features/care/recalls/recallLot.js';
import { cancelOrder } from '../../../server/src/features/orders/cancelling/cancelOrder.js';
import { reworkOrder } from '../../../server/src/features/orders/packing/reworkOrders.js';
import { todayAt } from '../../../server/src/features/pharmacy/branches/todayAt.js';
import {
  adjustBatch,
  quarantineBatch,
} from '../../../server/src/features/stock/batches/changeBatch.js';
import { addStock } from '../../../server/src/features/stock/ledger/ledger.js';
import { lockStock } from '../../../server/src/features/stock/ledger/lockStock.js';
import { setReorderLevels } from '../../../server/src/features/stock/ledger/reorderLevels.js';
import { postStocktake } from '../../../server/src/features/stock/stocktakes/closeStocktake.js';
import { openStocktake } from '../../../server/src/features/stock/stocktakes/openStocktake.js';
import { recordCount } from '../../../server/src/features/stock/stocktakes/recordCount.js';
import { receiveTransfer } from '../../../server/src/features/stock/transfers/closeTransfer.js';
import { sendTransfer } from '../../../server/src/features/stock/transfers/sendTransfer.js';

const SHORT_DATED = [
  ['Benzydamine', 'B0912', -12, 4],
  ['Chloramphenicol', 'C2207', -3, 7],
  ['Insulin glargine', 'G7731', 19, 3],
  ['Amoxicillin', 'A1180', 52, 6],
];
const COUNT_DIFFERENCES = {
  Aspirin: 0,
  Ibuprofen: -2,
  Naproxen: 0,
  Diclofenac: 1,
  Paracetamol: -1,
  Tramadol: 0,
};
const RECALLED = 'Saline nasal spray';

const ageShelves = async ({ staff, products, productNamed }, market, stock) => {
  await setReorderLevels(
    market,
    products.map(({ id }) => ({
      productId: id,
      reorderLevel: 20,
    })),
  );
  await addStock(
    staff.inventory,
    market,
    SHORT_DATED.map(([name, batchNo, daysLeft, qty]) => ({
      ...stock.get(productNamed(name).id).batches[0],
      batchNo,
      qty,
      value: undefined,
      expiry: addDays(todayAt(market), daysLeft),
    })),
    { reason: 'receive', at: new Date(Date.now() - 70 * DAY_MS) },
  );
};

const countPainRelief = async ({ inventory }, batchesOf) => {
  const { id } = await openStocktake(inventory, { id: randomUUID() });
  for (const [name, difference] of Object.entries(COUNT_DIFFERENCES)) {
    const lots = batchesOf(name).map((batch, index) => ({
      ...batch,
      countedQty: batch.qty + (index === 0 ? difference : 0),
      countedLooseQty: Math.max(batch.looseQty - 2, 0),
    }));
    await recordCount(inventory, id, { id: randomUUID(), productId: lots[0].productId, lots });
  }
  await postStocktake(inventory, id);
};

const moveBetweenBranches = async ({ staff, harbour, productNamed }) => {
  const [market, hillside, riverside] = harbour.branches;
  const send = (from, to, note, units) =>
    sendTransfer(staff.admin, {
      id: randomUUID(),
      fromBranchId: from.id,
      toBranchId: to.id,
      note,
      lines: Object.entries(units).map(([name, quantity]) => ({
        productId: productNamed(name).id,
        ...quantity,
      })),
    });

  const { id } = await send(market, hillside, 'For the cold and flu shelf', {
    [RECALLED]: { qty: 8 },
    Guaifenesin: { qty: 6 },
  });
  await receiveTransfer(staff.admin, id, { lines: [] });
  await send(riverside, market, 'With the afternoon courier', {
    Loratadine: { qty: 12 },
    Omeprazole: { qty: 10 },
    Zinc: { qty: 8 },
    Amoxicillin: { qty: 1, looseQty: 7 },
  });
};

const recallSpray = async ({ staff, patient, customers }, { id: batchId, productId, batchNo }) => {
  const buyers = [patient, ...customers.slice(0, 2)].map(person => person.id);
  await queryRows(sql`
    UPDATE sales SET customer_id = (${buyers}::uuid[])[nth] FROM (
      SELECT id, row_number() OVER (ORDER BY at DESC) AS nth FROM sales JOIN sale_allocations ON sale_id = id
      WHERE batch_id = ${batchId} AND order_id IS NULL
    ) bought WHERE sales.id = bought.id`);

  const recall = await recallLot(staff.pharmacist, {
    id: randomUUID(),
    productId,
    batchNo,
    reason: 'The maker found faulty seals on some bottles.',
  });
  const notices = await queryRows(
    sql`UPDATE notices SET mailed_at = at WHERE recall_id = ${recall.id} RETURNING id, profile_id`,
  );
  await markRead(customers[0], notices.find(notice => notice.profileId === customers[0].id).id);
};

// Its bag holds the recalled lot, and so has to be unpacked.
const cancelSprayOrder = async ({ staff, orders, customers, productNamed }) => {
  const { id, profileId } = orders.find(
    ({ status, lines }) => status === 'ready' && lines[0].productId === productNamed(RECALLED).id,
  );
  await reworkOrder(staff.cashier, id);
  await cancelOrder({ person: customers.find(person => person.id === profileId) }, id, {});
};

const recallByMistake = async ({ pharmacist }, { productId, batchNo }) => {
  const id = randomUUID();
  await recallLot(pharmacist, { id, productId, batchNo, reason: 'The leaflet is out of date.' });
  await liftRecall(pharmacist, id, { reason: 'The maker’s letter was about another lot.' });
  await Recall.update({ at: new Date(Date.now() - HOUR_MS) }, { where: { id } });
};

// A ready order holds this batch, and so has to be repacked.
const spoilSalts = ({ inventory }, { id, usableQty }) =>
  quarantineBatch(inventory, id, { id: randomUUID(), qty: usableQty, note: 'The carton was damp' });

export default async world => {
  const { staff, harbour, products, productNamed, customers } = world;
  const [market] = harbour.branches;
  const stock = await lockStock(
    market,
    products.map(product => product.id),
  );
  const batchesOf = name => stock.get(productNamed(name).id).batches;

  await ageShelves(world, market, stock);
  await countPainRelief(staff, batchesOf);
  await quarantineBatch(staff.inventory, batchesOf('Adrenaline')[0].id, {
    id: randomUUID(),
    qty: 5,
    note: 'Left in the van overnight',
  });
  await adjustBatch(staff.inventory, batchesOf('Lactulose')[0].id, {
    id: randomUUID(),
    kind: 'damaged',
    qty: 1,
    note: 'Bottle cracked',
  });
  await moveBetweenBranches(world);
  await spoilSalts(
    staff,
    batchesOf('Rehydration salts').find(batch => batch.heldQty > 0),
  );
  await recallByMistake(staff, batchesOf('Guaifenesin')[0]);
  await recallSpray(world, batchesOf(RECALLED)[0]);
  await cancelSprayOrder(world);

  for (const [index, customer] of customers.entries()) {
    await waitForStock(customer, {
      branchId: market.id,
      productId: productNamed(index < 3 ? 'Salbutamol' : 'Melatonin').id,
    });
  }
};
