import { importReadings, readingsForm } from '../../support/readingImports.js';

const allow = ['customer'];
const FILE = 'Date,kg\n2026-03-02,81.4';

const sendsFile = { allow, prepare: () => ({ body: readingsForm(FILE) }) };

const onImport = request => ({
  allow,
  prepare: async ({ customer }) => request(await importReadings(customer, FILE)),
});

export default {
  'POST /measurement-imports/preview': sendsFile,
  'POST /measurement-imports': sendsFile,
  'GET /measurement-imports': onImport(({ id }) => ({ hides: id })),
  'DELETE /measurement-imports/:id': onImport(({ id }) => ({ path: `/measurement-imports/${id}` })),
};
