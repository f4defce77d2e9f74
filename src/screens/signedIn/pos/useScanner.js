import { hasLots } from '@ambervial/domain/products/kinds';
import { readScan } from '@ambervial/domain/sales/readScan';
import { dateIn } from '@ambervial/domain/time';
import { useDispatch } from 'react-redux';
import { isWorthRetrying } from '../../../api/offlineQueue';
import { findByBarcode } from '../../../api/products';
import { checkPack } from '../../../api/sales';
import { useWorkspace } from '../../../hooks/useWorkspace';

const asRefusal = error => (isWorthRetrying(error) ? Promise.reject(error) : { refusal: error });

/** Gives a function that asks the server about a scanned or typed code, for its `product`, and its `pack` or a `refusal` of that. */
export const useCodeLookUp = () => {
  const dispatch = useDispatch();
  const { id: branchId, timeZone } = useWorkspace().branch;
  const find = barcode => dispatch(findByBarcode({ barcode, branchId }));

  return async code => {
    const { barcodes, printed, mayHideLot } = readScan(code, dateIn(Date.now(), timeZone));
    const [barcode, otherForm] = barcodes;
    if (!printed) {
      return { product: (await find(barcode)) ?? (otherForm && (await find(otherForm))) };
    }
    const check = dispatch(
      checkPack({ ...printed, barcode, branchId, ...(mayHideLot && { code }) }),
    ).then(pack => ({ pack }), asRefusal);
    // Its refusal matters only for a product that we know, and keep by lot.
    const [product] = await Promise.all([find(barcode), Promise.allSettled([check])]);
    return { product, ...(product && hasLots(product) && (await check)) };
  };
};

/** The same for `{product, pack}` alone. It rejects a pack that may not be sold. */
export const useScanner = () => {
  const lookUp = useCodeLookUp();
  return async code => {
    const { refusal, ...found } = await lookUp(code);
    return refusal ? Promise.reject(refusal) : found;
  };
};
