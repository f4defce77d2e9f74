import { toGtin } from '@ambervial/domain/barcodes/gtin';
import { readBarcode } from '@ambervial/domain/barcodes/readBarcode';
import { Refusal } from '@ambervial/domain/errors';
import { outstandingOf } from '@ambervial/domain/procurement/purchaseOrders';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/useAction';
import { useToday } from '../../../hooks/useToday';
import { toast } from '../../../utils/toast';

// An order may hold a thousand lines, which are too many fields to draw at once.
const LINES_AT_A_TIME = 20;

const lotFor = (line, units = outstandingOf(line)) => ({
  productId: line.productId,
  batchNo: '',
  expiry: '',
  qty: units > 0 ? units : '',
  offeredQty: units,
  costPrice: line.unitCost ?? '',
});

const unlisted = (order, lots) =>
  order.lines.filter(
    line => outstandingOf(line) > 0 && !lots.some(lot => lot.productId === line.productId),
  );

/** An empty lot for each of the next lines that are awaited. */
export const nextLots = (order, lots = []) =>
  unlisted(order, lots)
    .slice(0, LINES_AT_A_TIME)
    .map(line => lotFor(line));

/** The lots of a delivery form. A further lot starts with whatever is still unaccounted for on its line. */
export const useDeliveredLots = (form, order) => {
  const { t } = useTranslation();
  const today = useToday();
  const { fields, append, update, remove } = useFieldArray({
    control: form.control,
    name: 'lines',
  });
  const lotsOf = line => form.getValues('lines').filter(lot => lot.productId === line.productId);
  const furtherLot = line =>
    lotFor(
      line,
      lotsOf(line).reduce((units, lot) => units - lot.qty, outstandingOf(line)),
    );

  const [scan] = useAction(code => {
    const { barcode = code, ...printed } = readBarcode(code, today) ?? {};
    const line = order.lines.find(
      other => other.barcode && toGtin(other.barcode) === toGtin(barcode),
    );
    if (!line || outstandingOf(line) === 0) {
      throw new Refusal('procurement.notAwaited');
    }
    if (lotsOf(line).some(lot => lot.batchNo === printed.batchNo)) {
      return toast(t('procurement.lotAlreadyThere', printed));
    }

    const lots = form.getValues('lines');
    const index = lots.findIndex(lot => lot.productId === line.productId && !lot.batchNo);
    // After a scan that gave the lot, the next scan must find the scan field still in focus.
    if (index === -1) {
      append({ ...furtherLot(line), ...printed }, { shouldFocus: !printed.batchNo });
    } else if (printed.batchNo) {
      update(index, { ...lots[index], ...printed });
    } else {
      form.setValue(`lines.${index}.expiry`, printed.expiry ?? lots[index].expiry, {
        shouldDirty: true,
      });
      form.setFocus(`lines.${index}.batchNo`);
    }
    return toast(
      t(printed.batchNo ? 'procurement.lotAdded' : 'procurement.typeLot', {
        name: productLabel(line),
      }),
    );
  });

  return {
    fields,
    scan,
    remove,
    add: line => append(furtherLot(line)),
    hasMore: unlisted(order, fields).length > 0,
    showMore: () => append(nextLots(order, fields), { shouldFocus: false }),
  };
};
