import { lacksSeparators } from '@ambervial/domain/barcodes/gs1';
import { readBarcode } from '@ambervial/domain/barcodes/readBarcode';
import { hasLots } from '@ambervial/domain/products/kinds';
import { dateIn } from '@ambervial/domain/time';
import { useDispatch } from 'react-redux';
import { findByBarcode } from '../../../api/products';
import { checkPack } from '../../../api/sales';
import { useWorkspace } from '../../../hooks/useWorkspace';

const MORE_THAN_A_GTIN = /01\d{16}/;

/** Gives a function from a scanned or typed code to `{product, pack}`. It rejects a pack that may not be sold. */
export const useScanner = () => {
  const dispatch = useDispatch();
  const { id: branchId, timeZone } = useWorkspace().branch;
  const find = barcode => dispatch(findByBarcode({ barcode, branchId }));

  return async code => {
    const { barcode = code, ...printed } = readBarcode(code, dateIn(Date.now(), timeZone)) ?? {};
    const mayHideLot = barcode !== code && MORE_THAN_A_GTIN.test(code) && lacksSeparators(code);
    if (!printed.batchNo && !printed.expiry && !mayHideLot) {
      // A short UPC may have been saved as printed, rather than expanded.
      return { product: (await find(barcode)) ?? (barcode === code ? null : await find(code)) };
    }
    const check = dispatch(
      checkPack({ ...printed, barcode, branchId, ...(mayHideLot && { code }) }),
    );
    // Its refusal matters only for a product that we know, and keep by lot.
    const [product] = await Promise.all([find(barcode), Promise.allSettled([check])]);
    return { product, pack: product && hasLots(product) ? await check : undefined };
  };
};
