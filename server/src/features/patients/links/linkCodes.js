import { randomInt } from 'node:crypto';
import { Conflict, Refusal } from '@ambervial/domain/errors';
import { LINK_CODE_DIGITS } from '@ambervial/domain/schemas/patientLinks';
import { MINUTE_MS } from '@ambervial/domain/time';
import { Op } from 'sequelize';
import { inTransaction } from '../../../db/connection.js';
import { LinkCode } from '../../../db/models/index.js';
import { attemptCounter } from '../../identity/signIn/attempts.js';
import { keyedHash } from '../../identity/signIn/keyedHash.js';
import { describeAccount } from '../records/describeAccount.js';
import { lockPatient } from '../records/findPatient.js';
import { presentPatient } from '../records/readPatient.js';
import { auditPatient } from '../records/recordChange.js';
import { linkPatient } from './linkPatient.js';

const CODE_LIFE_MS = 10 * MINUTE_MS;

const wrongCodes = { minutes: 15, message: 'patients.tooManyLinkCodes' };
const wrongCodesOfPerson = attemptCounter({ ...wrongCodes, name: 'link-code', limit: 10 });
const wrongCodesOfTenant = attemptCounter({ ...wrongCodes, name: 'tenant-link-code', limit: 50 });

const hashOf = (config, code) => keyedHash(config, 'link', code);

const wrongCode = () => new Refusal('patients.wrongLinkCode', {}, { field: 'code' });

/** Makes a code that takes the place of the person's last. */
export const createLinkCode = async ({ person, config }) => {
  const code = String(randomInt(10 ** (LINK_CODE_DIGITS - 1), 10 ** LINK_CODE_DIGITS));
  const expiresAt = new Date(Date.now() + CODE_LIFE_MS);
  await LinkCode.upsert({
    profileId: person.id,
    codeHash: hashOf(config, code),
    expiresAt,
    used: false,
  });
  return { code, expiresAt, minutes: CODE_LIFE_MS / MINUTE_MS };
};

/** Counts the guess before it looks, so that many at once gain nothing. */
const ownerOfCode = async (staff, codeHash) => {
  const takeBacks = [
    await wrongCodesOfPerson.count(staff.profileId),
    await wrongCodesOfTenant.count(staff.tenantId),
  ];
  const code = await LinkCode.findOne({
    where: { codeHash, expiresAt: { [Op.gt]: new Date() } },
    include: { association: 'profile', where: { deletionRequestedAt: null } },
  });
  if (!code) {
    throw wrongCode();
  }
  await Promise.all(takeBacks.map(takeBack => takeBack()));
  return code.profile;
};

const refuseUnlike = async (patient, profile) => {
  const { name, differs } = await describeAccount(profile, patient);
  if (differs) {
    throw new Conflict('patients.accountDiffers', { name });
  }
};

/** Links a record to the account that made the code. A refusal leaves the code unused, and a repeat changes nothing. */
export const redeemLinkCode = async ({ staff, config }, id, { code, onlyIfAlike }) => {
  const codeHash = hashOf(config, code);
  const profile = await ownerOfCode(staff, codeHash);

  return inTransaction(async () => {
    const patient = await lockPatient(staff, id);
    const [wasUnused] = await LinkCode.update({ used: true }, { where: { codeHash, used: false } });
    if (patient.profileId !== profile.id) {
      if (!wasUnused) {
        throw wrongCode();
      }
      if (onlyIfAlike) {
        await refuseUnlike(patient, profile);
      }
      await linkPatient(staff.tenant, profile.id, patient);
      await auditPatient(staff, 'patient.linked', patient);
    }
    return presentPatient(staff, patient);
  });
};
