import { Refusal } from '@ambervial/domain/errors';
import { createFormat } from '@ambervial/domain/format';
import { LIMITS } from '@ambervial/domain/limits';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { particularsOf, titleOfEntry } from '@ambervial/domain/register/describeEntry';
import { dateIn } from '@ambervial/domain/time';
import { PAGE_NUMBERS } from '../../../documents/houseStyle.js';
import { pdfReply } from '../../../documents/pdfReply.js';

const MARGIN = 36;
const WIDTHS = {
  number: 26,
  at: 62,
  kind: 104,
  party: 140,
  particulars: 212,
  in: 36,
  out: 36,
  balance: 42,
};
const FIGURES = ['in', 'out', 'balance'];
const IN_OWN_COLUMN = ['party', 'address', 'document'];

const muted = text => ({ text: text ?? '', style: 'muted' });

const rowOf = (entry, { product, t, format }) => {
  const particulars = particularsOf(entry, t);
  const figure = (units, bold) => ({ text: format.number(units), style: 'amount', bold });
  const formerName = entry.productName !== productLabel(product) && {
    label: t('register.field.productName'),
    value: entry.productName,
  };

  return [
    String(entry.number),
    [format.date(entry.at), muted(format.time(entry.at))],
    [
      { text: titleOfEntry(entry, t), bold: true },
      muted(particulars.find(({ name }) => name === 'document')?.value),
    ],
    [entry.party ?? '', muted(entry.address)],
    [formerName, ...particulars]
      .filter(particular => particular && !IN_OWN_COLUMN.includes(particular.name))
      .map(({ label, value }) => ({ text: [muted(`${label}  `), value] })),
    entry.units > 0 ? figure(entry.units) : '',
    entry.units < 0 ? figure(-entry.units) : '',
    figure(entry.balance, true),
  ];
};

/** Every page names the product and the branch, since an inspector may take single ones away. */
export const registerPdf = async (register, { staff, query, t, language }) => {
  const { branch, product, readPage, zoneOf } = register;
  const { items: entries, nextCursor } = await readPage({ limit: LIMITS.statementPdfLines });
  if (nextCursor) {
    throw new Refusal('register.refusal.tooLong', { most: LIMITS.statementPdfLines });
  }
  const formatIn = timeZone => createFormat({ language, timeZone });
  const format = formatIn(branch.timeZone);
  const now = Date.now();
  const [first] = entries;
  const to = query.to ?? dateIn(now, branch.timeZone);
  const from = query.from ?? (first ? dateIn(first.at, zoneOf(first)) : to);
  const summary = [
    format.period({ from, to }),
    first
      ? t('register.broughtForward', { number: first.number, units: first.balance - first.units })
      : t('register.noEntries'),
  ];
  const titles = Object.keys(WIDTHS).map(name => ({
    text: t(`register.field.${name}`),
    bold: true,
    ...(FIGURES.includes(name) && { style: 'amount' }),
  }));

  return pdfReply(t('register.fileName', { type: 'pdf' }), {
    language,
    pageOrientation: 'landscape',
    pageMargins: [MARGIN, MARGIN, MARGIN, 48],
    footer: {
      margin: [MARGIN, 14],
      fontSize: 8,
      ...muted(t('register.footer', { ...PAGE_NUMBERS, at: format.dateTime(now) })),
    },
    content: {
      fontSize: 9,
      layout: 'ruledUnderTitle',
      table: {
        headerRows: 2,
        dontBreakRows: true,
        widths: Object.values(WIDTHS),
        body: [
          [
            {
              colSpan: titles.length,
              margin: [0, 0, 0, 8],
              stack: [
                muted(t('register.fullTitle')),
                {
                  text: [productLabel(product), product.form].filter(Boolean).join(', '),
                  style: 'title',
                },
                [staff.tenant.name, branch.name, branch.address].filter(Boolean).join(', '),
                muted(summary.join(' · ')),
              ],
            },
            ...titles.slice(1).map(() => ''),
          ],
          titles,
          ...entries.map(entry => rowOf(entry, { product, t, format: formatIn(zoneOf(entry)) })),
        ],
      },
    },
  });
};
