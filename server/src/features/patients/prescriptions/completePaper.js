import { randomUUID } from 'node:crypto';
import { found, Refusal } from '@ambervial/domain/errors';
import { daysForUnits } from '@ambervial/domain/prescriptions/quantities';
import { usualValidUntil } from '@ambervial/domain/prescriptions/validity';
import { addDays } from '@ambervial/domain/time';
import { Product, Tenant } from '../../../db/models/index.js';
import { todayFor } from './readPrescriptions.js';

const withoutDates = ({ startDate, endDate, ...regimen }) => regimen;

/** A prescription as it is stored, with the defaults for what the paper leaves out. */
export const completePaper = async (staff, { prescriber, issuedOn, validUntil, items }) => {
  // The prescriber's clock may be in tomorrow already.
  if (issuedOn > addDays(todayFor(staff), 1)) {
    throw new Refusal('prescriptions.refusal.issuedLater', {}, { field: 'issuedOn' });
  }
  const products = await Product.ofTenant(staff).findAll({
    where: { id: items.map(item => item.productId) },
    raw: true,
  });

  return {
    prescriber,
    issuedOn,
    validUntil:
      validUntil ?? usualValidUntil(issuedOn, products, await Tenant.findByPk(staff.tenantId)),
    items: items.map((item, position) => {
      const product = found(products.find(({ id }) => id === item.productId));
      return {
        ...item,
        id: item.id ?? randomUUID(),
        position,
        repeats: item.repeats ?? 0,
        daysSupply: item.daysSupply ?? daysForUnits(item.regimen, product, item.units),
        regimen: item.regimen ? withoutDates(item.regimen) : null,
        directions: item.directions ?? null,
      };
    }),
  };
};
