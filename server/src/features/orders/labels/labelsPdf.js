import { isShortRun } from '../../../documents/labels/labelRoll.js';
import { pdfOrPrintJob } from '../../../documents/printJobs/printJob.js';

/** The labels as a PDF, or as a job for the context's `printer`. */
export const labelsPdf = (name, labels, { branch, language, printer }) =>
  pdfOrPrintJob(
    name,
    {
      drawnBy: import.meta.resolve('./drawLabels.js'),
      input: { labels, labelSize: branch.labelSize, language },
      isShort: isShortRun(labels),
    },
    printer,
  );
