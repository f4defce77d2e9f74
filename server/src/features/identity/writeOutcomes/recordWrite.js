import { Conflict, Refusal } from '@ambervial/domain/errors';
import { id } from '@ambervial/domain/schemas/fields';
import { Op } from 'sequelize';
import { Write } from '../../../db/models/index.js';
import { log } from '../../../log.js';

/** How often a running write says that it is still alive. */
export const HEARTBEAT_MS = 10000;

/** Stores a write unless its id is known, and gives the stored one either way. */
export const claimWrite = async write =>
  (await Write.upsert({ ...write, startedAt: new Date() }, { fields: ['id'] }))[0];

// A network library may send a request twice, and the second's refusal must not hide the first's success.
// The reply matters more than its record, so a failure to store that is only logged.
const note = (key, news) =>
  Write.update(news, { where: { ...key, status: { [Op.ne]: 'done' } } }).catch(error =>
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

  const heartbeat = setInterval(() => note(key, { aliveAt: new Date() }), HEARTBEAT_MS);
  try {
    const result = await route.handle(call);
    await note(key, { status: 'done' });
    return result;
  } catch (error) {
    const isRefused = error instanceof Refusal && error.status < 500;
    await note(key, { status: isRefused ? 'refused' : 'failed' });
    throw error;
  } finally {
    clearInterval(heartbeat);
  }
};
