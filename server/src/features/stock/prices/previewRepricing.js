import { found } from '@ambervial/domain/errors';
import { exactMoney } from '@ambervial/domain/money';
import { planRepricing } from '@ambervial/domain/prices/planRepricing';
import { createOnce } from '../../../db/createOnce.js';
import { Repricing, Supplier } from '../../../db/models/index.js';
import { insertLines, readProductsWithCost } from './queries.js';
import { findRepricing } from './readRepricings.js';

/** Works the new prices out and keeps them, so that what is applied later is what was seen. */
export const previewRepricing = (staff, rule) =>
  createOnce({
    id: rule.id,
    sameAs: [staff.tenantId, rule],
    find: () => findRepricing(staff, rule.id),
    create: async () => {
      const { currency, pricesIncludeTax } = staff.tenant;
      const roundTo = rule.roundTo && exactMoney(rule.roundTo, currency, 'roundTo');
      if (rule.supplierId) {
        found(await Supplier.ofTenant(staff).findByPk(rule.supplierId));
      }
      const products = await readProductsWithCost(staff, rule);
      const { lines, ...counts } = planRepricing(
        products.map(product => ({ ...product, pricesIncludeTax })),
        rule,
        currency,
      );

      await Repricing.create({
        ...rule,
        ...counts,
        roundTo,
        tenantId: staff.tenantId,
        membershipId: staff.id,
      });
      await insertLines(rule.id, lines);
      return findRepricing(staff, rule.id);
    },
  });
