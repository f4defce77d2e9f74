import { shareAmongBranches } from '@ambervial/domain/balances/settle';
import { Refusal } from '@ambervial/domain/errors';
import Big from 'big.js';
import { Op } from 'sequelize';
import { BalanceEntry } from '../../../db/models/index.js';
import { lockSeenBalance } from './lockSeenBalance.js';
import { postEntry } from './postEntry.js';
import { reachFor } from './reachFor.js';

/** Uses up a party's unused credit, at the branches that hold it, for money that is paid back to them. */
export const postPayback = async (caller, payment, expectedBalance) => {
  const { id: documentId, party, partyId, reference, note, businessDate: date } = payment;
  const amount = Big(payment.amount).minus(payment.rounding);
  const staff = await reachFor(caller, party);
  const balance = await lockSeenBalance(staff, partyId, expectedBalance);
  if (Big(balance).plus(amount).gt(0)) {
    throw new Refusal('balances.moreThanCredit', {}, { field: 'amount' });
  }

  const credits = await BalanceEntry.findAll({
    where: { partyId, openAmount: { [Op.lt]: 0 } },
    raw: true,
  });
  const owedToThem = credits.map(credit => ({
    ...credit,
    openAmount: Big(credit.openAmount).neg(),
  }));
  for (const share of shareAmongBranches({ ...payment, amount }, owedToThem)) {
    await postEntry(staff, {
      ...share,
      party,
      partyId,
      documentId,
      reference,
      note,
      date,
      kind: 'payment',
    });
  }
};
