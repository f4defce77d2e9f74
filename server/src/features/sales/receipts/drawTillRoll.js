import { RECEIPT_PRINTERS } from '@ambervial/domain/printing/printers';
import { drawBars } from '../../../documents/drawBars.js';
import { wrapText } from '../../../documents/typeset/wrapText.js';
import { dotOf, MM } from '../../../documents/units.js';

const COLUMN_GAP = 8;

// In points. The PDF is a whole 80 mm roll, whereas a printer leaves its own margins.
const paperFor = printer =>
  printer ? { width: RECEIPT_PRINTERS[printer].width * MM, margin: 1 } : { width: 227, margin: 14 };

const rule = width => ({
  canvas: [{ type: 'line', x1: 0, y1: 0, x2: width, y2: 0, lineWidth: 0.35 }],
  margin: [0, 8, 0, 4],
});

const note = text => ({ text, fontSize: 8 });

const row = ({ label, value, notes = [], strong }, room) => {
  const style = { bold: strong, fontSize: strong ? 13 : 9 };
  const [amount] = value ? wrapText(value, style, Infinity) : [{ width: 0 }];
  return {
    margin: [0, 4, 0, 0],
    stack: [
      {
        ...style,
        // Without a set width, one long word would push the amount off the paper.
        columns: [
          { text: label, width: room - amount.width - COLUMN_GAP },
          { text: value, alignment: 'right', noWrap: true },
        ],
      },
      ...notes.map(note),
    ],
  };
};

const barcode = (code, printer) => [
  {
    ...drawBars('code128', code, { thinnest: 2 * dotOf(printer), height: 9 * MM }),
    margin: [0, 8, 0, 2],
  },
  note(code),
];

/** Runs in a drawing thread. */
export default (
  { language, pharmacy, letterhead, title, facts, sections, footer, code },
  printer,
) => {
  const { width, margin } = paperFor(printer);
  const room = width - 2 * margin;

  const stack = [
    {
      alignment: 'center',
      stack: [
        { text: pharmacy, style: 'title', fontSize: 14 },
        ...letterhead.map(note),
        { text: title, style: 'heading', color: 'black' },
        ...facts.map(note),
      ],
    },
    ...sections.flatMap(rows => [rule(room), ...rows.map(words => row(words, room))]),
    rule(room),
    {
      alignment: 'center',
      marginTop: 4,
      stack: [note(footer), ...(code ? barcode(code, printer) : [])],
    },
  ];
  return {
    info: { title },
    language,
    pageSize: { width, height: 'auto' },
    pageMargins: margin,
    // Thermal paper has no greys.
    content: [{ stack, color: 'black' }],
  };
};
