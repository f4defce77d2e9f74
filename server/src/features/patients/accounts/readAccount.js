import { branchesOf } from '@ambervial/domain/branchReach';
import { reachFor } from '../../balances/entries/reachFor.js';
import { readBalance } from '../../balances/entries/readBalances.js';
import { wholeBalanceOf } from '../../balances/entries/wholeBalanceOf.js';
import { serveStatement } from '../../balances/statements/serveStatement.js';
import { findDebtor, presentDebtor } from './findDebtor.js';

export const withBalance = async ({ tenant }, patient) => ({
  ...patient,
  balance: await wholeBalanceOf({ partyId: patient.id }, tenant.currency),
});

export const readAccount = async (staff, id) => {
  const [debtor, everywhere] = await Promise.all([
    findDebtor(staff, id),
    reachFor(staff, 'patient'),
  ]);
  const [whole, inReach] = await Promise.all(
    [everywhere, staff].map(reader => readBalance(reader, { partyId: debtor.id })),
  );
  return { ...presentDebtor(debtor), ...whole, balanceInReach: inReach.balance };
};

/** The member of staff as a reader of patients' accounts: at one of their own branches, or at all the pharmacy's. */
export const readerAt = (staff, branchId) =>
  branchId ? { ...staff, branches: branchesOf(staff, branchId) } : reachFor(staff, 'patient');

export const servePatientStatement = async call => {
  const { id, fullName } = await findDebtor(call.staff, call.params.id);
  const staff = await readerAt(call.staff, call.query.branchId);
  return serveStatement({ ...call, staff }, { id, name: fullName ?? call.t('credit.erased') });
};
