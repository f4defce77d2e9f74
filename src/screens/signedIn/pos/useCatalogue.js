import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useDispatch } from 'react-redux';
import { tillCatalogue, useProductNewsQuery } from '../../../api/tillCatalogue';
import { useOnline } from '../../../hooks/useOnline';
import { useWorkspace } from '../../../hooks/useWorkspace';

const EACH_RUN = { selectFromResult: ({ requestId }) => ({ requestId }) };

/** The pharmacy's `tillCatalogue`, which follows the server's for as long as the caller is mounted. */
export const useCatalogue = () => {
  const dispatch = useDispatch();
  const { membership, tenant } = useWorkspace();
  const catalogue = useMemo(
    () => dispatch(tillCatalogue(membership.id, tenant.id)),
    [dispatch, membership.id, tenant.id],
  );
  const { requestId } = useProductNewsQuery(undefined, EACH_RUN);

  useEffect(() => {
    catalogue.open();
    return catalogue.close;
  }, [catalogue]);
  useEffect(() => {
    if (requestId) {
      catalogue.catchUp();
    }
  }, [catalogue, requestId]);
  return catalogue;
};

/** Whether the till has only its own copy to go by, for want of a connection or of an answer. */
export const useIsCutOff = ({ subscribe, getState }) => {
  const isOnline = useOnline();
  return useSyncExternalStore(subscribe, () => getState().isUnreachable) || !isOnline;
};
