import { everyPage } from './everyPage.js';
import { findPage } from './findPage.js';

/** Walks all that `findPage` finds, as plain objects, with one page in memory and no connection held. */
export async function* everyRow(model, options) {
  for await (const rows of everyPage(page => findPage(model, options, page))) {
    for (const row of rows) {
      const { pageKeys, ...fields } = options.raw ? row : row.toJSON();
      yield fields;
    }
  }
}
