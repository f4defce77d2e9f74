import { fileURLToPath } from 'node:url';
import { buildReference } from '@ambervial/domain/safety/reference';
import { DrugReference } from '../../../db/models/index.js';
import { readTables } from './readTables.js';

export const SHIPPED_FOLDER = fileURLToPath(
  new URL('../../../../data/drug-reference', import.meta.url),
);
const SHIPPED_TITLE = 'Ambervial 2027';

let shipped;
let loaded;

const readShipped = async () =>
  buildReference({ ...(await readTables(SHIPPED_FOLDER)), title: SHIPPED_TITLE });

/** The reference whose id the database has just given, or the shipped one for none. It is read at its first use. */
export const referenceWithId = async id => {
  if (id && id !== loaded?.id) {
    const row = await DrugReference.findOne({ raw: true });
    loaded = row && { id: row.id, reference: buildReference(row.content) };
  }
  return id && loaded ? loaded.reference : (shipped ??= readShipped());
};

/** Asking for the id at every use is what makes all servers follow a load at once. */
export const currentReference = async () =>
  referenceWithId((await DrugReference.findOne({ attributes: ['id'], raw: true }))?.id);
