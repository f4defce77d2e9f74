import { Mutex } from 'async-mutex';

// Tokens live in the keystore and nowhere else. Its one secret holds the session, `{token, profileId}`, and the
// `signedOutTokens` of sessions that have ended here but not yet on the server.

const mutex = new Mutex();

const readStored = async keystore => ({
  signedOutTokens: [],
  ...JSON.parse(await keystore.read()),
});

const changeStored = (keystore, change) =>
  mutex.runExclusive(async () => {
    const stored = change(await readStored(keystore));
    await (stored.token || stored.signedOutTokens.length > 0
      ? keystore.write(JSON.stringify(stored))
      : keystore.clear());
  });

export const readSession = async keystore => {
  const { token, profileId } = await readStored(keystore);
  return token ? { token, profileId } : null;
};

export const writeSession = (keystore, { token, profileId }) =>
  changeStored(keystore, stored => ({ ...stored, token, profileId }));

export const clearSession = keystore =>
  changeStored(keystore, ({ signedOutTokens }) => ({ signedOutTokens }));

export const markSignedOut = (keystore, { token }) =>
  changeStored(keystore, ({ signedOutTokens }) => ({
    signedOutTokens: [...signedOutTokens, token],
  }));

export const readSignedOutTokens = async keystore => (await readStored(keystore)).signedOutTokens;

export const forgetSignedOutToken = (keystore, token) =>
  changeStored(keystore, stored => ({
    ...stored,
    signedOutTokens: stored.signedOutTokens.filter(other => other !== token),
  }));
