import { ErasedDebtor } from '../../../db/models/index.js';
import { findPatient } from '../records/findPatient.js';

/** Whose account an id leads to: a record, or what is left of an erased one. */
export const findDebtor = async (staff, id, options) =>
  (await ErasedDebtor.ofTenant(staff).findByPk(id)) ?? findPatient(staff, id, options);

/** `findDebtor`, and the record is neither merged nor erased until the commit. */
export const lockDebtor = (staff, id) => findDebtor(staff, id, { lock: 'NO KEY UPDATE' });

/** All that an account shows of its holder. */
export const presentDebtor = debtor => ({
  id: debtor.id,
  fullName: debtor.fullName,
  phone: debtor.phone ?? null,
  creditLimit: debtor.creditLimit ?? null,
  isErased: debtor instanceof ErasedDebtor,
});
