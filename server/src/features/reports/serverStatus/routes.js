import { z } from 'zod';
import { sequelize } from '../../../db/connection.js';
import { anyone } from '../../../http/access.js';
import { loadFromFeatures } from '../../loadFromFeatures.js';
import { describeApi } from './describeApi.js';

let description;

export default [
  {
    call: 'GET /health',
    summary: 'Answers 200 while the database does',
    access: anyone,
    reply: z.object({ status: z.literal('ok') }),
    handle: () => sequelize.authenticate().then(() => ({ status: 'ok' })),
  },
  {
    call: 'GET /openapi.json',
    summary: 'Describes every call',
    access: anyone,
    reply: z.record(z.string(), z.unknown()).describe('An OpenAPI 3.1 document'),
    handle: () => (description ??= loadFromFeatures('routes.js').then(describeApi)),
  },
];
