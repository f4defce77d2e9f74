import { createFormat } from '@ambervial/domain/format';
import { Branch } from '../../../db/models/index.js';
import { PAGE_NUMBERS } from '../../../documents/houseStyle.js';
import { pdfReply } from '../../../documents/pdfReply.js';
import { pdfTable } from '../../../documents/pdfTable.js';

const COLUMNS = ['patientName', 'date', 'receiptNo', 'price', 'amount'];

const partyBlock = (heading, name, details) => [
  { text: heading, style: 'heading' },
  { text: name, bold: true },
  ...details.filter(Boolean),
];

export const claimPdf = async ({ staff, t, language }, { claim, name, sales }) => {
  const { insurer, reference } = claim;
  const branches = await Branch.findAll({ where: { id: claim.branchIds }, order: ['name'] });
  const format = createFormat({ language, currency: staff.tenant.currency });
  const labelled = (field, value) =>
    value && t('insurers.labelled', { label: t(`insurers.column.${field}`), value });
  const inLine = parts => parts.filter(Boolean).join(' · ');

  const rowOf = sale => {
    const who = inLine([sale.patientName, sale.memberNo]);
    const notes = inLine([
      ...['prescriber', 'prescriptionRef', 'paymentRef'].map(field => labelled(field, sale[field])),
      branches.length > 1 && sale.branch,
    ]);
    return [
      [
        who && { text: `${who}\n`, bold: true },
        sale.items.join('\n'),
        notes && { text: `\n${notes}`, style: 'muted' },
      ].filter(Boolean),
      format.date(sale.date),
      String(sale.receiptNo),
      format.money(sale.price),
      format.money(sale.amount),
    ];
  };
  const title = t('insurers.claimTitle', { reference });
  const count = t('insurers.sales', { count: sales.length });

  return pdfReply(name, {
    language,
    footer: {
      text: `${title} · ${PAGE_NUMBERS.page}/${PAGE_NUMBERS.pages}`,
      style: 'muted',
      alignment: 'center',
    },
    content: [
      { text: title, style: 'title' },
      {
        text: t('insurers.claimPeriod', {
          period: format.period(claim),
          date: format.date(claim.date),
        }),
        style: 'muted',
      },
      {
        columnGap: 24,
        columns: [
          partyBlock(t('insurers.insurer'), insurer.name, [insurer.address, insurer.email]),
          partyBlock(t('insurers.pharmacy'), staff.tenant.name, [
            ...branches.map(branch => branch.address ?? branch.name),
            labelled('providerNo', insurer.providerNo),
          ]),
        ],
      },
      {
        fontSize: 9,
        ...pdfTable(
          COLUMNS.map(field => t(`insurers.column.${field}`)),
          [...sales.map(rowOf), [count, '', '', '', format.money(claim.total)]],
          { hasTotal: true },
        ),
      },
    ],
  });
};
