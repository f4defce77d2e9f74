import { createFormat } from '@ambervial/domain/format';
import { Branch } from '../../../db/models/index.js';
import { translatorFor } from '../../../translate.js';
import { openPatient } from '../../patients/records/openPatient.js';

/** Whom a label is for and from, and its words: in the patient's language, or else the reader's. */
export const labelContext = async ({ staff, ...reader }, { patientId, branchId }) => {
  const [patient, branch] = await Promise.all([
    openPatient(staff, patientId),
    Branch.findByPk(branchId),
  ]);
  const language = patient.language ?? reader.language;
  return {
    patient,
    branch,
    pharmacyName: staff.tenant.name,
    language,
    t: translatorFor(language),
    format: createFormat({ language, timeZone: branch.timeZone }),
  };
};
