import { shareOf } from '@ambervial/domain/finance/takings';
import { periodScope } from '../../finance/periods/periodScope.js';
import { orderFillTotals, pageOfOrderFills } from './queries.js';

export const readFillRate = async scope => {
  const { requested, supplied } = await orderFillTotals(scope);
  return { requested, supplied, share: shareOf(supplied, requested) };
};

export const listOrderFills = (staff, query) => pageOfOrderFills(periodScope(staff, query), query);
