import { branchChoice } from '@ambervial/domain/schemas/fields';
import { levelQuerySchema, reorderLevelSchema } from '@ambervial/domain/schemas/stock';
import { canRead, canWrite } from '../../../http/access.js';
import { pageWithFirst, queryWithFirst, withFirst } from '../../../http/withFirst.js';
import { changeReorderLevel } from './changeReorderLevel.js';
import { openLevel } from './openLevel.js';
import { countLevels, findLevel, listLevels } from './readLevels.js';
import { levelCounts, openedLevel, stockLevel, stockLevelDetails } from './replies.js';

export default [
  {
    call: 'GET /stock-levels',
    summary: 'Products with their stock at a branch: all, low, out or expiring',
    access: canRead('inventory'),
    query: queryWithFirst(levelQuerySchema),
    reply: pageWithFirst(stockLevel, openedLevel),
    handle: async ({ staff, query }) =>
      withFirst(await listLevels(staff, query), query, ({ id }) => openLevel(staff, id, query)),
  },
  {
    call: 'GET /stock-levels/counts',
    summary: 'How many products are low, and how many expiring',
    access: canRead('inventory'),
    query: branchChoice,
    reply: levelCounts,
    handle: ({ staff, query }) => countLevels(staff, query),
  },
  {
    call: 'GET /stock-levels/:productId',
    summary: 'One product’s stock at a branch, with its days of cover',
    access: canRead('inventory'),
    query: branchChoice,
    reply: stockLevelDetails,
    handle: ({ staff, params, query }) => findLevel(staff, params.productId, query),
  },
  {
    call: 'PATCH /stock-levels/:productId',
    summary: 'Sets a product’s reorder level at a branch',
    access: canWrite('inventory'),
    body: reorderLevelSchema,
    reply: stockLevelDetails,
    handle: ({ staff, params, body }) => changeReorderLevel(staff, params.productId, body),
  },
];
