import { readBarcode } from '@ambervial/domain/barcodes/readBarcode';
import { hasBarcode } from '@ambervial/domain/products/barcodesOf';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { findByBarcode } from '../../../api/products';
import { useToday } from '../../../hooks/useToday';
import { toast, toastError } from '../../../utils/toast';

/** Gives the function that takes a scanned code to `onPack`. A scan counts even while the last is being looked up. */
export const usePackScan = ({ order, branchId, onPack }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const today = useToday();

  const scan = async code => {
    const { barcode = code, ...printed } = readBarcode(code, today) ?? {};
    const ordered = order?.lines.find(line => hasBarcode(line, barcode));
    const product = ordered ?? (await dispatch(findByBarcode({ barcode, branchId })));
    if (!product) {
      return toast(t('inventory.unknownBarcode', { barcode }), { isError: true });
    }
    // Its row may be far down the order.
    if (ordered) {
      toast(t('deliveries.scanned', { name: productLabel(product) }));
    }
    return onPack(ordered?.productId ?? product.id, product, printed);
  };
  return code => scan(code).catch(toastError);
};
