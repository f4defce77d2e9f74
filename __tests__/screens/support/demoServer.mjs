// The real server on the demo data, in a process of its own, since Jest's environment is the tablet's.
// It sends its parent the sessions and rows that the screens are opened on.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { LOGINS } from '../../../dev/seed/logins.js';
import { seedOnce } from '../../../dev/seed/seedOnce.js';
import { createClient } from '../../../server/test/support/client.js';
import { importFile, importForm } from '../../../server/test/support/imports.js';
import { startTestServer } from '../../../server/test/support/testServer.js';

const PRICE_LIST = 'Name,Price\nZinc lozenges,4.50\nArnica gel,ask\n';

const signIn = async ({ email, password }) => {
  const { token } = await createClient().post('/auth/sign-in', { email, password });
  const { profile, memberships } = await createClient({ token }).get('/me');
  return createClient({ token, profileId: profile.id, membershipId: memberships[0]?.id });
};
const first = async (client, path, matches = Boolean) =>
  (await client.get(path)).items.find(matches);

const describeDemo = async () => {
  const [patient, admin, pharmacist] = await Promise.all(
    [LOGINS.patient, LOGINS.admin, LOGINS.pharmacist].map(signIn),
  );
  const order = await first(patient, '/orders?awaitingReply=true');
  const { branchId } = order;
  const record = await first(pharmacist, '/patients?q=oconnor');
  const atBranch = `?branchId=${branchId}`;

  return {
    apiUrl: server.url,
    sessions: { patient, admin, pharmacist },
    branchId,
    order,
    prescription: await first(pharmacist, `/patients/${record.id}/prescriptions`),
    medicine: await first(patient, '/medicines'),
    notice: await first(patient, '/notices', ({ batchNo }) => batchNo),
    product: await first(admin, `/products${atBranch}`),
    sale: await first(admin, `/sales${atBranch}`),
    purchaseOrder: await first(admin, `/purchase-orders${atBranch}`, ({ status }) =>
      ['submitted', 'partially_received'].includes(status),
    ),
    delivery: await first(admin, `/deliveries${atBranch}`),
    debtor: await first(admin, '/patient-accounts'),
    claim: await first(admin, '/claims'),
    shift: await first(admin, `/shifts${atBranch}`),
    repricing: await first(admin, '/repricings'),
    stocktake: await admin.post('/stocktakes', { id: randomUUID(), branchId }),
    preview: await admin.post('/product-imports/preview', importForm(PRICE_LIST)),
    patientsPreview: await pharmacist.post(
      '/patient-imports/preview',
      importForm('Name,Allergies\nAnne Baptiste,Latex'),
    ),
    readingsPreview: await patient.post(
      '/measurement-imports/preview',
      importForm('Date,kg\n2020-03-02,81.4\n2020-03-03,814'),
    ),
    productImport: await importFile(admin, PRICE_LIST, {
      branchId,
      defaults: { rxRequired: false, taxRate: '0' },
    }),
  };
};

const server = await startTestServer({ prepare: seedOnce });
try {
  process.send(await describeDemo());
  await once(process, 'disconnect');
} catch (error) {
  console.error(error);
  process.disconnect();
}
await server.stop();
