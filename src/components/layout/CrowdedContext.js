import { createContext } from 'react';

/** True inside a title bar whose buttons do not fit beside its words. */
export default createContext(false);
