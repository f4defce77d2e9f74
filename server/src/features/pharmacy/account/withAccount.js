import { findCaller } from '../../identity/caller/queries.js';
import { readMe } from './readMe.js';

/** Adds the `account` to the session that `start` gives, if the request asks `withAccount`. That saves a round trip. */
export const withAccount = start => async (config, request) => {
  const session = await start(config, request);
  const caller = request.withAccount && (await findCaller(session.token));
  return caller ? { ...session, account: await readMe(caller.person) } : session;
};
