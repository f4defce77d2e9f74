import {
  isQuantityChanged,
  isShort,
  isSubstituted,
  isSupplied,
  supplyOf,
} from '@ambervial/domain/orders/suppliedLines';

const changeTo = line => {
  if (!isSupplied(line)) {
    return 'none';
  }
  if (isQuantityChanged(line)) {
    return 'quantity';
  }
  return isSubstituted(line) ? 'substitute' : isShort(line) && 'short';
};

const describeChange = (line, t) => {
  const { qty, looseQty } = supplyOf(line);
  const context = looseQty > 0 || line.looseQty > 0 ? 'loose' : undefined;
  return t(`orders.card.change.${changeTo(line)}`, { ...line, count: qty, context });
};

/** How the pharmacy's offer differs from what was asked for, in one line. */
export const describeOffer = ({ lines }, t) => {
  const changed = lines.filter(changeTo);
  return changed.length === 1 ? describeChange(changed[0], t) : t('orders.card.change.several');
};
