import { toGtin } from '@ambervial/domain/barcodes/gtin';
import { readBarcode } from '@ambervial/domain/barcodes/readBarcode';
import { outstandingOf } from '@ambervial/domain/procurement/purchaseOrders';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../hooks/useToday';
import { toast } from '../../../utils/toast';

/** The lots of a delivery form. A new lot starts with whatever is still unaccounted for on its line. */
export const useDeliveredLots = (form, order) => {
  const { t } = useTranslation();
  const today = useToday();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' });
  const enteredFor = line =>
    form.getValues('lines').filter(lot => lot.productId === line.productId);

  const add = (line, pack) => {
    const left = enteredFor(line).reduce((units, lot) => units - lot.qty, outstandingOf(line));
    const lot = {
      productId: line.productId,
      batchNo: pack?.batchNo ?? '',
      expiry: pack?.expiry ?? '',
      qty: left > 0 ? left : '',
      costPrice: line.unitCost,
    };
    // After a scan that gave the lot, the next scan must find the scan field still in focus.
    append(lot, { shouldFocus: !pack?.batchNo });
  };

  const scan = code => {
    const pack = readBarcode(code, today) ?? { barcode: code };
    const line = order.lines.find(
      ({ barcode }) => barcode && toGtin(barcode) === toGtin(pack.barcode),
    );
    if (!line || outstandingOf(line) === 0) {
      return toast(t('procurement.notAwaited'), { isError: true });
    }
    if (enteredFor(line).some(lot => lot.batchNo === pack.batchNo)) {
      return toast(t('procurement.lotAlreadyThere', pack));
    }
    add(line, pack);
    return toast(t('procurement.lotAdded', { name: productLabel(line) }));
  };

  return { fields, add, scan, remove };
};
