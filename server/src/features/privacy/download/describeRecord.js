import { loadFromFeatures } from '../../loadFromFeatures.js';

/** A patient's record for `jsonReply`, with a list for each kind of row that a feature's patientData.js reads. */
export const describeRecord = async (patient, { isForAdmin }) => {
  const { tenantId, profileId, phoneDigits, words, version, ...record } = patient.get();
  record.pharmacy = (await patient.getTenant()).publicName;
  for (const { name, read, hiddenFromAdmins } of await loadFromFeatures('patientData.js')) {
    if (!(isForAdmin && hiddenFromAdmins)) {
      record[name] = () => read(patient.id);
    }
  }
  return record;
};
