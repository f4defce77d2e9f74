import { AGES } from '@ambervial/domain/balances/ageing';
import { detailsOfEntry, titleOfEntry } from '@ambervial/domain/balances/statement';
import { branchesOf } from '@ambervial/domain/branchReach';
import { Refusal } from '@ambervial/domain/errors';
import { createFormat } from '@ambervial/domain/format';
import { LIMITS } from '@ambervial/domain/limits';
import { pdfReply } from '../../../documents/pdfReply.js';
import { pdfTable } from '../../../documents/pdfTable.js';
import { readBalance } from '../entries/readBalances.js';

export const statementPdf = async (statement, { staff, query, t, language }, party) => {
  const { items: lines, nextCursor } = await statement.readPage({
    limit: LIMITS.statementPdfLines,
  });
  if (nextCursor) {
    throw new Refusal('balances.tooLong', { most: LIMITS.statementPdfLines });
  }
  const { openingBalance, closingBalance } = await statement.readTotals();
  const { ageing, balance } = await readBalance(staff, {
    partyId: party.id,
    branchId: query.branchId,
  });
  const branches = branchesOf(staff, query.branchId);
  const format = createFormat({
    language,
    timeZone: branches[0].timeZone,
    currency: staff.tenant.currency,
  });
  const now = Date.now();
  const figure = (name, amount) => [t(`balances.${name}`), '', '', format.money(amount)];

  const rows = lines.map(line => [
    [titleOfEntry(line, t), { text: `  ${detailsOfEntry(line, branches, t)}`, style: 'muted' }],
    format.date(line.date),
    format.money(line.amount),
    format.money(line.balance),
  ]);
  const ages = AGES.filter(age => Number(ageing[age])).map(age => [
    t(`balances.age.${age}`),
    format.money(ageing[age]),
  ]);
  const to = query.to ?? now;

  return pdfReply(t('balances.fileName', { type: 'pdf' }), {
    language,
    content: [
      { text: t('balances.statementOf', { name: party.name }), style: 'title' },
      [staff.tenant.name, ...branches.map(branch => branch.name)].join(', '),
      { text: format.period({ from: query.from ?? lines[0]?.date ?? to, to }), style: 'muted' },
      pdfTable(
        ['entry', 'date', 'amount', 'balance'].map(name => t(`balances.column.${name}`)),
        [
          figure('openingBalance', openingBalance),
          ...rows,
          figure('closingBalance', closingBalance),
        ],
        { hasTotal: true },
      ),
      pdfTable(
        [t('balances.owedOn', { date: format.date(now) }), t('balances.column.amount')],
        [...ages, [t('balances.column.balance'), format.money(balance)]],
        { hasTotal: true },
      ),
    ],
  });
};
