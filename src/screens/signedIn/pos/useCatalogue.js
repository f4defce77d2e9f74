import { createContext, useContext, useEffect, useSyncExternalStore } from 'react';
import { useOnline } from '../../../hooks/useOnline';

export const CatalogueContext = createContext();

/** The pharmacy's `tillCatalogue`, which from now on follows the server's. */
export const useCatalogue = () => {
  const { catalogue, start } = useContext(CatalogueContext);
  useEffect(start, [start]);
  return catalogue;
};

/** Whether the till has only its own copy to go by, for want of a connection or of an answer. */
export const useIsCutOff = ({ subscribe, getState }) => {
  const isOnline = useOnline();
  return useSyncExternalStore(subscribe, () => getState().isUnreachable) || !isOnline;
};
