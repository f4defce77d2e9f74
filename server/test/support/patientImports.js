import { importForm } from './imports.js';

export const patientsForm = (content, options) =>
  importForm(content, { name: 'patients.csv', ...options });

export const importPatients = (client, content, options) =>
  client.post('/patient-imports', patientsForm(content, options));
