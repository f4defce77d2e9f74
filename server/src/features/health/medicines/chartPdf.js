import { createFormat } from '@ambervial/domain/format';
import { chartRows } from '@ambervial/domain/medicines/chartRows';
import { PARTS_OF_DAY } from '@ambervial/domain/regimens/usualTimes';
import { dateIn } from '@ambervial/domain/time';
import { Profile } from '../../../db/models/index.js';
import { PDF_COLORS } from '../../../documents/houseStyle.js';
import { inOwnDirection } from '../../../documents/inOwnDirection.js';
import { pdfReply } from '../../../documents/pdfReply.js';
import { currentMedicines } from './readMedicines.js';

// The largest type in which so many medicines fit on one page.
const SIZES = [
  { most: 8, fontSize: 11, layout: 'roomyGrid' },
  { most: 13, fontSize: 9.5, layout: 'grid' },
  { most: Infinity, fontSize: 8, layout: 'tightGrid' },
];

const doseCell = ({ when, amount }) => [{ text: amount, bold: true }, when];

const cellsOf = ({ name, byPart, asNeeded, notes }) => [
  // A strength stays on the line of its unit.
  { text: name.replace(/(\d) /g, '$1\u00a0'), bold: true },
  ...(asNeeded
    ? [{ stack: doseCell(asNeeded), colSpan: PARTS_OF_DAY.length }, '', '', '']
    : byPart.map(doses => ({ stack: doses.flatMap(doseCell) }))),
  { stack: notes },
];

const chartOf = (rows, t) => {
  const { fontSize, layout } = SIZES.find(({ most }) => rows.length <= most);
  const titles = [
    t('summary.medicines.name'),
    ...PARTS_OF_DAY.map(part => t(`medicines.chart.${part}`)),
    t('medicines.chart.notes'),
  ];
  return {
    fontSize,
    marginTop: 12,
    table: {
      headerRows: 1,
      dontBreakRows: true,
      widths: [104, ...PARTS_OF_DAY.map(() => 64), 126],
      body: [
        titles.map(text => ({ text, bold: true, color: PDF_COLORS.brand })),
        ...rows.map(cellsOf),
      ],
    },
    layout,
  };
};

/** A person's medicines by time of day, for the fridge door or a hospital bag. */
export const chartPdf = async ({ id, timeZone }, { t, language }) => {
  const [{ fullName, dob, allergies }, medicines] = await Promise.all([
    Profile.findByPk(id),
    currentMedicines(id),
  ]);
  const format = createFormat({ language, timeZone });
  const today = dateIn(Date.now(), timeZone);
  const dates = [
    dob && t('summary.born', { date: format.date(dob) }),
    t('medicines.chart.asOf', { date: format.date(today) }),
  ];

  return pdfReply(t('medicines.chart.fileName', { date: today }), {
    info: { title: t('medicines.chart.title') },
    language,
    pageMargins: [27, 30, 27, 40],
    footer: { text: t('medicines.chart.footer'), style: 'muted', fontSize: 8, marginLeft: 27 },
    content: [
      { text: t('medicines.chart.title'), style: 'title' },
      fullName && { text: fullName, bold: true, fontSize: 12 },
      { text: dates.filter(Boolean).join(' · '), style: 'muted' },
      allergies && {
        text: t('summary.allergies', { allergies: inOwnDirection(allergies) }),
        bold: true,
      },
      medicines.length > 0
        ? chartOf(chartRows(medicines, today, t, format), t)
        : t('summary.medicines.none'),
    ].filter(Boolean),
  });
};
