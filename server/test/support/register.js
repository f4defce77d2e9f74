import { createPatient } from './patients.js';
import { dispense, drawOf, handOver, itemOf, prescribe } from './prescriptions.js';
import { approvalBy } from './sales.js';
import { openAccount } from './suppliers.js';

export const MORPHINE = {
  name: 'Morphine',
  strength: '10 mg',
  packSize: 28,
  price: '14.00',
  rxRequired: true,
  counterOnly: true,
  controlled: true,
};

export const COLLECTOR = { collectedBy: 'Claire O’Connor', idChecked: true };

export const entriesOf = async (client, product) =>
  (await client.get(`/controlled-register?productId=${product.id}&limit=200`)).items;

/** A pharmacy that has received 56 tablets of a controlled `product`, and what its staff can do next. */
export const openCabinet = async (given, details) => {
  const pharmacy = await openAccount({ ...MORPHINE, ...details }, given);
  const { pharmacist, cashier, admin, product, supplier } = pharmacy;
  await admin.patch(`/suppliers/${supplier.id}`, { address: '4 Dock Road' });
  const delivery = await pharmacy.buy({ line: { qty: 2 } });
  const [{ batchId }] = delivery.lines;
  const patient = await createPatient(pharmacy, { address: '31 Spring Street' });

  const prepare = async units => {
    const { items } = await prescribe(pharmacy, patient, [itemOf(product, { units })]);
    return { item: items[0], order: await dispense(pharmacist, patient, [drawOf(items[0])]) };
  };
  const entries = () => entriesOf(pharmacist, product);

  return {
    ...pharmacy,
    ...{ delivery, batchId, patient, prepare, entries },
    /** Each entry as "supplied -14 42". */
    lines: async () =>
      (await entries()).map(({ kind, units, balance }) => `${kind} ${units} ${balance}`),
    supply: async units => {
      const { item, order } = await prepare(units);
      const sale = await handOver(cashier, order, COLLECTOR);
      return { item, sale, entry: (await entries()).at(-1) };
    },
    destroy: (units, witness = { approval: approvalBy(cashier) }, client = pharmacist) =>
      client.post('/controlled-register/destructions', {
        batchId,
        units,
        reason: 'Crushed',
        ...witness,
      }),
    count: (countedUnits, extra, client = pharmacist) =>
      client.post('/controlled-register/checks', { productId: product.id, countedUnits, ...extra }),
    correct: (entry, changes, client = pharmacist) =>
      client.post(`/controlled-register/${entry.id}/corrections`, {
        reason: 'Miscounted',
        ...changes,
      }),
  };
};
