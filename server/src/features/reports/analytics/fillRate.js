import { shareOf } from '@ambervial/domain/finance/takings';
import { periodScope } from '../../finance/periods/periodScope.js';
import { orderFillTotals, pageOfOrderFills } from './queries.js';

export const readFillRate = async scope => {
  const { requestedWeight, suppliedWeight, ...totals } = await orderFillTotals(scope);
  return { ...totals, share: shareOf(suppliedWeight, requestedWeight) };
};

export const listOrderFills = (staff, query) => pageOfOrderFills(periodScope(staff, query), query);
