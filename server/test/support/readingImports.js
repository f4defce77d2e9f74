import { importForm } from './imports.js';

export const readingsForm = (content, options) =>
  importForm(content, { name: 'readings.csv', ...options });

export const importReadings = (client, content, options) =>
  client.post('/measurement-imports', readingsForm(content, options));

export const rowCounts = ({ saved, duplicates, refused }) => [saved, duplicates, refused];
