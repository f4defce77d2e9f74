import { Mutex } from 'async-mutex';

// Tokens live in the keystore and nowhere else. Its one secret holds the open session, `{token, profileId}`, those of
// the `colleagues` who wait on the lock, and the `signedOutTokens` of sessions that have ended here but not yet on
// the server.

const mutex = new Mutex();

const readStored = async keystore => ({
  colleagues: [],
  signedOutTokens: [],
  ...JSON.parse(await keystore.read()),
});

const changeStored = (keystore, change) =>
  mutex.runExclusive(async () => {
    const stored = change(await readStored(keystore));
    await (stored.token || stored.colleagues.length > 0 || stored.signedOutTokens.length > 0
      ? keystore.write(JSON.stringify(stored))
      : keystore.clear());
  });

const without = ({ colleagues, signedOutTokens, ...open }, { token }) => ({
  ...(open.token !== token && open),
  colleagues: colleagues.filter(colleague => colleague.token !== token),
  signedOutTokens,
});

export const readSession = async keystore => {
  const { token, profileId } = await readStored(keystore);
  return token ? { token, profileId } : null;
};

export const readColleagues = async keystore => (await readStored(keystore)).colleagues;

/**
 * Makes `next`, or nobody, the open session, and puts whoever is `leaving` among the colleagues.
 * Someone who waited and has signed in afresh loses their earlier session.
 */
export const writeSession = (keystore, next, leaving) =>
  changeStored(keystore, ({ colleagues, signedOutTokens }) => {
    const { token, profileId } = next ?? {};
    const waited = colleagues.find(colleague => colleague.profileId === profileId);
    return {
      token,
      profileId,
      colleagues: colleagues.filter(colleague => colleague !== waited).concat(leaving ?? []),
      signedOutTokens: signedOutTokens.concat(waited && waited.token !== token ? waited.token : []),
    };
  });

export const updateColleague = (keystore, { token }, changes) =>
  changeStored(keystore, stored => ({
    ...stored,
    colleagues: stored.colleagues.map(colleague =>
      colleague.token === token ? { ...colleague, ...changes } : colleague,
    ),
  }));

export const clearSession = (keystore, session) =>
  changeStored(keystore, stored => without(stored, session));

export const markSignedOut = (keystore, session) =>
  changeStored(keystore, stored => ({
    ...without(stored, session),
    signedOutTokens: [...stored.signedOutTokens, session.token],
  }));

export const readSignedOutTokens = async keystore => (await readStored(keystore)).signedOutTokens;

export const forgetSignedOutToken = (keystore, token) =>
  changeStored(keystore, stored => ({
    ...stored,
    signedOutTokens: stored.signedOutTokens.filter(other => other !== token),
  }));
