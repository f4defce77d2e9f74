import { randomBytes } from 'node:crypto';
import { DAY_MS } from '@ambervial/domain/time';
import { Session } from '../../../db/models/index.js';
import { hashToken } from '../caller/hashToken.js';

const SESSION_DAYS = 90;

export const startSession = async (profileId, deviceName) => {
  const token = randomBytes(32).toString('base64url');
  await Session.create({
    profileId,
    deviceName,
    tokenHash: hashToken(token),
    expiresAt: Date.now() + SESSION_DAYS * DAY_MS,
  });
  return { token, profileId };
};

export const endSession = async person => {
  await Session.destroy({ where: { id: person.sessionId } });
};

export const endAllSessions = profileId => Session.destroy({ where: { profileId } });
