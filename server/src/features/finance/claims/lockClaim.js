import { Conflict } from '@ambervial/domain/errors';
import { Patient } from '../../../db/models/index.js';
import { lockBalances } from '../../balances/entries/queries.js';
import { findRebills } from '../../sales/insuredSales/rests.js';
import { readClaimLines } from './queries.js';
import { findClaim } from './readClaims.js';

/**
 * Gives a standing `claim` and its `lines`, which nobody else changes until the commit. It also holds each patient who
 * has been billed for one of them, or is about to be for one of `saleIdsToBill`, so that no merge or erasure comes between.
 */
export const lockClaim = async (staff, id, saleIdsToBill = []) => {
  const claim = await findClaim(staff, id);
  const isBilled = line => line.rebillId || saleIdsToBill.includes(line.saleId);
  const patientIdsOf = lines => lines.filter(isBilled).flatMap(line => line.patientId ?? []);

  const seen = await readClaimLines(id);
  const patientIds = patientIdsOf(seen);
  await Patient.findAll({
    attributes: ['id'],
    where: { id: patientIds },
    order: ['id'],
    lock: 'NO KEY UPDATE',
  });
  const rebills = await findRebills(seen);
  await lockBalances([claim.insurerId, ...patientIds, ...rebills.map(rebill => rebill.partyId)]);

  if ((await claim.reload()).cancelReason) {
    throw new Conflict('balances.alreadyCancelled');
  }
  const lines = await readClaimLines(id);
  if (patientIdsOf(lines).some(patientId => !patientIds.includes(patientId))) {
    throw new Conflict('insurers.claimChanged');
  }
  return { claim, lines };
};
