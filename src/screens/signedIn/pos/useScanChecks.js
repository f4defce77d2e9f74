import { afterCheck, uncheckedIn } from '@ambervial/domain/sales/uncheckedScans';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { askForFirst } from '../../../api/api';
import { useFormat } from '../../../hooks/useFormat';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { toast } from '../../../utils/toast';
import { useIsCutOff } from './useCatalogue';
import { totalsOf, useCartFact } from './useOpenCart';
import { useCodeLookUp } from './useScanner';
import { useTill } from './useTill';

/**
 * Has the server check what joined the open cart from the tablet's catalogue: after each `checkSoon`, as a cart is
 * resumed, and once a connection is back. `checkAll` waits for that, and gives whether the cart stayed as it was shown.
 */
export const useScanChecks = (catalogue, { onRefusal }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const { branch, tenant } = useWorkspace();
  const till = useTill();
  const lookUp = useCodeLookUp();
  const cartId = useCartFact(cart => cart?.id);
  const isCutOff = useIsCutOff(catalogue);
  const underWay = useRef(new Map());

  const totalOf = cart => totalsOf(cart, tenant.currency).total;
  const findById = ids =>
    dispatch(askForFirst({ url: '/products', params: { ids, branchId: branch.id } }));
  const askAbout = async ({ code, productId }) =>
    code ? lookUp(code) : { product: await findById(productId) };

  const check = async scan => {
    const answer = await askAbout(scan).finally(() => underWay.current.delete(scan.id));
    const cart = till.openCart();
    // Its line may have been removed meanwhile, or its cart held. A bad pack must still not go back on the shelf.
    if (!uncheckedIn(cart).some(({ id }) => id === scan.id)) {
      if (answer.refusal) {
        onRefusal(answer.refusal);
      }
      return !answer.refusal;
    }
    const { lines, refusals, isRepriced } = afterCheck(cart, scan, answer);
    till.change(cart, { lines });
    refusals.forEach(onRefusal);
    const line = lines.find(({ productId }) => productId === scan.productId);
    const total = totalOf({ ...cart, lines });
    const isAsShown = refusals.length === 0 && !isRepriced && total === totalOf(cart);
    if (line && isRepriced) {
      toast(t('pos.priceNow', { name: line.name, price: format.money(line.unitPrice) }));
    } else if (line && !isAsShown && refusals.length === 0) {
      // Its tax or loose price is new, or only an open box is left.
      toast(t('pos.totalNow', { name: line.name, total: format.money(total) }));
    }
    if (!isAsShown) {
      catalogue.catchUp();
    }
    return isAsShown;
  };

  const checkAll = useLatestCallback(async () => {
    const scans = uncheckedIn(till.openCart());
    for (const scan of scans.filter(({ id }) => !underWay.current.has(id))) {
      underWay.current.set(scan.id, check(scan));
    }
    const asShown = await Promise.all(scans.map(({ id }) => underWay.current.get(id)));
    // More may have been scanned meanwhile.
    return scans.length === 0 || (asShown.every(Boolean) && checkAll());
  });

  // The line is drawn first.
  const checkSoon = useLatestCallback(() => {
    setTimeout(() => checkAll().catch(catalogue.noteFailure));
  });
  useEffect(() => {
    if (cartId && !isCutOff) {
      checkSoon();
    }
  }, [checkSoon, cartId, isCutOff]);

  return { checkSoon, checkAll };
};
