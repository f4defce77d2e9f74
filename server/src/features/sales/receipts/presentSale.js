import { inZone } from '@ambervial/domain/time';

/** What the branch's clock showed at a sale or a refund. `zoneAt` gives a branch's zone at an instant. */
const clockTimeOf = ({ branchId, at }, zoneAt) =>
  inZone(at, zoneAt(branchId, at)).toISOTime({ precision: 'minute', includeOffset: false });

/** Completes a sale, whether just made or read again, for `saleReply` and the receipt. */
export const presentSale = (sale, { pharmacyName, branchName, cashierName, zoneAt }) => ({
  ...sale,
  pharmacyName,
  branchName,
  cashierName,
  time: clockTimeOf(sale, zoneAt),
  items: sale.items.map(item => ({ ...item, insured: item.insured ?? undefined })),
  allocations: sale.allocations.toSorted((one, other) =>
    one.productId.localeCompare(other.productId),
  ),
  payments: sale.payments.map(payment => ({
    ...payment,
    insurerId: payment.insurerId ?? undefined,
    insurerName: payment.insurerName ?? undefined,
    formerInsurerName: payment.formerInsurerName ?? undefined,
    movedOn: payment.movedOn ?? undefined,
  })),
  refunds: sale.refunds.map(refund => ({ ...refund, time: clockTimeOf(refund, zoneAt) })),
});
