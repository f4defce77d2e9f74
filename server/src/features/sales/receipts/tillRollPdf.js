import { Branch } from '../../../db/models/index.js';
import { PDF_COLORS, pdfReply } from '../../../documents/pdfReply.js';

// An 80 mm till roll, in points.
const WIDTH = 227;
const MARGIN = 14;

const rule = () => ({
  canvas: [
    { type: 'line', x1: 0, y1: 0, x2: WIDTH - 2 * MARGIN, y2: 0, lineColor: PDF_COLORS.rule },
  ],
  margin: [0, 8, 0, 4],
});

const note = text => ({ text, style: 'muted', fontSize: 8 });

const row = ({ label, value, notes = [], strong }) => ({
  margin: [0, 4, 0, 0],
  stack: [
    {
      columns: [label, { text: value, width: 'auto', noWrap: true }],
      columnGap: 8,
      bold: strong,
      fontSize: strong ? 13 : 9,
    },
    ...notes.map(note),
  ],
});

/** A branch's receipt, from words such as `describeReceipt` gives. */
export const tillRollPdf = async (
  tenant,
  branchId,
  { t, language },
  { fileName, title, facts, sections },
) => {
  const { name, address, phone } = await Branch.findByPk(branchId);

  return pdfReply(fileName, {
    info: { title },
    language,
    pageSize: { width: WIDTH, height: 'auto' },
    pageMargins: MARGIN,
    content: [
      {
        alignment: 'center',
        stack: [
          { text: tenant.name, style: 'title', fontSize: 14 },
          ...[name, address, phone].filter(Boolean).map(note),
          { text: title, style: 'heading' },
          ...facts.map(note),
        ],
      },
      ...sections.flatMap(rows => [rule(), ...rows.map(row)]),
      rule(),
      { ...note(t('sales.receipt.thanks')), alignment: 'center', marginTop: 4 },
    ],
  });
};
