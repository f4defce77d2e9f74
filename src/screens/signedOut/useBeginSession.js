import { useDevice } from '../../hooks/useDevice';
import { useSession } from '../../hooks/useSession';
import { deviceTimeZone } from '../../utils/deviceTimeZone';

/** Turns a mutation that answers with a session into a form's `onSubmit`. */
export const useBeginSession = mutate => {
  const { begin } = useSession();
  const { name } = useDevice();

  return async values =>
    begin(await mutate({ ...values, deviceName: name, timeZone: deviceTimeZone() }).unwrap());
};
