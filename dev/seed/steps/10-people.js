import { Branch, Membership, Profile, Tenant } from '../../../server/src/db/models/index.js';
import { findCaller } from '../../../server/src/features/identity/caller/queries.js';
import { hashSecret } from '../../../server/src/features/identity/signIn/secrets.js';
import { endSession, startSession } from '../../../server/src/features/identity/signIn/sessions.js';
import { LOGINS } from '../logins.js';
import { PLACES } from '../places.js';

// The machine's own zone, so that "today" in the demo is today where it runs.
const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();

const STAFF_NAMES = {
  pharmacist: 'Amara Okafor',
  cashier: 'Tom Lindqvist',
  inventory: 'Priya Nair',
  procurement: 'Diego Álvarez',
  finance: 'Hannah Weiss',
};

const CUSTOMERS = [
  ['Joseph Mwangi', '1958-11-02', 'male'],
  ['Mei-Ling Chen', '1984-06-21', 'female'],
  ['Samuel O’Connor', '1949-02-17', 'male'],
  ['Fatima Haddad', '1992-09-08', 'female'],
];

const openPharmacy = async (settings, addresses) => {
  const tenant = await Tenant.create({
    country: 'US',
    currency: 'USD',
    approvedAt: new Date(),
    ...settings,
  });
  const branches = await Branch.bulkCreate(
    Object.entries(addresses).map(([name, address], index) => ({
      ...PLACES[name],
      tenantId: tenant.id,
      name,
      address,
      timeZone,
      phone: `+1 207 555 01${Object.keys(PLACES).indexOf(name)}0`,
      hours: 'Mon–Sat 08:00–19:00',
      createdAt: Date.now() + index,
    })),
  );
  return { tenant, branches };
};

const addLogin = async (login, details) => {
  const { email, password, pin } = LOGINS[login];
  return Profile.create({
    email,
    timeZone,
    passwordHash: await hashSecret(password),
    pinHash: pin && (await hashSecret(pin)),
    ...details,
  });
};

/** The `{person, staff}` that use cases expect, resolved as a request would resolve them. */
const callerFor = async (profile, membership) => {
  const caller = await findCaller((await startSession(profile.id)).token, membership?.id);
  await endSession(caller.person);
  return caller;
};

const employ = async (profile, role, { tenant }, branch) => {
  const membership = await Membership.create({
    profileId: profile.id,
    staffName: profile.fullName,
    tenantId: tenant.id,
    branchId: branch?.id,
    role,
  });
  return (await callerFor(profile, membership)).staff;
};

export default async () => {
  const harbour = await openPharmacy(
    {
      name: 'Harbour Pharmacy',
      deliveryEnabled: true,
      locationSecurity: true,
      programsEnabled: ['bp', 'kidney', 'workout'],
    },
    {
      'Market Street': '14 Market Street',
      Hillside: '220 Hillside Avenue',
      Riverside: '5 Mill Quay',
    },
  );
  const cedar = await openPharmacy(
    { name: 'Cedar Chemists', programsEnabled: ['bp'] },
    { 'Cedar Square': '3 Cedar Square' },
  );
  const [market] = harbour.branches;

  const staff = {
    admin: await employ(await addLogin('admin', { fullName: 'Grace Holloway' }), 'admin', harbour),
  };
  for (const [role, fullName] of Object.entries(STAFF_NAMES)) {
    staff[role] = await employ(await addLogin(role, { fullName }), role, harbour, market);
  }
  const cedarOwner = await addLogin('otherAdmin', { fullName: 'Karim Nassar' });
  staff.otherAdmin = await employ(cedarOwner, 'admin', cedar);

  const maple = await openPharmacy(
    {
      name: 'Maple Drugs',
      country: 'CA',
      currency: 'CAD',
      pricesIncludeTax: false,
      cashRounding: '0.05',
      approvedAt: null,
    },
    { 'King Street': '61 King Street' },
  );
  maple.admin = await employ(
    await addLogin('canadianAdmin', { fullName: 'Renée LeBlanc' }),
    'admin',
    maple,
  );

  await addLogin('newcomer', { fullName: 'Noah Bennett' });
  const patient = await addLogin('patient', {
    fullName: 'Hélène Moreau',
    dob: '1961-04-12',
    sex: 'female',
    phone: '+1 207 555 0177',
    allergies: 'Penicillin',
    homeBranchId: market.id,
  });

  const customers = [];
  for (const [index, [fullName, dob, sex]] of CUSTOMERS.entries()) {
    const profile = await Profile.create({
      email: `customer${index + 1}@ambervial.test`,
      fullName,
      dob,
      sex,
      timeZone,
      homeBranchId: market.id,
    });
    customers.push((await callerFor(profile)).person);
  }
  return { harbour, cedar, maple, staff, customers, patient: (await callerFor(patient)).person };
};
