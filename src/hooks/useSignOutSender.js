import { useEffect } from 'react';
import { sendSignOuts } from '../api/sendSignOuts';
import { useDevice } from './useDevice';
import { useSession } from './useSession';

const RETRY_MS = 30000;

/** Tells the server of sign-outs, at once and then until it has heard them all, whoever is signed in meanwhile. */
export const useSignOutSender = () => {
  const device = useDevice();
  const { config, session, colleagues } = useSession();

  useEffect(() => {
    const send = async () => {
      const left = await sendSignOuts({ device, config });
      if (left.length === 0) {
        stop();
      }
    };
    const timer = setInterval(send, RETRY_MS);
    const unsubscribe = device.network.subscribe(send);
    const stop = () => {
      clearInterval(timer);
      unsubscribe();
    };

    send();
    return stop;
  }, [device, config, session, colleagues]);
};
