import { api } from '../api/api';
import { readOfflineCache } from '../api/offlineCache';
import { workspaceChosen } from './slices/workspaceSlice';

/** Opens a membership's workspace, or the personal one for null, with nothing cached from another role. */
export const openWorkspace =
  membershipId =>
  async (dispatch, getState, { account }) => {
    const restoreCache = await readOfflineCache(account);
    // The stored copy may not yet have a role that has only just changed.
    const me = api.endpoints.me.select()(getState()).data;

    dispatch(api.util.resetApiState());
    dispatch(restoreCache);
    dispatch(api.util.upsertQueryEntries([{ endpointName: 'me', value: me }]));
    dispatch(workspaceChosen(membershipId));
    // The reset may have cut off the news of a further change.
    dispatch(api.util.prefetch('me', undefined, { force: true }));
  };
