import { randomBytes } from 'node:crypto';
import { DAY_MS } from '@ambervial/domain/time';
import { Op } from 'sequelize';
import { KnownSource } from '../../db/models/KnownSource.js';
import { keyedHash } from './keyedHash.js';

const KNOWN_FOR_DAYS = 365;

const hashesOf = (config, { email, deviceKey, address }) => ({
  device: keyedHash(config, email, 'device', deviceKey),
  address: keyedHash(config, email, 'address', address),
});

/** Where a call without a session comes from: a tablet that has signed in with this email, or else its address. */
export const visitorSource = async (config, request) => {
  const { device, address } = hashesOf(config, request);
  const known = await KnownSource.findAll({ where: { sourceHash: [device, address] } });

  if (known.some(({ kind }) => kind === 'device')) {
    return { group: 'known devices', id: device };
  }
  return { group: known.length > 0 ? 'known addresses' : 'other addresses', id: address };
};

export const sessionSource = person => ({ group: 'sessions', id: person.sessionId });

export const colleagueSource = staff => ({
  group: `staff of ${staff.tenantId}`,
  id: staff.profileId,
});

/** Notes where someone has signed in. Gives the key that their tablet is known by, which alone opens nothing. */
export const rememberSource = async (config, profileId, request) => {
  const deviceKey = request.deviceKey ?? randomBytes(32).toString('base64url');
  const signedInAt = new Date();
  const sources = Object.entries(hashesOf(config, { ...request, deviceKey }));

  await KnownSource.bulkCreate(
    sources.map(([kind, sourceHash]) => ({ sourceHash, profileId, kind, signedInAt })),
    { updateOnDuplicate: ['signedInAt'] },
  );
  return deviceKey;
};

export const forgetSourcesOf = profileId => KnownSource.destroy({ where: { profileId } });

export const forgetOldSources = () =>
  KnownSource.destroy({ where: { signedInAt: { [Op.lt]: Date.now() - KNOWN_FOR_DAYS * DAY_MS } } });
