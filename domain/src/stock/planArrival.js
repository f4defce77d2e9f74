import { found, Refusal } from '../errors.js';

const SENT_AS = { receivedQty: 'qty', receivedLooseQty: 'looseQty' };

const checkReport = (line, report, index) => {
  for (const [received, sent] of Object.entries(SENT_AS)) {
    if (report[received] > line[sent]) {
      throw new Refusal(
        'stock.moreThanSent',
        { qty: line[sent] },
        { field: `lines.${index}.${received}` },
      );
    }
  }
};

/** A transfer's lines, each with what was reported as received of it, or else all that was sent. */
export const planArrival = (lines, reported) => {
  reported.forEach((report, index) =>
    checkReport(found(lines.find(line => line.batchId === report.batchId)), report, index),
  );
  const reports = new Map(reported.map(report => [report.batchId, report]));
  return lines.map(line => {
    const { receivedQty = line.qty, receivedLooseQty = line.looseQty } =
      reports.get(line.batchId) ?? {};
    return { ...line, receivedQty, receivedLooseQty };
  });
};

/** The quantity of a transfer's line that never arrived. */
export const missingOf = line => ({
  qty: line.qty - (line.receivedQty ?? line.qty),
  looseQty: line.looseQty - (line.receivedLooseQty ?? line.looseQty),
});

export const missingLotsOf = lines => lines.map(line => ({ ...line, ...missingOf(line) }));
