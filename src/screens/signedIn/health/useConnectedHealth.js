import { useDispatch, useSelector } from 'react-redux';
import { useUpdateProfileMutation } from '../../../api/me';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { connectHealthStore, syncHealthStore } from '../../../redux/healthSyncActions';
import { storeDisconnected } from '../../../redux/slices/healthSyncSlice';

/** Sync needs both the account's setting and the person's consent on this tablet. */
export const useConnectedHealth = () => {
  const dispatch = useDispatch();
  const { healthConnectOn, timeZone } = useWorkspace().profile;
  const { since, lastSync } = useSelector(state => state.healthSync);
  const [updateProfile] = useUpdateProfileMutation();

  return {
    isConnected: healthConnectOn && Boolean(since),
    lastSync,
    sync: onProgress => dispatch(syncHealthStore(timeZone, onProgress)),
    connect: async () => {
      await dispatch(connectHealthStore(timeZone));
      await updateProfile({ healthConnectOn: true }).unwrap();
    },
    disconnect: () => {
      dispatch(storeDisconnected());
      return updateProfile({ healthConnectOn: false });
    },
  };
};
