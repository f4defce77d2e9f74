import { createContext } from 'react';

export const SubmitContext = createContext();
