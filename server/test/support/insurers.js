import { createPatient } from './patients.js';
import { createPharmacy } from './people.js';
import { createStockedProduct } from './products.js';
import { refund, sell, units } from './sales.js';

/** A pharmacy with an `insurer` and a `patient`. `sellInsured` sells 100.00 and 395.00, of which the insurer owes 80%. */
export const openInsurance = async given => {
  const pharmacy = given ?? (await createPharmacy());
  const { finance, pharmacist, cashier } = pharmacy;
  const insurer = await finance.post('/insurers', { name: 'Casco Mutual' });
  const insurerId = insurer.id;
  const patient = await createPatient(pharmacy);
  const cream = await createStockedProduct(pharmacy, { name: 'Calamine', price: '100.00' });
  const pen = await createStockedProduct(pharmacy, { name: 'Insulin pen', price: '395.00' });

  const paying = amount => [
    { method: 'insurance', insurerId, amount },
    { method: 'cash', amount: '1000' },
  ];
  const bothLines = { patientId: patient.id, payments: paying('396.00') };

  return {
    ...pharmacy,
    ...{ insurer, patient, cream, pen, paying },
    sellInsured: (extra, seller = cashier) =>
      sell(seller, [units(cream), units(pen)], { ...bothLines, ...extra }),
    takeBack: (sale, product) => refund(pharmacist, sale, [units(product)]),
    cover: (terms, { id } = patient) =>
      pharmacist.put(`/patients/${id}/cover`, { insurerId, memberNo: 'CM-4471', ...terms }),
    claim: extra => finance.post('/claims', { insurerId, ...extra }),
    answer: ({ id }, answers, client = finance) =>
      client.post(`/claims/${id}/answers`, { answers }),
    receive: (amount, extra) =>
      finance.post('/insurer-payments', { insurerId, amount, method: 'bank', ...extra }),
    account: () => finance.get(`/insurers/${insurerId}`),
  };
};
