/** The session, `{token, profileId}`, lives in the keystore and nowhere else. */
export const readSession = async keystore => JSON.parse(await keystore.read());

export const writeSession = (keystore, { token, profileId }) =>
  keystore.write(JSON.stringify({ token, profileId }));
