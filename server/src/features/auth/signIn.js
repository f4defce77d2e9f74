import { Refusal } from '@ambervial/domain/errors';
import { isTimeZone } from '@ambervial/domain/time';
import { inTransaction } from '../../db/connection.js';
import { Profile } from '../../db/models/Profile.js';
import { redeemCode } from './codes.js';
import { forgetWrongPasswords, hashSecret, isPasswordOf } from './secrets.js';
import { endAllSessions, startSession } from './sessions.js';

const unlessBeingDeleted = profile => {
  if (profile.deletionRequestedAt) {
    throw new Refusal('auth.beingDeleted');
  }
  return profile;
};

const profileByPassword = async ({ email, password }) => {
  const profile = await Profile.findOne({ where: { email } });
  if (!(await isPasswordOf(profile ?? { email }, password))) {
    throw new Refusal('auth.wrongPassword');
  }
  return unlessBeingDeleted(profile);
};

const profileByCode = async (config, { email, code, language, timeZone }) => {
  await redeemCode(config, { email, code });
  const profile = await Profile.findOne({ where: { email } });
  return profile
    ? unlessBeingDeleted(profile)
    : Profile.create({ email, language, timeZone: isTimeZone(timeZone) ? timeZone : 'UTC' });
};

export const signIn = async (config, request) => {
  const profile = await (request.code
    ? profileByCode(config, request)
    : profileByPassword(request));
  return startSession(profile.id, request.deviceName);
};

export const resetPassword = async (config, request) => {
  const profile = await profileByCode(config, request);
  const passwordHash = await hashSecret(request.password);
  await forgetWrongPasswords(profile.email);

  return inTransaction(async () => {
    await profile.update({ passwordHash });
    await endAllSessions(profile.id);
    return startSession(profile.id, request.deviceName);
  });
};
