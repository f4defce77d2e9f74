import { useRequestCodeMutation } from '../../api/auth';
import { useDevice } from '../../hooks/useDevice';
import { readDeviceKey } from '../../utils/deviceKey';

/** Gives a function that asks for a code. Past the limit an earlier code still works, and its `notice` says so. */
export const useRequestCode = () => {
  const { storage } = useDevice();
  const [requestCode] = useRequestCodeMutation();

  return async email => {
    const { error } = await requestCode({ email, deviceKey: await readDeviceKey(storage) });
    if (error && error.code !== 'auth.tooManyCodes') {
      throw error;
    }
    return { notice: error?.message };
  };
};
