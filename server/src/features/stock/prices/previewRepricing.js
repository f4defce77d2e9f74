import { setImmediate } from 'node:timers/promises';
import { found } from '@ambervial/domain/errors';
import { exactMoney } from '@ambervial/domain/money';
import { joinPlans, planRepricing } from '@ambervial/domain/prices/planRepricing';
import { createOnce } from '../../../db/createOnce.js';
import { Repricing, Supplier } from '../../../db/models/index.js';
import { insertLines, readProductsWithCost } from './queries.js';
import { findRepricing } from './readRepricings.js';

// The server answers other calls between these.
const PRICES_AT_ONCE = 200;
const LINES_PER_WRITE = 2000;

const plan = async (staff, rule) => {
  const { currency, pricesIncludeTax } = staff.tenant;
  const products = await readProductsWithCost(staff, rule);
  const plans = [];
  while (products.length > 0) {
    const some = products.splice(0, PRICES_AT_ONCE).map(one => ({ ...one, pricesIncludeTax }));
    plans.push(planRepricing(some, rule, currency));
    await setImmediate();
  }
  return joinPlans(plans);
};

/** Works the new prices out and keeps them, so that what is applied later is what was seen. */
export const previewRepricing = async (staff, rule) => {
  const roundTo = rule.roundTo && exactMoney(rule.roundTo, staff.tenant.currency, 'roundTo');
  if (rule.supplierId) {
    found(await Supplier.ofTenant(staff).findByPk(rule.supplierId));
  }
  const { lines, ...counts } = await plan(staff, rule);

  return createOnce({
    id: rule.id,
    sameAs: [staff.tenantId, rule],
    find: () => findRepricing(staff, rule.id),
    create: async () => {
      await Repricing.create({
        ...rule,
        ...counts,
        roundTo,
        tenantId: staff.tenantId,
        membershipId: staff.id,
      });
      for (let first = 0; first < lines.length; first += LINES_PER_WRITE) {
        await insertLines(rule.id, lines.slice(first, first + LINES_PER_WRITE), first);
      }
      return findRepricing(staff, rule.id);
    },
  });
};
