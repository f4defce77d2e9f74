import { randomUUID } from 'node:crypto';
import { createPatient } from './patients.js';
import { createStockedProduct } from './products.js';
import { refund, sell, units } from './sales.js';

/** A `patient` with 80.00 of unused credit: they paid in cash what their insurer rejected, then returned the goods. */
export const openAccountInCredit = async pharmacy => {
  const { cashier, pharmacist, finance } = pharmacy;
  const { id: insurerId } = await finance.post('/insurers', { name: randomUUID() });
  const patient = await createPatient(pharmacy);
  const lines = [units(await createStockedProduct(pharmacy, { price: '80.00' }))];
  const sale = await sell(cashier, lines, {
    patientId: patient.id,
    payments: [{ method: 'insurance', insurerId, amount: '80.00' }],
  });

  const claim = await finance.post('/claims', { insurerId });
  await finance.post(`/claims/${claim.id}/answers`, {
    answers: [{ saleId: sale.id, outcome: 'rejected', rest: 'rebill' }],
  });
  await cashier.post('/patient-payments', { patientId: patient.id, amount: '80.00' });
  await refund(pharmacist, sale, lines);
  return { ...pharmacy, patient };
};
