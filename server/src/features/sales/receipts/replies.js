import { z } from 'zod';
import {
  Payment,
  Refund,
  RefundLine,
  RefundPayment,
  Sale,
  SaleAllocation,
  SaleLine,
  StockBatch,
} from '../../../db/models/index.js';
import { decimal, fieldsOf, id, plainDate } from '../../../http/replies.js';

// Costs stay out of all of these, since cashiers read them.

const time = z.string().meta({ description: 'What the branch’s clock showed, as HH:MM' });

export const refundReply = z
  .object({
    ...fieldsOf(Refund, 'id saleId method reason tax total rounding at businessDate'),
    time,
    payments: z.array(z.object(fieldsOf(RefundPayment, 'method amount paymentIndex'))),
    lines: z.array(z.object(fieldsOf(RefundLine, 'productId qty looseQty tax total'))),
  })
  .meta({ id: 'Refund' });

const saleFields = {
  ...fieldsOf(
    Sale,
    `id branchId receiptNo cashierId customerId orderId subtotal discount tax total rounding change
    method paymentRef verifiedLocation prescriptionRef businessDate at`,
  ),
  time,
};

export const saleReply = z
  .object({
    ...saleFields,
    pharmacyName: z.string(),
    branchName: z.string(),
    cashierName: z.string(),
    ...fieldsOf(Sale, 'patientId pricesIncludeTax cashRounding'),
    patientName: z.string().nullable().meta({ description: 'For counter staff only' }),
    items: z.array(
      z.object({
        ...fieldsOf(
          SaleLine,
          'productId name qty looseQty packSize unitPrice loosePrice taxRate discount tax total scannedLots',
        ),
        insured: decimal.optional(),
      }),
    ),
    allocations: z.array(
      z.object({
        ...fieldsOf(SaleAllocation, 'productId batchId qty looseQty'),
        ...fieldsOf(StockBatch, 'batchNo expiry'),
      }),
    ),
    payments: z.array(
      z.object({
        ...fieldsOf(Payment, 'method amount paymentRef'),
        insurerId: id.optional(),
        insurerName: z.string().optional(),
        formerInsurerName: z.string().optional(),
        movedOn: plainDate.optional(),
      }),
    ),
    refunds: z.array(refundReply),
    debt: decimal
      .optional()
      .meta({ description: 'What a refund would take off the patient’s account, at most' }),
  })
  .meta({ id: 'Sale' });

export const listedSale = z.object({
  ...saleFields,
  ...fieldsOf(Sale, 'refunded'),
  itemNames: z.array(z.string()),
  methods: z.array(z.string()),
  allReturned: z.boolean(),
});
