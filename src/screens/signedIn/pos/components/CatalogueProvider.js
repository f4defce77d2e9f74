import { useEffect, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { api } from '../../../../api/api';
import { tillCatalogue, useProductNewsQuery } from '../../../../api/tillCatalogue';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { CatalogueContext } from '../useCatalogue';

const EACH_RUN = { selectFromResult: ({ requestId }) => ({ requestId }) };

const Follower = ({ catalogue }) => {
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
  return null;
};

/**
 * Keeps the catalogue on the tablet of anyone who can sell, so that they have prices offline. Unless POS opens sooner,
 * it starts once the first section has its answers, so that a slow link carries those first.
 */
const CatalogueProvider = ({ children }) => {
  const dispatch = useDispatch();
  const { membership, tenant, can } = useWorkspace();
  const [isStarted, setStarted] = useState(false);
  const shared = useMemo(
    () => ({
      catalogue: dispatch(tillCatalogue(membership.id, tenant.id)),
      start: () => setStarted(true),
    }),
    [dispatch, membership.id, tenant.id],
  );

  useEffect(() => {
    Promise.all(dispatch(api.util.getRunningQueriesThunk())).then(shared.start);
  }, [dispatch, shared]);

  return (
    <CatalogueContext value={shared}>
      {children}
      {isStarted && can('write', 'pos') && <Follower catalogue={shared.catalogue} />}
    </CatalogueContext>
  );
};

export default CatalogueProvider;
