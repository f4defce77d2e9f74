import { Consent, Look } from '../../../db/models/index.js';

const OF_A_PROGRAM = { association: 'enrollment', attributes: ['program'], required: true };

export const programConsentsOf = async profileId => {
  const consents = await Consent.findAll({
    where: { profileId },
    include: [OF_A_PROGRAM, { association: 'branch', include: 'tenant' }],
    order: ['sharedAt', 'id'],
  });
  return consents.map(({ enrollmentId, enrollment, subject, sharedAt, branch }) => ({
    enrollmentId,
    subject,
    sharedAt,
    program: enrollment.program,
    pharmacyName: branch.tenant.publicName,
    branchName: branch.name,
  }));
};

export const programLooksOf = async profileId => {
  const looks = await Look.findAll({
    where: { profileId },
    include: [OF_A_PROGRAM, { association: 'membership', include: 'tenant' }],
    order: [['at', 'DESC'], 'subject'],
  });
  return looks.map(({ id, enrollment, subject, place, at, membership }) => ({
    id,
    subject,
    place,
    at,
    program: enrollment.program,
    staffName: membership.staffName,
    pharmacyName: membership.tenant.publicName,
  }));
};

export const readOwnSharing = async ({ id }) => {
  const [consents, looks] = await Promise.all([programConsentsOf(id), programLooksOf(id)]);
  return { consents, looks };
};
