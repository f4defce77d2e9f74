import { createContext } from 'react';

/** True where buttons share the whole width of their row. */
export default createContext(false);
