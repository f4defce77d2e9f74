import { setMaxListeners } from 'node:events';
import { Unavailable } from '@ambervial/domain/errors';
import { networkOf } from '../features/identity/quotas/networkOf.js';

const whenCallerLeaves = response => {
  const left = new AbortController();
  // Each of a call's statements listens while it waits for its turn.
  setMaxListeners(0, left.signal);
  const onClose = () => response.writableFinished || left.abort(new Unavailable());
  if (response.closed) {
    onClose();
  } else {
    response.once('close', onClose);
  }
  return left.signal;
};

/** Until a token has been looked up, it stands for its person. */
export const unknownCallerOf = request => ({
  key: request.headers.authorization ?? networkOf(request.ip),
  load: 'call',
});

/** Whom an admitted call works for, as `workFor` takes it. A write runs to its end even if they leave. */
export const callerOf = (route, { person, staff, input, ip, method }, response) => ({
  key: staff?.tenantId ?? person?.id ?? networkOf(ip),
  personId: person?.id,
  load: route.load ?? (input.query?.format === 'csv' ? 'report' : 'call'),
  signal: method === 'GET' ? whenCallerLeaves(response) : undefined,
});
