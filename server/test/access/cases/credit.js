import { accountOf } from '../../support/credit.js';
import { createPatient } from '../../support/patients.js';
import { openAccountInCredit } from '../../support/paybacks.js';
import { createStockedProduct } from '../../support/products.js';
import { approvalBy } from '../../support/sales.js';
import { BOOKKEEPERS, CREDIT_READERS } from '../who.js';

const reason = 'A slip';

const withDebt = (allow, request, options) => ({
  allow,
  ...options,
  prepare: async ({ pharmacy }) => {
    const patient = await createPatient(pharmacy, { creditLimit: '100' });
    const product = await createStockedProduct(pharmacy, { price: '1' });
    const account = accountOf({ ...pharmacy, product }, patient);
    await account.owe(10);
    return request({
      ...account,
      patientId: patient.id,
      branchId: pharmacy.branch.id,
      approval: approvalBy(pharmacy.admin),
    });
  },
});

const reading = request => withDebt(CREDIT_READERS, request, { tenantWide: true });

export default {
  'GET /owing-parties': { allow: CREDIT_READERS, prepare: () => ({}) },
  'GET /patient-accounts': reading(({ patientId }) => ({ hides: patientId })),
  'GET /patient-accounts/:id': reading(({ patientId }) => ({
    path: `/patient-accounts/${patientId}`,
  })),
  'GET /patients/:id/statement': reading(({ patientId }) => ({
    path: `/patients/${patientId}/statement`,
  })),
  'POST /patient-payments': withDebt(CREDIT_READERS, ({ patientId, branchId }) => ({
    body: { patientId, branchId, amount: '1', method: 'cash' },
  })),
  'GET /patient-payments/:id': withDebt(CREDIT_READERS, async ({ repay }) => ({
    path: `/patient-payments/${(await repay('1')).id}`,
  })),
  'POST /patient-payments/:id/cancel': withDebt(CREDIT_READERS, async ({ repay, approval }) => ({
    path: `/patient-payments/${(await repay('1')).id}/cancel`,
    body: { reason, approval },
  })),
  'POST /patient-paybacks': {
    allow: [...BOOKKEEPERS, 'pharmacist'],
    prepare: async ({ pharmacy }) => {
      const { patient } = await openAccountInCredit(pharmacy);
      return { body: { patientId: patient.id, branchId: pharmacy.branch.id, amount: '1' } };
    },
  },
  'POST /patient-write-offs': withDebt(
    BOOKKEEPERS,
    ({ patientId }) => ({ body: { patientId, amount: '1', reason } }),
    { tenantWide: true },
  ),
  'GET /patient-write-offs/:id': withDebt(CREDIT_READERS, async ({ writeOff }) => ({
    path: `/patient-write-offs/${(await writeOff('1')).id}`,
  })),
  'POST /patient-write-offs/:id/cancel': withDebt(BOOKKEEPERS, async ({ writeOff }) => ({
    path: `/patient-write-offs/${(await writeOff('1')).id}/cancel`,
    body: { reason },
  })),
};
