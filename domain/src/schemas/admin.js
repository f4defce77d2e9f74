import { z } from 'zod';
import { AUDIT_TOPICS } from '../admin/auditTopics.js';
import { INVITE_CODE_LENGTH } from '../admin/rules.js';
import { LIMITS } from '../limits.js';
import { CURRENCIES } from '../money.js';
import { PROGRAM_NAMES } from '../programs/programs.js';
import { ROLES } from '../roles.js';
import { accountCodesSchema } from './books.js';
import {
  amount,
  because,
  branchPageQuery,
  dateRange,
  email,
  id,
  latitude,
  longitude,
  optional,
  percent,
  phone,
  plainDate,
  text,
  timeZone,
  wholeNumber,
} from './fields.js';

export const geofenceSchema = z.object({
  lat: latitude,
  lng: longitude,
  radiusM: wholeNumber(10, 100000),
});

export const branchSchema = z.object({
  name: text(120),
  address: optional(text(300)),
  phone: optional(phone),
  hours: optional(text(300)),
  timeZone: timeZone.optional(),
  lat: optional(latitude),
  lng: optional(longitude),
  radiusM: geofenceSchema.shape.radiusM.optional(),
  deliveryRadiusM: wholeNumber(100, 200000).optional(),
  participating: z.boolean().optional(),
});

export const newBranchSchema = branchSchema.extend({ id });

// Puts the details that are sent with it on the receipts already issued since that day.
const onReceiptsSince = optional(plainDate);

export const branchEditSchema = branchSchema.extend({ onReceiptsSince });

export const tenantSchema = z.object({
  name: text(120),
  country: z.string().regex(/^[A-Z]{2}$/),
  currency: z.enum(CURRENCIES),
  branch: branchSchema.pick({ name: true, address: true, phone: true }).extend({ timeZone }),
  isPharmacist: z.boolean().optional(),
});

export const newTenantSchema = tenantSchema.extend({ id });

export const tenantChangesSchema = z
  .object({
    name: tenantSchema.shape.name,
    deliveryEnabled: z.boolean(),
    locationSecurity: z.boolean(),
    shiftsEnabled: z.boolean(),
    programsEnabled: z
      .array(z.enum(PROGRAM_NAMES))
      .max(LIMITS.bulkItems)
      .transform(chosen => PROGRAM_NAMES.filter(program => chosen.includes(program))),
    // Turns single programs on or off, and leaves the others as they are.
    programs: z.partialRecord(z.enum(PROGRAM_NAMES), z.boolean()),
    discountLimitPercent: percent,
    pricesIncludeTax: z.boolean(),
    cashRounding: optional(amount),
    idleLockMinutes: wholeNumber(1, 240),
    prescriptionMonths: wholeNumber(1, 36),
    controlledPrescriptionDays: wholeNumber(1, 365),
    accountCodes: accountCodesSchema,
    taxNumber: optional(text(40)),
    licenceNumber: optional(text(40)),
    receiptFooter: optional(text(300)),
    onReceiptsSince,
  })
  .partial();

const grantSchema = z.object({ role: z.enum(ROLES), branchId: optional(id) });

export const membershipChangesSchema = grantSchema.extend({ active: z.boolean() }).partial();

export const inviteSchema = grantSchema.extend({ email });

export const newInviteSchema = inviteSchema.extend({ id });

export const inviteCodeSchema = z.object({
  code: text(40)
    .transform(typed => typed.toUpperCase().replace(/[\s-]/g, ''))
    .refine(
      code => code.length === INVITE_CODE_LENGTH,
      because('admin.codeFormat', { length: INVITE_CODE_LENGTH }),
    ),
});

export const auditQuerySchema = branchPageQuery.extend({
  actorId: optional(id),
  topic: optional(z.enum(Object.keys(AUDIT_TOPICS))),
  ...dateRange.shape,
  timeZone: optional(timeZone),
});
