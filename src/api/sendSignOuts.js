import { forgetSignedOutToken, readSignedOutTokens } from '../utils/storedSession';
import { callServer } from './client';

/** Ends on the server each session that was signed out of here. Gives the tokens of those that it could not end. */
export const sendSignOuts = async ({ device, config }) => {
  for (const token of await readSignedOutTokens(device.keystore)) {
    const { error } = await callServer(
      { device, config, session: { token }, onSignedOut: () => {} },
      { url: '/auth/sign-out', method: 'POST' },
    );
    if (!error || error.status === 401) {
      await forgetSignedOutToken(device.keystore, token);
    }
  }
  return readSignedOutTokens(device.keystore);
};
