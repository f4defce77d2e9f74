import { importPatients, patientsForm } from '../../support/patientImports.js';

const allow = ['pharmacist'];
const FILE = 'Name,Born\nRuth Adeyemi,1954-07-29';

const sendsFile = { allow, prepare: () => ({ body: patientsForm(FILE) }) };

const onImport = request => ({
  allow,
  tenantWide: true,
  prepare: async ({ pharmacy }) => request(await importPatients(pharmacy.pharmacist, FILE)),
});

export default {
  'POST /patient-imports/preview': sendsFile,
  'POST /patient-imports': sendsFile,
  'GET /patient-imports': onImport(({ id }) => ({ hides: id })),
  'DELETE /patient-imports/:id': onImport(({ id }) => ({ path: `/patient-imports/${id}` })),
};
