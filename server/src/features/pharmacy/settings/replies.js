import { z } from 'zod';
import { Tenant } from '../../../db/models/index.js';
import { fieldsOf } from '../../../http/replies.js';

export const tenantReply = z
  .object(
    fieldsOf(
      Tenant,
      `id name country currency deliveryEnabled locationSecurity programsEnabled discountLimitPercent
      idleLockMinutes prescriptionMonths controlledPrescriptionDays pricesIncludeTax cashRounding
      shiftsEnabled taxNumber licenceNumber receiptFooter
      approvedAt approvedName publicName closedAt createdAt`,
    ),
  )
  .extend({ accountCodes: z.record(z.string(), z.string()) })
  .meta({ id: 'Tenant' });

export const settingsReply = tenantReply.extend({
  checklist: z.object({ products: z.boolean(), stock: z.boolean(), staff: z.boolean() }),
});
