import { useDeferredValue } from 'react';

/** Mounts its children just after what appears with them, so that a sale's first line waits for none of its payment. */
const NextFrame = ({ children }) => useDeferredValue(true, false) && children;

export default NextFrame;
