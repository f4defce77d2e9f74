import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import { ROLES } from '@ambervial/domain/roles';
import { Branch, Membership, Profile, Tenant } from '../../src/db/models/index.js';
import { hashSecret } from '../../src/features/identity/signIn/secrets.js';
import { startSession } from '../../src/features/identity/signIn/sessions.js';
import { createClient } from './client.js';
import { testServer } from './testServer.js';

// Made up for each run, and hashed once since Argon2 is slow on purpose.
const password = randomBytes(12).toString('hex');
// No PIN that starts so is too easy to be set.
const pin = `4071${randomInt(10, 100)}`;
const [passwordHash, pinHash] = await Promise.all([hashSecret(password), hashSecret(pin)]);

/** A signed-in person: an API client that also holds their `profile`, `password` and `pin`. */
export const createPerson = async details => {
  const profile = await Profile.create({
    email: `${randomUUID()}@example.test`,
    fullName: 'Maya Lindgren',
    passwordHash,
    pinHash,
    ...details,
  });
  return createClient({ ...(await startSession(profile.id)), profile, password, pin });
};

export const createBranch = (tenant, details) =>
  Branch.create({
    tenantId: tenant.id,
    name: 'High Street',
    address: '1 High Street',
    timeZone: testServer.branchZone ?? 'UTC',
    lat: 51.5,
    lng: -0.12,
    ...details,
  });

/** Gives a person, or a new one, a role. Without a `branch` it reaches all. The client calls in that role. */
export const createStaff = async ({ tenant, branch }, role, person) => {
  const employee = person ?? (await createPerson({ fullName: `Sam the ${role}` }));
  const { id: profileId, fullName: staffName } = employee.profile;
  const membership = await Membership.create({
    profileId,
    staffName,
    tenantId: tenant.id,
    branchId: branch?.id,
    role,
  });
  return employee.with({ membershipId: membership.id, membership });
};

/** A listed pharmacy with one branch, as `{tenant, branch}` and a client under each role's name. */
export const createPharmacy = async ({ branch: branchDetails, ...settings } = {}) => {
  const tenant = await Tenant.create({
    name: `Pharmacy ${randomUUID().slice(0, 8)}`,
    country: 'US',
    currency: 'USD',
    programsEnabled: ['bp', 'kidney', 'workout'],
    approvedAt: new Date(),
    ...settings,
  });
  const branch = await createBranch(tenant, branchDetails);
  const staff = await Promise.all(
    ROLES.map(async role => [
      role,
      await createStaff({ tenant, branch: role === 'admin' ? undefined : branch }, role),
    ]),
  );
  return { tenant, branch, ...Object.fromEntries(staff) };
};
