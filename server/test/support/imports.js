import { fileForm } from './client.js';
import { levelOf } from './stock.js';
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
    return ['planned', 'done', 'failed', 'undone'].includes(run.status) && run;
  }, timeoutMs);

/** Imports a file, and gives the import once it has ended. */
export const importFile = async (client, content, { timeoutMs, ...options } = {}) =>
  endOfImport(
    client,
    (await client.post('/product-imports', importForm(content, options))).id,
    timeoutMs,
  );

/** Undoes an import, and gives it once that has ended. */
export const undoImport = async (client, { id }, timeoutMs) => {
  await client.post(`/product-imports/${id}/undo`);
  return endOfImport(client, id, timeoutMs);
};

export const STOCK_HEADER = 'sku,name,price,rx,qty,lot,expiry,cost';

export const csv = (...lines) => lines.join('\n');

/** Gives a function that picks these counts of an import, without those that are zero. */
const counting = counts => run =>
  Object.fromEntries(counts.filter(count => run[count]).map(count => [count, run[count]]));

export const countsOf = counting([
  'created',
  'updated',
  'unchanged',
  'refused',
  'lotsAdded',
  'lotsKept',
]);

export const undoCountsOf = counting(['withdrawn', 'restored', 'lotsTakenOut', 'kept']);

/** The catalogue, with these fields of each product on a line. */
export const listed = async (client, ...fields) =>
  (await client.get('/products')).items.map(product =>
    fields.map(field => product[field]).join('|'),
  );

export const reorderLevelsOf = async client =>
  Promise.all(
    (await listed(client, 'id')).map(async id => (await levelOf(client, { id })).reorderLevel),
  );

export const shelfOf = async client =>
  (await client.get('/stock-batches?inStock=true')).items
    .map(batch => `${batch.qty} at ${Number(batch.costPrice)}`)
    .sort();

export const refusalsOf = async (client, { id }) =>
  (await client.get(`/product-imports/${id}/refusals`)).items.map(
    row => `${row.line} ${row.message}`,
  );

export const rowsOf = async (client, { id }, kind) =>
  (await client.get(`/product-imports/${id}/rows?kind=${kind}`)).items;

/** What an Undo left, each as "Zinc: why". */
export const keptOf = async (client, run) =>
  (await rowsOf(client, run, 'kept')).flatMap(row =>
    row.kept.map(({ message }) => `${row.name}: ${message}`),
  );

export const notesOf = async (client, run) =>
  (await rowsOf(client, run, 'noted')).flatMap(row => row.notes.map(note => note.message));
