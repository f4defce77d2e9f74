import { Op } from 'sequelize';
import { inTransaction } from '../../../db/connection.js';
import { BalanceEntry, ErasedDebtor } from '../../../db/models/index.js';
import { clearAccountTexts, mergeAccounts } from '../../balances/entries/accountHolder.js';
import { lockBalance } from '../../balances/entries/queries.js';

// What becomes of an account when its record is merged or erased.

const hasEntry = async where => Boolean(await BalanceEntry.findOne({ attributes: ['id'], where }));

const isOpen = partyId => hasEntry({ partyId, openAmount: { [Op.ne]: 0 } });

export const moveDebt = ({ patient, duplicate }) => mergeAccounts(patient.id, duplicate.id);

export const keepDebtor = async ({ patient: { id, tenantId, fullName } }) => {
  await lockBalance(id);
  if (await hasEntry({ partyId: id })) {
    await ErasedDebtor.create({ id, tenantId, fullName: (await isOpen(id)) ? fullName : null });
    await clearAccountTexts(id);
  }
};

const forgetDebtor = async erased => {
  await erased.update({ fullName: null });
  await clearAccountTexts(erased.id);
};

export const forgetSettledDebtor = async ({ party, partyId }) => {
  const erased = party === 'patient' && (await ErasedDebtor.findByPk(partyId));
  if (erased && !(await isOpen(partyId))) {
    await forgetDebtor(erased);
  }
};

/** For closed pharmacies, whose debts nobody is left to settle. */
export const forgetDebtorsOf = async tenantIds => {
  const where = { tenantId: tenantIds, fullName: { [Op.ne]: null } };
  for (const erased of await ErasedDebtor.findAll({ where })) {
    await inTransaction(() => forgetDebtor(erased));
  }
};
