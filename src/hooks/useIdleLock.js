import { createContext, useContext } from 'react';

export const NO_IDLE_LOCK = { lockScreen: null, noteActivity: () => {} };

export const IdleLockContext = createContext(NO_IDLE_LOCK);

/** `noteActivity()` puts the idle lock off. While it is locked, `lockScreen` is all that may be shown. */
export const useIdleLock = () => useContext(IdleLockContext);
