import { useDevice } from '../../hooks/useDevice';
import { useSession } from '../../hooks/useSession';
import { readDeviceKey, writeDeviceKey } from '../../utils/deviceKey';
import { deviceTimeZone } from '../../utils/deviceTimeZone';

/** Turns a mutation that answers with a session into a form's `onSubmit`. */
export const useBeginSession = mutate => {
  const { begin } = useSession();
  const { name, storage } = useDevice();

  return async values => {
    const { deviceKey, ...session } = await mutate({
      ...values,
      deviceName: name,
      deviceKey: await readDeviceKey(storage),
      timeZone: deviceTimeZone(),
    }).unwrap();
    await writeDeviceKey(storage, deviceKey);
    await begin(session);
  };
};
