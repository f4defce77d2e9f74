import { z } from 'zod';
import { Delivery, Product, Supplier } from '../../../db/models/index.js';
import { decimal, fieldsOf, id, pageOf, plainDate } from '../../../http/replies.js';
import { balanceReply } from '../../balances/entries/replies.js';

export const supplier = z
  .object({
    ...fieldsOf(Supplier, 'id tenantId name contact terms phone email address daysToPay archived'),
    ...balanceReply.shape,
  })
  .meta({ id: 'Supplier' });

const openInvoice = z
  .object({
    ...fieldsOf(Delivery, 'id branchId supplierId number invoiceNo invoiceDate dueDate total'),
    supplierName: z.string(),
    openAmount: decimal,
  })
  .meta({ id: 'OpenInvoice' });

export const openInvoices = pageOf(openInvoice).extend({ totals: balanceReply.optional() });

export const suppliedProduct = z
  .object({
    ...fieldsOf(Product, 'id name strength form packSize'),
    deliveryId: id,
    deliveredOn: plainDate,
    lastCost: decimal,
    listCost: decimal,
  })
  .meta({ id: 'SuppliedProduct' });
