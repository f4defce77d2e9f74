import { createContext } from 'react';

/** True inside a bar whose buttons do not fit beside its words or filters. */
export default createContext(false);
