import { Conflict, Refusal } from '@ambervial/domain/errors';
import { id } from '@ambervial/domain/schemas/fields';
import { Op } from 'sequelize';
import { Write } from '../../../db/models/index.js';
import { log } from '../../../log.js';

/** Stores a write unless its id is known, and gives the stored one either way. */
export const claimWrite = async write =>
  (await Write.upsert({ ...write, startedAt: new Date() }, { fields: ['id'] }))[0];

// A network library may send a request twice, and the second's refusal must not hide the first's success.
// The reply matters more than its record, so a failure to store that is only logged.
const finish = (key, status) =>
  Write.update({ status }, { where: { ...key, status: { [Op.ne]: 'done' } } }).catch(error =>
    log.warn({ error }, 'write not recorded'),
  );

/** Runs a route's handler. If a signed-in write names itself in X-Write-Id, it keeps how that ended. */
export const handleAndRecord = async (route, request, call) => {
  const named = request.headers['x-write-id'];
  if (!named || !call.person || request.method === 'GET') {
    return route.handle(call);
  }
  const key = { sessionId: call.person.sessionId, id: id.safeParse(named).data };
  if (!key.id) {
    throw new Refusal('errors.unreadable');
  }
  const createdId = route.creates ? call.body?.id : null;
  if ((await claimWrite({ ...key, createdId, status: 'running' })).status === 'withdrawn') {
    throw new Conflict('errors.writeWithdrawn');
  }

  try {
    const result = await route.handle(call);
    await finish(key, 'done');
    return result;
  } catch (error) {
    await finish(key, error instanceof Refusal && error.status < 500 ? 'refused' : 'failed');
    throw error;
  }
};
