import { randomBytes } from 'node:crypto';
import { KnownSource } from '../../../db/models/index.js';
import { networkOf } from '../quotas/networkOf.js';
import { keyedHash } from './keyedHash.js';

const hashesOf = (config, { email, deviceKey, address }) => ({
  device: keyedHash(config, email, 'device', deviceKey),
  address: keyedHash(config, email, 'address', networkOf(address)),
});

export const addressSource = (config, request) => ({
  group: 'addresses',
  id: hashesOf(config, request).address,
});

/** A caller's address, with a reserve if this email has signed in on their tablet or from that address. */
export const visitorSource = async (config, request) => {
  const sourceHash = Object.values(hashesOf(config, request));
  const rows = await KnownSource.findAll({ where: { sourceHash } });
  const known = rows.find(({ kind }) => kind === 'device') ?? rows[0];

  return {
    ...addressSource(config, request),
    reserve: known && { group: `known by ${known.kind}`, id: known.sourceHash },
  };
};

/** Tells whoever asked for a code from everyone else. */
export const sourceHashOf = (config, request) =>
  hashesOf(config, request)[request.deviceKey ? 'device' : 'address'];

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
