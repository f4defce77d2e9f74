import { referenceOfClaim, unpaidOf } from '@ambervial/domain/insurance/claims';
import { sumOf } from '@ambervial/domain/money';
import { BalanceEntry, ClaimLine } from '../../../db/models/index.js';
import { amendCredit, amendDocument, postEntry } from '../../balances/entries/postEntry.js';
import { reopenWrittenOff } from '../../balances/entries/writeOffs.js';

// A rest is what an insurer's answer leaves unpaid. Lines that share a `restId` are one entry on the insurer's
// statement, and each that is billed on is an entry on its patient's.

const byRest = lines => {
  const unpaid = lines.filter(line => unpaidOf(line).gt(0));
  const ids = new Set(unpaid.map(line => line.restId));
  return [...ids].map(id => [id, unpaid.filter(line => line.restId === id)]);
};

const creditFor = lines => ({
  amount: sumOf(lines.map(line => unpaidOf(line).neg())).toFixed(),
  against: lines.map(line => ({ documentId: line.saleId, amount: unpaidOf(line) })),
});

/** Posts the rests of claim lines that have just been answered. Each has its sale's `patientId` and `receiptNo`. */
export const postRests = async (staff, claim, answered) => {
  for (const [documentId, lines] of byRest(answered)) {
    const [{ branchId, rest: kind }] = lines;
    await postEntry(staff, {
      party: 'insurer',
      partyId: claim.insurerId,
      branchId,
      kind,
      documentId,
      reference: referenceOfClaim(claim),
      ...creditFor(lines),
    });
    for (const line of lines.filter(({ rebillId }) => rebillId)) {
      await postEntry(staff, {
        party: 'patient',
        partyId: line.patientId,
        branchId,
        kind,
        documentId: line.rebillId,
        reference: String(line.receiptNo),
        amount: unpaidOf(line),
      });
    }
  }
};

/** The patients' charges for claim lines that were billed on. */
export const findRebills = lines =>
  BalanceEntry.findAll({
    where: { documentId: lines.flatMap(line => line.rebillId ?? []), isCorrection: false },
  });

const lowerRebill = async (staff, former, left) => {
  const [charge] = await findRebills([former]);
  await reopenWrittenOff(staff, charge, unpaidOf(former).minus(left));
  await amendDocument(staff, former.rebillId, { amount: left.toFixed() });
};

/** Takes back what claim lines no longer leave unpaid. Store the lines first, and give them here as they were. */
export const lowerRests = async (staff, formerLines, note) => {
  for (const [restId, formers] of byRest(formerLines)) {
    const [{ claimId, branchId }] = formers;
    const lines = await ClaimLine.findAll({ where: { claimId, restId }, raw: true });
    await amendCredit(staff, restId, { branchId, note, ...creditFor(lines) });

    for (const former of formers.filter(({ rebillId }) => rebillId)) {
      const standing = lines.filter(line => line.rebillId === former.rebillId);
      await lowerRebill(staff, former, sumOf(standing.map(unpaidOf)));
    }
  }
};
