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
    return ['planned', 'done', 'failed'].includes(run.status) && run;
  }, timeoutMs);

/** Imports a file, and gives the import once it has ended. */
export const importFile = async (client, content, { timeoutMs, ...options } = {}) =>
  endOfImport(
    client,
    (await client.post('/product-imports', importForm(content, options))).id,
    timeoutMs,
  );

export const STOCK_HEADER = 'sku,name,price,rx,qty,lot,expiry,cost';

export const csv = (...lines) => lines.join('\n');

/** An import's counts, without those that are zero. */
export const countsOf = run =>
  Object.fromEntries(
    ['created', 'updated', 'unchanged', 'refused', 'lotsAdded', 'lotsKept']
      .filter(count => run[count])
      .map(count => [count, run[count]]),
  );

/** The catalogue, with these fields of each product on a line. */
export const listed = async (client, ...fields) =>
  (await client.get('/products')).items.map(product =>
    fields.map(field => product[field]).join('|'),
  );

export const refusalsOf = async (client, { id }) =>
  (await client.get(`/product-imports/${id}/refusals`)).items.map(
    row => `${row.line} ${row.message}`,
  );

export const rowsOf = async (client, { id }, kind) =>
  (await client.get(`/product-imports/${id}/rows?kind=${kind}`)).items;

export const notesOf = async (client, run) =>
  (await rowsOf(client, run, 'noted')).flatMap(row => row.notes.map(note => note.message));
