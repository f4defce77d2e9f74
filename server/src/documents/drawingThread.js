import { renderPdf } from './renderPdf.js';

/** Gives a PDF's bytes, or a job for a `printer`. The module at `drawnBy` first turns the `input` into a document. */
export default async ({ drawnBy, input, printer }) => {
  const pdf = await renderPdf(drawnBy ? (await import(drawnBy)).default(input, printer) : input);
  // PDFium is large, and is loaded only where there is a printer.
  return printer ? (await import('./printJobs/drawJob.js')).drawJob(pdf, printer) : pdf;
};
