import { isForSomeoneElse } from '@ambervial/domain/orders/recipient';
import { priceSupplied } from '@ambervial/domain/orders/suppliedLines';
import { repeatForLine } from '@ambervial/domain/prescriptions/repeats';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { pricingOf } from '@ambervial/domain/sales/pricingOf';
import { termsOf } from '@ambervial/domain/sales/termsOf';
import { isNothing, quantityOf } from '@ambervial/domain/stock/quantity';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ANSWER_ONLY } from '../../../api/api';
import { useMyPrescriptionsQuery } from '../../../api/repeats';
import { useFormat } from '../../../hooks/useFormat';
import { putInCart } from '../../../redux/cartActions';
import { checkoutChanged, selectCart } from '../../../redux/slices/shopSlice';
import { toast } from '../../../utils/toast';

/**
 * The cart at a pharmacy. `priceOf` gives the price of a line before any added tax, ready to show, and `repeatFor`
 * the item on file that covers a line.
 */
export const useCart = pharmacy => {
  const { id: branchId, currency } = pharmacy;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const format = useFormat();
  const { lines, ...checkout } = useSelector(state => selectCart(state, branchId));
  const { data: prescriptions = [] } = useMyPrescriptionsQuery(undefined, ANSWER_ONLY);

  const quantityIn = useCallback(
    product => quantityOf(lines.find(line => line.product.id === product.id) ?? {}),
    [lines],
  );
  const change = changes => dispatch(checkoutChanged({ branchId, ...changes }));
  const put = (product, quantity) => {
    dispatch(putInCart(branchId, [{ product, ...quantityOf(quantity) }]));
    const putBack = () => {
      put(product, quantityIn(product));
      if (lines.length === 1) {
        change(checkout);
      }
    };
    if (isNothing(quantity)) {
      toast(t('shop.cart.removed', { name: productLabel(product) }), {
        action: { label: t('common.undo'), onPress: putBack },
      });
    }
  };
  const totalsOf = some =>
    priceSupplied({
      ...pricingOf(pharmacy),
      lines: some.map(({ product, ...quantity }) => ({
        ...termsOf(product, currency),
        ...quantity,
      })),
      currency,
    });

  return {
    recipient: 'self',
    ...checkout,
    lines,
    quantityIn,
    totals: { ...totalsOf(lines), currency },
    priceOf: line => format.money(totalsOf([line]).subtotal, currency),
    repeatFor: line =>
      isForSomeoneElse(checkout) ? undefined : repeatForLine(prescriptions, line),
    put,
    remove: product => put(product, {}),
    change,
  };
};
