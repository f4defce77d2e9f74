import { PRINTERS } from '@ambervial/domain/printing/printers';

/** A millimetre, in points. */
export const MM = 72 / 25.4;

/** One of a printer's dots, in points. A PDF is laid out for the usual 8 to a millimetre. */
export const dotOf = printer => MM / (PRINTERS[printer]?.dotsPerMm ?? 8);
