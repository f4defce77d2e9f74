import { readBarcode } from '@ambervial/domain/barcodes/readBarcode';
import { dateIn } from '@ambervial/domain/time';
import { useProductByBarcodeMutation } from '../../../api/products';
import { useCheckPackMutation } from '../../../api/sales';
import { useWorkspace } from '../../../hooks/useWorkspace';

// A look-up's progress is not shown, so it need not redraw the screen.
const UNWATCHED = { selectFromResult: () => ({}) };

/** Gives a function from a scanned or typed code to `{product, pack}`. It rejects a pack that may not be sold. */
export const useScanner = () => {
  const { branch } = useWorkspace();
  const [lookUp] = useProductByBarcodeMutation(UNWATCHED);
  const [checkPack] = useCheckPackMutation(UNWATCHED);
  const find = barcode => lookUp({ barcode, branchId: branch.id }).unwrap();

  return async code => {
    const { barcode = code, ...pack } =
      readBarcode(code, dateIn(Date.now(), branch.timeZone)) ?? {};
    if (!pack.batchNo && !pack.expiry) {
      // A short UPC may have been saved as printed, rather than expanded.
      return { product: (await find(barcode)) ?? (barcode === code ? null : await find(code)) };
    }
    const check = checkPack({ ...pack, barcode, branchId: branch.id });
    const product = await find(barcode);
    if (product) {
      await check.unwrap();
    }
    return { product, pack };
  };
};
