import { createPatient } from './patients.js';
import { openCounter, refund, sell, units } from './sales.js';

export const onAccount = amount => ({ method: 'account', amount: String(amount) });

/** What can be done on a patient's account, at a `shop` whose product costs 1. */
export const accountOf = (shop, patient) => {
  const { cashier, pharmacist, finance, product } = shop;
  const patientId = patient.id;
  return {
    owe: (amount, extra, client = cashier) =>
      sell(client, [units(product, amount)], {
        patientId,
        payments: [onAccount(amount)],
        ...extra,
      }),
    repay: (amount, extra, client = cashier) =>
      client.post('/patient-payments', { patientId, amount, method: 'cash', ...extra }),
    writeOff: (amount, extra, client = finance) =>
      client.post('/patient-write-offs', { patientId, amount, reason: 'Moved away', ...extra }),
    /** Gives what the refund paid back, by method. */
    takeBack: async (sale, amount, extra) => {
      const { payments } = await refund(pharmacist, sale, [units(product, amount)], extra);
      return Object.fromEntries(payments.map(share => [share.method, share.amount]));
    },
    balance: async () => (await cashier.get(`/patients/${patientId}`)).balance,
  };
};

/** A counter whose product costs 1, and a `patient` with a limit of 100. */
export const openAccount = async (details, settings) => {
  const shop = await openCounter({ price: '1', qty: 5000 }, settings);
  const patient = await createPatient(shop, { creditLimit: '100', ...details });
  return { ...shop, patient, ...accountOf(shop, patient) };
};

/** A sale of 60, with 20 in cash and 40 on account. */
export const SPLIT = [60, { payments: [{ method: 'cash', amount: '20' }, onAccount(40)] }];
