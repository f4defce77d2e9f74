import { useContext } from 'react';
import { SessionContext } from '../redux/SessionContext';

export const useSession = () => useContext(SessionContext);
