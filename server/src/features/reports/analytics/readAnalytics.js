import { Refusal } from '@ambervial/domain/errors';
import { lengthOf, periodBefore } from '@ambervial/domain/finance/periods';
import { LIMITS } from '@ambervial/domain/limits';
import { periodScope } from '../../finance/periods/periodScope.js';
import { readFillRate } from './fillRate.js';
import { readRevenue } from './revenue.js';
import { countStockOuts } from './stockOuts.js';
import { readTopProducts } from './topProducts.js';

export const readAnalytics = async (staff, query) => {
  const scope = periodScope(staff, query);
  if (lengthOf(scope) > LIMITS.analyticsDays) {
    throw new Refusal('reports.tooLong', { days: LIMITS.analyticsDays }, { field: 'from' });
  }
  const [current, previous, topProducts, stockOuts, fillRate] = await Promise.all([
    readRevenue(scope),
    readRevenue(periodScope(staff, { ...query, ...periodBefore(scope) })),
    readTopProducts(scope),
    countStockOuts(scope),
    readFillRate(scope),
  ]);
  return { current, previous, topProducts, stockOuts, fillRate };
};
