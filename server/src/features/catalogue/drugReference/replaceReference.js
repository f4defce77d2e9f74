import { inTransaction } from '../../../db/connection.js';
import { DrugReference } from '../../../db/models/index.js';
import { readCheckedTables, yearOf } from './readTables.js';

const newestSourceIn = ({ interactions }) =>
  [...new Set(interactions.flatMap(pair => pair.sources))].sort(
    (one, other) => yearOf(other) - yearOf(one),
  )[0];

export const restoreShippedReference = () => DrugReference.destroy({ where: {} });

/** Puts a folder's tables in use for every pharmacy, or changes nothing. */
export const loadReference = async (folder, title) => {
  if (title && !yearOf(title)) {
    throw new Error('The title needs a year, as in "National formulary 2028".');
  }
  const tables = await readCheckedTables(folder);
  await inTransaction(async () => {
    await restoreShippedReference();
    await DrugReference.create(
      { content: { ...tables, title: title || newestSourceIn(tables) } },
      { returning: false },
    );
  });
};
