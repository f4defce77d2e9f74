import { api } from '../api/api';
import { readOfflineCache } from '../api/offlineCache';
import { workspaceChosen } from './slices/workspaceSlice';

/** Opens a membership's workspace, or the personal one for null, with nothing cached from another role. */
export const openWorkspace =
  membershipId =>
  async (dispatch, getState, { account }) => {
    const restoreCache = await readOfflineCache(account);

    dispatch(api.util.resetApiState());
    dispatch(restoreCache);
    dispatch(workspaceChosen(membershipId));
  };
