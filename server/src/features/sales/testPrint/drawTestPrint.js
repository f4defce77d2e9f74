import { branchOf } from '@ambervial/domain/branchReach';
import { LABEL_SIZES } from '@ambervial/domain/labels/labelSizes';
import { RECEIPT_PRINTERS } from '@ambervial/domain/printing/printers';
import { Branch } from '../../../db/models/index.js';
import { labelRoll, MARGIN } from '../../../documents/labels/labelRoll.js';
import { printJob } from '../../../documents/printJobs/printJob.js';
import { tillRollPdf } from '../receipts/tillRollPdf.js';

const testReceipt = t => ({
  title: t('printing.test.title'),
  facts: [t('printing.test.receipt')],
  sections: [[{ label: t('printing.test.left'), value: t('printing.test.right') }]],
});

const testLabel = ({ labelSize }, { width, height }, t) => [
  {
    alignment: 'center',
    margin: 3 * MARGIN,
    stack: [
      { text: t('printing.test.title'), style: 'title' },
      { text: t('printing.test.label', LABEL_SIZES[labelSize]), fontSize: 9 },
    ],
  },
  {
    canvas: [{ type: 'rect', x: 0, y: 0, w: width, h: height }],
    absolutePosition: { x: MARGIN, y: MARGIN },
  },
];

export const drawTestPrint = async ({ staff, t, language }, { branchId, printer }) => {
  const { id } = branchOf(staff, branchId);
  if (printer in RECEIPT_PRINTERS) {
    return tillRollPdf({ branchId: id, at: new Date() }, { t, language, printer }, testReceipt(t));
  }
  const branch = await Branch.findByPk(id);
  const input = labelRoll({ labelSize: branch.labelSize, language }, area => [
    testLabel(branch, area, t),
  ]);
  return printJob({ input, isShort: true }, printer);
};
