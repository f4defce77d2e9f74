import { FileReply } from '../http/FileReply.js';
import { inDrawingThread } from './inDrawingThread.js';

export const drawnPdf = async (name, drawing) =>
  new FileReply({ name, content: Buffer.from(await inDrawingThread(drawing)) });

/** A pdfmake document as a file. It holds plain data only: see `houseStyle.js` for tables and page numbers. */
export const pdfReply = (name, document) => drawnPdf(name, { input: document });
