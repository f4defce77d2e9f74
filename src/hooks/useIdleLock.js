import { createContext, useContext } from 'react';

export const NO_IDLE_LOCK = { isLocked: false, noteActivity: () => {} };

export const IdleLockContext = createContext(NO_IDLE_LOCK);

/**
 * `noteActivity()` puts the idle lock off. While it `isLocked`, `lockScreen` covers everything, and
 * controls take no input, since a keyboard or scanner can reach under a cover.
 */
export const useIdleLock = () => useContext(IdleLockContext);
