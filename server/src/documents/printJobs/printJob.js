import { Piscina } from 'piscina';
import { z } from 'zod';
import { pdfReply } from '../pdfReply.js';

// With two threads, a run of shelf labels holds up no receipt. They stay once started, since starting is slow.
const threads = new Piscina({
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: Infinity,
});

export const printJobReply = z
  .object({ data: z.string().meta({ description: 'The bytes to send to the printer, in base64' }) })
  .meta({ id: 'PrintJob' });

/** Runs the default export of the module at `url` off the event loop. */
export const inPrintThread = (url, task) => threads.run(task, { filename: url.href });

/** A pdfmake document as a job for one of `PRINTERS`. */
export const printJob = async (document, printer) => ({
  data: await inPrintThread(new URL('./drawJob.js', import.meta.url), { document, printer }),
});

export const pdfOrPrintJob = (name, document, printer) =>
  printer ? printJob(document, printer) : pdfReply(name, document);
