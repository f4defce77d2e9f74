import { PARTIES } from '@ambervial/domain/balances/parties';
import { branchOf } from '@ambervial/domain/branchReach';
import { sumOf, toMoney } from '@ambervial/domain/money';
import { addDays } from '@ambervial/domain/time';
import Big from 'big.js';
import { BalanceEntry } from '../../../db/models/index.js';
import { announce } from '../../../facts.js';
import { publish } from '../../../realtime/publish.js';
import { todayAt } from '../../pharmacy/branches/todayAt.js';
import { addOpenEntry, lockBalance, lockBalances } from './queries.js';
import { lowerSettlement, settleBalance, settleCredits, unsettle } from './settleBalance.js';

// The only module that changes a balance. Each function runs in the caller's transaction, after its other locks.

const publishBalance = async ({ tenantId }, { party, partyId, branchId }) => {
  const { modules, spansBranches } = PARTIES[party];
  await announce('balanceChanged', { party, partyId });
  await publish(
    { type: `${party}.updated` },
    { modules, ...(spansBranches ? { tenantId } : { branchId }) },
  );
};

const findFirstEntries = documentId =>
  BalanceEntry.findAll({ where: { documentId, isCorrection: false }, order: ['dueDate', 'id'] });

const wishesOf = async (credit, against) => {
  const mostFor = new Map(against.map(wish => [wish.documentId, wish.amount]));
  const charges = mostFor.size > 0 ? await findFirstEntries([...mostFor.keys()]) : [];
  return charges.map(({ id, documentId }) => ({
    creditId: credit.id,
    chargeId: id,
    amount: mostFor.get(documentId),
  }));
};

/**
 * Puts a document on a party's statement: `{party, partyId, branchId, kind, documentId, reference, date, dueDate,
 * amount, note}`. A credit first settles the charges that it is `against`, each `{documentId}` and perhaps an `amount`.
 */
export const postEntry = async (staff, { against = [], ...details }) => {
  const date = details.date ?? todayAt(branchOf(staff, details.branchId));
  const amount = toMoney(details.amount, staff.tenant.currency);
  const { termDays = 0 } = PARTIES[details.party];
  await lockBalance(details.partyId);

  const entry = await addOpenEntry(staff.id, {
    ...details,
    date,
    dueDate: details.dueDate ?? addDays(date, Big(amount).gt(0) ? termDays : 0),
    amount,
  });
  if (entry.hasCredit) {
    await settleCredits(details, await wishesOf(entry, against));
  }
  await publishBalance(staff, details);
};

const addCorrection = async (staff, first, { difference, note, reference }) => {
  const { party, partyId, branchId, kind, documentId } = first;
  const today = todayAt(await first.getBranch());
  await BalanceEntry.create({
    party,
    partyId,
    branchId,
    kind,
    documentId,
    note,
    isCorrection: true,
    reference: reference ?? first.reference,
    date: today,
    dueDate: today,
    amount: toMoney(difference, staff.tenant.currency),
    openAmount: 0,
    membershipId: staff.id,
  });
};

/** Lowers a settlement, which includes its `credit`, and that credit by `part`. Its charge is open for as much again. */
export const takeBackSettlement = async (staff, settlement, part) => {
  await lowerSettlement(settlement, part);
  await addCorrection(staff, settlement.credit, { difference: part });
};

const amendEntry = async (staff, first, { amount, note, against, ...heading }) => {
  const { partyId, branchId, documentId } = first;
  const entries = await BalanceEntry.findAll({ where: { documentId, partyId, branchId } });
  const difference = Big(amount).minus(sumOf(entries.map(entry => entry.amount)));
  if (!difference.eq(0)) {
    await addCorrection(staff, first, { difference, note, reference: heading.reference });
  }
  const formerSettlements = await unsettle(first);
  await BalanceEntry.update({ ...heading, openAmount: amount }, { where: { id: first.id } });
  await settleBalance(
    first,
    against && !difference.eq(0) ? await wishesOf(first, against) : formerSettlements,
  );
  await publishBalance(staff, first);
};

/**
 * Gives a posted document its right `amount`, and perhaps its right `partyId`, `reference`, `date` and `dueDate`. The
 * difference is an entry of today, with the `note`. A document that was never posted counts as settled, and stays so.
 */
export const amendDocument = async (staff, documentId, { partyId, ...changes }) => {
  const firstEntries = await findFirstEntries(documentId);
  const partyIds = firstEntries.map(entry => entry.partyId);
  await lockBalances(partyIds.concat(partyId ?? []));

  const amended = { ...changes, dueDate: changes.dueDate ?? changes.date };
  for (const first of firstEntries) {
    const staysHere = !partyId || first.partyId === partyId;
    await amendEntry(staff, first, staysHere ? amended : { amount: '0', note: changes.note });
  }
  if (firstEntries.length > 0 && partyId && !partyIds.includes(partyId)) {
    const [{ party, branchId, kind }] = firstEntries;
    await postEntry(staff, { ...changes, party, partyId, branchId, kind, documentId });
  }
};

/** Gives one branch's part of a posted credit its right `amount`, and sets that `against` charges as `postEntry` does. */
export const amendCredit = async (staff, documentId, { branchId, ...changes }) => {
  const first = (await findFirstEntries(documentId)).find(entry => entry.branchId === branchId);
  await lockBalance(first.partyId);
  await amendEntry(staff, first, changes);
};

export const cancelDocument = (staff, documentId, note) =>
  amendDocument(staff, documentId, { amount: '0', note });
