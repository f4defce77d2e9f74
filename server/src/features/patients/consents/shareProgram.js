import { Conflict, Refusal } from '@ambervial/domain/errors';
import { SHARING_FLAGS } from '@ambervial/domain/programs/sharing';
import { Op } from 'sequelize';
import { Branch, Consent, Profile, Tenant } from '../../../db/models/index.js';
import { linkPatient } from '../links/linkPatient.js';
import { endConsents, giveConsent } from './consents.js';

/** A pharmacy that is closing either sees the new consent and ends it, or has closed before it is checked. */
const lockOfferingPharmacy = async (branchId, program) => {
  const branch = await Branch.scope('listed').findByPk(branchId);
  const tenant = branch && (await Tenant.findByPk(branch.tenantId, { lock: 'SHARE' }));
  if (!tenant?.programsEnabled.includes(program)) {
    throw new Refusal(branchId ? 'health.refused.notOffered' : 'consents.noPharmacy');
  }
  return tenant;
};

const startSharing = async (enrollment, branchId, subjects) => {
  const { id: enrollmentId, profileId, program } = enrollment;
  const patient = await linkPatient(await lockOfferingPharmacy(branchId, program), profileId);

  const where = { id: profileId, homeBranchId: branchId, deletionRequestedAt: null };
  if (!(await Profile.findOne({ attributes: ['id'], where, lock: 'NO KEY UPDATE' }))) {
    throw new Conflict('consents.pharmacyChanged');
  }
  if ((await enrollment.reload({ lock: 'NO KEY UPDATE' })).status === 'left') {
    throw new Conflict('consents.programLeft');
  }
  for (const subject of subjects) {
    if (!(await Consent.findOne({ where: { enrollmentId, subject } }))) {
      await giveConsent({ profileId, branchId, subject, enrollmentId, patientId: patient.id });
    }
  }
};

/** Starts or stops what `choices` names. Its `homeBranchId` is the pharmacy that the person was shown. */
export const shareProgram = async ({ person, enrollment, choices }) => {
  const subjectsSetTo = value =>
    Object.keys(SHARING_FLAGS).filter(subject => choices[SHARING_FLAGS[subject]] === value);
  const [started, stopped] = [subjectsSetTo(true), subjectsSetTo(false)];

  if (started.length > 0) {
    await startSharing(enrollment, choices.homeBranchId ?? person.homeBranchId, started);
  }
  if (stopped.length > 0) {
    await endConsents({ enrollmentId: enrollment.id, subject: stopped });
  }
};

/** What was shared with an order stays until that closes, whichever pharmacy it was sent to. */
export const endSharingElsewhere = ({ person, branchId }) =>
  endConsents({ profileId: person.id, orderId: null, branchId: { [Op.ne]: branchId } });

export const endSharingOfRecord = ({ patient }) => endConsents({ patientId: patient.id });
