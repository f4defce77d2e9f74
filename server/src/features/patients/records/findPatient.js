import { NotFound } from '@ambervial/domain/errors';
import { MergedPatient, Patient } from '../../../db/models/index.js';

const successorOf = async id => {
  const merged = await MergedPatient.findByPk(id);
  if (!merged) {
    throw new NotFound('patients.notFound');
  }
  return merged.patientId;
};

/** The record of `{tenantId}` that an id leads to. After a merge that is another, so go on with the result's own id. */
export const findPatient = async (owner, id, options) =>
  (await Patient.ofTenant(owner).findByPk(id, options)) ??
  findPatient(owner, await successorOf(id), options);

/** `findPatient`, and nobody else changes or merges the record until the commit. */
export const lockPatient = (owner, id) => findPatient(owner, id, { lock: 'NO KEY UPDATE' });

/** Locks by id, so that two calls for one pair take turns whichever record each names first. */
export const lockPatients = async (owner, ids) => {
  const findAll = () => Promise.all(ids.map(id => findPatient(owner, id)));
  for (const id of (await findAll()).map(patient => patient.id).sort()) {
    await lockPatient(owner, id);
  }
  return findAll();
};
