import { labelRoll } from '../../../documents/labels/labelRoll.js';
import { renderPdf } from '../../../documents/pdfReply.js';
import drawJob from '../../../documents/printJobs/drawJob.js';
import { drawShelfLabel } from './drawShelfLabel.js';

/** Gives a printer's job, or else a PDF's bytes. It runs in a worker thread, since even laying out 100 labels is slow. */
export default ({ labels, labelSize, language, printer }) => {
  const document = labelRoll({ branch: { labelSize }, language }, area =>
    labels.map(label => drawShelfLabel(label, area, printer)),
  );
  return printer ? drawJob({ document, printer }) : renderPdf(document);
};
