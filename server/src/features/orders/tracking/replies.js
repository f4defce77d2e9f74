import { SALE_METHODS } from '@ambervial/domain/money';
import { OPEN_STATUSES } from '@ambervial/domain/orders/orderSteps';
import { z } from 'zod';
import { Order, OrderEvent, OrderLine, Product } from '../../../db/models/index.js';
import { decimal, fieldsOf, id, instant } from '../../../http/replies.js';
import { pageWithFirst } from '../../../http/withFirst.js';
import { alertReply } from '../../patients/safety/replies.js';
import { listedBranchReply } from '../../pharmacy/directory/replies.js';
import { pickListReply } from '../packing/replies.js';
import { photoReply, reviewedPhotoReply } from '../prescriptionPhotos/replies.js';

const orderFields = {
  ...fieldsOf(Order, 'id tenantId branchId profileId number status version total unseenBadNews'),
  ...fieldsOf(Order, 'fulfilment deliveryLat deliveryLng deliveryNote'),
  ...fieldsOf(Order, 'dispenserId createdAt submittedAt statusAt pricesIncludeTax cashRounding'),
  currency: z.string(),
  branch: listedBranchReply.omit({
    participating: true,
    deliveryEnabled: true,
    currency: true,
    programsEnabled: true,
    pricesIncludeTax: true,
    cashRounding: true,
  }),
};

const briefLine = z.object(fieldsOf(OrderLine, OrderLine.BRIEF.join(' ')));

const line = briefLine
  .extend({
    ...fieldsOf(OrderLine, 'id orderId position packSize unitPrice loosePrice taxRate'),
    ...fieldsOf(OrderLine, 'suppliedQty suppliedLooseQty reviewNote reviewerId prescriptionItemId'),
    ...fieldsOf(
      OrderLine,
      'substituteName substituteUnitPrice substituteLoosePrice substituteTaxRate',
    ),
    ...fieldsOf(Product, 'form rxRequired controlled'),
    total: decimal,
  })
  .partial({ reviewNote: true });

const event = z.object(fieldsOf(OrderEvent, 'version step status reason at'));

const doorPayment = z.object({
  method: z.enum(SALE_METHODS),
  amount: decimal,
  paymentRef: z.string().optional(),
  insurerId: id.optional(),
});

const detailFields = {
  ...orderFields,
  ...fieldsOf(Order, 'recipient recipientName recipientDob'),
  subtotal: decimal,
  tax: decimal,
  saleId: id.nullable(),
  lapsesAt: instant.nullable(),
  lines: z.array(line),
  prescriptionPath: z.string().nullable(),
};

const staffFields = {
  ...fieldsOf(Order, 'patientId dispenserId'),
  customerName: z.string().nullable(),
  patientName: z.string().nullable(),
  needsRepack: z.boolean(),
  needsUnpack: z.boolean(),
  unread: z.int().optional(),
};

export const customerOrderReply = z
  .object({
    ...detailFields,
    unread: z.int(),
    timeline: z.array(event),
    prescriptions: z.array(photoReply),
    snapshotSharedAt: instant.nullable(),
    snapshotViews: z.array(z.object({ name: z.string(), at: instant })),
  })
  .meta({ id: 'CustomerOrder' });

/** The optional fields depend on the role. */
export const staffOrderReply = z
  .object({
    ...detailFields,
    ...staffFields,
    customerPhone: z.string().nullable(),
    doorPayments: z.array(doorPayment),
    customerAge: z.int().nullish(),
    timeline: z.array(event.extend({ staffName: z.string().nullable() })),
    prescriptions: z.array(reviewedPhotoReply),
    snapshotSharedAt: instant.nullish(),
  })
  .meta({ id: 'StaffOrder' });

export const orderReply = z.union([staffOrderReply, customerOrderReply]);

const branchListItem = z.object({
  ...fieldsOf(Order, 'id branchId number status version fulfilment total submittedAt'),
  ...staffFields,
  lines: z.array(briefLine),
});

const ownListItem = z.object({
  ...orderFields,
  unread: z.int(),
  lines: z.array(briefLine.extend({ rxRequired: z.boolean().optional() })),
});

export const orderPageReply = z.union([
  pageWithFirst(
    branchListItem,
    staffOrderReply.extend({
      pickList: pickListReply.optional(),
      newAlerts: z.array(alertReply).optional(),
    }),
  ),
  pageWithFirst(ownListItem, customerOrderReply),
]);

export const orderCountsReply = z.object({
  review: z.int(),
  queue: z.int(),
  byStatus: z.record(z.enum(OPEN_STATUSES), z.int()),
  toUnpack: z.array(z.object(fieldsOf(Order, 'id number'))),
  toPayBack: z.array(
    z.object({ ...fieldsOf(Order, 'id number'), amount: decimal, payments: z.array(doorPayment) }),
  ),
});
