import { Refusal } from '@ambervial/domain/errors';
import { isTimeZone } from '@ambervial/domain/time';
import { inTransaction } from '../../../db/connection.js';
import { Profile } from '../../../db/models/index.js';
import { redeemCode } from './redeemCode.js';
import { hashSecret, isPasswordOf } from './secrets.js';
import { endAllSessions, startSession } from './sessions.js';
import { forgetSourcesOf, rememberSource, visitorSource } from './sources.js';

const unlessBeingDeleted = profile => {
  if (profile.deletionRequestedAt) {
    throw new Refusal('auth.beingDeleted');
  }
  return profile;
};

const profileByPassword = async (config, request) => {
  const { email, password } = request;
  const source = await visitorSource(config, request);
  const profile = await Profile.scope('withSecrets').findOne({ where: { email } });
  if (!(await isPasswordOf(profile ?? { email }, password, source, { context: 'signIn' }))) {
    throw new Refusal('auth.wrongPassword');
  }
  return unlessBeingDeleted(profile);
};

const profileByCode = async (config, request) => {
  const { email, language, timeZone } = request;
  await redeemCode(config, request);
  const profile = await Profile.findOne({ where: { email } });
  return profile
    ? unlessBeingDeleted(profile)
    : Profile.create({ email, language, timeZone: isTimeZone(timeZone) ? timeZone : 'UTC' });
};

const letIn = async (config, profile, request) => {
  const deviceKey = await rememberSource(config, profile.id, request);
  return { ...(await startSession(profile.id, request.deviceName)), deviceKey };
};

export const signIn = async (config, request) => {
  const profile = await (request.code
    ? profileByCode(config, request)
    : profileByPassword(config, request));
  return letIn(config, profile, request);
};

export const resetPassword = async (config, request) => {
  const profile = await profileByCode(config, request);
  const passwordHash = await hashSecret(request.password);

  return inTransaction(async () => {
    await profile.update({ passwordHash });
    await endAllSessions(profile.id);
    // Whoever had the old password is a stranger again.
    await forgetSourcesOf(profile.id);
    return letIn(config, profile, request);
  });
};
