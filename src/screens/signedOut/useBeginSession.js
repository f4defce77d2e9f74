import { writeOfflineCopy } from '../../api/offlineCache';
import { useDevice } from '../../hooks/useDevice';
import { useSession } from '../../hooks/useSession';
import { readDeviceKey, writeDeviceKey } from '../../utils/deviceKey';
import { deviceTimeZone } from '../../utils/deviceTimeZone';
import { accountFolder } from '../../utils/storageFolder';

/** Turns a mutation that answers with a session into a form's `onSubmit`. */
export const useBeginSession = mutate => {
  const { begin } = useSession();
  const { name, storage } = useDevice();

  return async values => {
    const { deviceKey, account, ...session } = await mutate({
      ...values,
      deviceName: name,
      deviceKey: await readDeviceKey(storage),
      timeZone: deviceTimeZone(),
      withAccount: true,
    }).unwrap();
    await writeDeviceKey(storage, deviceKey);
    // The first section then need not wait for `/me`.
    if (account) {
      await writeOfflineCopy(accountFolder(storage, session.profileId), 'me', account);
    }
    await begin(session);
  };
};
