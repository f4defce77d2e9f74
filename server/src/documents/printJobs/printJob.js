import { z } from 'zod';
import { inDrawingThread } from '../inDrawingThread.js';
import { drawnPdf } from '../pdfReply.js';

export const printJobReply = z
  .object({ data: z.string().meta({ description: 'The bytes to send to the printer, in base64' }) })
  .meta({ id: 'PrintJob' });

/** A drawing, `{drawnBy, input, isShort}`, as a job for one of `PRINTERS`. */
export const printJob = async (drawing, printer) => ({
  data: await inDrawingThread({ ...drawing, printer }),
});

export const pdfOrPrintJob = (name, drawing, printer) =>
  printer ? printJob(drawing, printer) : drawnPdf(name, drawing);
