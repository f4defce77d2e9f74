import { fileForm } from './client.js';
import { eventually } from './waiting.js';

/** The body of an import. `columns` and `defaults` are given as objects. */
export const importForm = (content, { name = 'products.csv', ...fields } = {}) =>
  fileForm(
    'file',
    name,
    content,
    Object.fromEntries(
      Object.entries(fields).map(([field, value]) => [
        field,
        typeof value === 'string' ? value : JSON.stringify(value),
      ]),
    ),
  );

export const endOfImport = (client, id, timeoutMs) =>
  eventually(async () => {
    const run = await client.get(`/product-imports/${id}`);
    return ['done', 'failed'].includes(run.status) && run;
  }, timeoutMs);

/** Imports a file, and gives the import once it has ended. */
export const importFile = async (client, content, { timeoutMs, ...options } = {}) =>
  endOfImport(
    client,
    (await client.post('/product-imports', importForm(content, options))).id,
    timeoutMs,
  );
