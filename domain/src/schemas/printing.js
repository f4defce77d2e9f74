import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { LABEL_PRINTERS, PRINTERS, RECEIPT_PRINTERS } from '../printing/printers.js';
import {
  because,
  branchChoice,
  branchPageQuery,
  dateRange,
  id,
  optional,
  text,
  wholeNumber,
} from './fields.js';

const PRIVATE_RANGE = /^(10|172\.(1[6-9]|2\d|3[01])|192\.168)\./;
const LOCAL_NAME = /^[a-z\d-]+\.local$/i;

const oneOf = printers => z.enum(Object.keys(printers));

// A printer's own test page shows 192.168.001.050, which a system would read as octal.
const withoutPadding = host => (/^[\d.]+$/.test(host) ? host.replace(/\b0+(?=\d)/g, '') : host);

// A job travels unencrypted and may name a patient, so a slip of the finger must not send it out of the building.
const isLocal = host =>
  LOCAL_NAME.test(host) || (PRIVATE_RANGE.test(host) && z.ipv4().safeParse(host).success);

/** A printer as a tablet keeps it. The server never learns its address. */
export const printerSchema = z.object({
  host: text(100).transform(withoutPadding).refine(isLocal, because('printing.notLocal')),
  port: wholeNumber(1, 65535),
  model: oneOf(PRINTERS),
  isAutomatic: z.boolean().optional(),
  opensDrawer: z.boolean().optional(),
});

export const receiptPrinterChoice = z.object({ printer: oneOf(RECEIPT_PRINTERS) });

export const labelPrinterChoice = z.object({ printer: optional(oneOf(LABEL_PRINTERS)) });

export const testPrintQuery = branchChoice.extend({ printer: oneOf(PRINTERS) });

export const shelfLabelsQuery = branchChoice.extend({
  ...labelPrinterChoice.shape,
  productIds: z
    .string()
    .transform(list => list.split(','))
    .pipe(z.array(id).max(LIMITS.shelfLabels)),
});

export const repricedQuery = branchPageQuery.extend(dateRange.shape);
