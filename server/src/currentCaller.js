import { AsyncLocalStorage } from 'node:async_hooks';

const callers = new AsyncLocalStorage();

const OPERATOR = { load: 'upkeep' };

/**
 * Runs `work` for a caller. `key` names whose share of the server it uses: a pharmacy's, a person's or a job's.
 * `load` names its time limits in db/bounds.js, and `signal` aborts when nobody waits for the answer any more.
 */
export const workFor = (caller, work) => callers.run(caller, work);

/** The `{key, personId, isJob, load, signal}` of whoever the running code works for. Only calls and jobs have a `key`. */
export const currentCaller = () => callers.getStore() ?? OPERATOR;
