import { Unavailable } from '@ambervial/domain/errors';
import { z } from 'zod';
import { sequelize } from '../../../db/connection.js';
import { anyone } from '../../../http/access.js';
import { loadFromFeatures } from '../../loadFromFeatures.js';
import { describeApi } from './describeApi.js';

const PROBE_MS = 3000;

let description;

// A frozen database takes much longer to fail than a load balancer waits.
const probeDatabase = () =>
  new Promise((resolve, reject) => {
    const deadline = setTimeout(() => reject(new Unavailable()), PROBE_MS);
    sequelize
      .authenticate()
      .then(resolve, reject)
      .finally(() => clearTimeout(deadline));
  });

export default [
  {
    call: 'GET /health',
    summary: 'Answers 200 while the database does',
    access: anyone,
    reply: z.object({ status: z.literal('ok') }),
    handle: () => probeDatabase().then(() => ({ status: 'ok' })),
  },
  {
    call: 'GET /openapi.json',
    summary: 'Describes every call',
    access: anyone,
    reply: z.record(z.string(), z.unknown()).describe('An OpenAPI 3.1 document'),
    handle: () => (description ??= loadFromFeatures('routes.js').then(describeApi)),
  },
];
