import { describeQuantity } from '@ambervial/domain/stock/quantity';
import { signed } from '../../../utils/signed';

/** How much a change moved, whichever way. */
export const describeSize = ({ qty, looseQty }, t) =>
  describeQuantity({ qty: Math.abs(qty), looseQty: Math.abs(looseQty) }, t);

/** "+18", "−5 loose" or "−2, −5 loose". */
export const describeChange = ({ qty, looseQty }, t) =>
  Object.entries({ qty, looseQty })
    .filter(([, count]) => count)
    .map(([part, count]) => signed(count, size => describeQuantity({ [part]: size }, t)))
    .join(', ');
