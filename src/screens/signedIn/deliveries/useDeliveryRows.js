import {
  awaitedWithoutRow,
  firstGapOf,
  isRowEntered,
  needsChecking,
  offeredRow,
  placeOfPack,
  rowOf,
} from '@ambervial/domain/procurement/deliveryRows';
import { hasLots } from '@ambervial/domain/products/kinds';
import { rowSchema } from '@ambervial/domain/schemas/deliveryForm';
import { doubtExpiry } from '@ambervial/domain/stock/doubtExpiry';
import { useCallback, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLazyStockLevelQuery } from '../../../api/stock';
import { useToday } from '../../../hooks/useToday';
import { newId } from '../../../utils/newId';
import { toast } from '../../../utils/toast';

// An order may hold a thousand lines, which are too many fields to draw at once.
const OFFERED_AT_A_TIME = 20;
// In a longer form, finished rows fold into a line of text.
const MOST_UNFOLDED = 6;

export const keyed = row => ({ ...row, key: row.id ?? newId() });

export const nextOfferedRows = (order, rows = []) =>
  awaitedWithoutRow(order, rows)
    .slice(0, OFFERED_AT_A_TIME)
    .map(line => keyed(offeredRow(line)));

const isFinished = (row, today) => {
  const { data: line } = rowSchema.safeParse(row);
  return line && !needsChecking(row) && !(line.expiry && doubtExpiry(line.expiry, today));
};

const keysToFold = (rows, today) =>
  new Set(
    (rows.length > MOST_UNFOLDED ? rows : [])
      .filter(row => isFinished(row, today))
      .map(row => row.key),
  );

/** The rows of a delivery form, and the ways to add them. */
export const useDeliveryRows = (form, { order, branchId }) => {
  const { t } = useTranslation();
  const today = useToday();
  const [readLevel] = useLazyStockLevelQuery();
  const list = useFieldArray({ control: form.control, name: 'lines' });
  const rows = () => form.getValues('lines');
  const [folded, setFolded] = useState(() => keysToFold(rows(), today));

  const unfold = useCallback(
    key =>
      setFolded(keys => (keys.has(key) ? new Set([...keys].filter(other => other !== key)) : keys)),
    [],
  );
  const orderedLine = productId => order?.lines.find(line => line.productId === productId);

  const insert = (index, row) => {
    const gap = firstGapOf(row);
    setFolded(keysToFold(rows(), today));
    list.insert(index, keyed(row), {
      shouldFocus: Boolean(gap),
      focusName: gap && `lines.${index}.${gap}`,
    });
  };

  const fill = (index, lot) => {
    for (const [name, value] of Object.entries(lot)) {
      form.setValue(`lines.${index}.${name}`, value, { shouldDirty: true });
    }
    const gap = firstGapOf(rows()[index]) ?? (lot.batchNo ? undefined : 'qty');
    if (gap) {
      form.setFocus(`lines.${index}.${gap}`);
    }
  };

  /** `printed` is the lot and expiry that a scanned pack carries. */
  const add = async (productId, product, printed = {}) => {
    const line = orderedLine(productId);
    const costPrice = line ? null : (await readLevel({ branchId, productId }).unwrap()).lastCost;
    const lot = hasLots(product) ? printed : {};
    const { index, hasIt } = placeOfPack(rows(), { productId, ...lot });
    if (index === -1) {
      const row = line ? offeredRow(line, rows()) : rowOf({ productId, product, costPrice });
      return insert(rows().length, { ...row, ...lot, isAdded: true });
    }
    unfold(rows()[index].key);
    return hasIt ? toast(t('deliveries.lotAlreadyThere', lot)) : fill(index, lot);
  };

  const addLot = index => {
    const { productId, product, costPrice, discountPercent, taxRate, isAdded } = rows()[index];
    const line = orderedLine(productId);
    const row = line ? offeredRow(line, rows()) : rowOf({ productId, product });
    insert(index + 1, { ...row, costPrice, discountPercent, taxRate, isAdded });
  };

  /** A file's rows replace those of an earlier one, so that reading it again doubles nothing. */
  const addFromFile = fileRows => {
    const added = fileRows.map(({ line, text, wording, problems, ...row }) => {
      const costPrice = problems.length === 0 ? orderedLine(row.productId)?.unitCost : null;
      return keyed(rowOf({ costPrice, ...row, source: { line, text, wording, problems } }));
    });
    const all = [
      ...rows().filter(row => isRowEntered(row) && !row.source),
      ...added.map(row => ({ ...row, isDoubtful: needsChecking(row) })),
    ];
    setFolded(keysToFold(all, today));
    list.replace(all);
  };

  const changeProduct = (index, product) => {
    const noLot = !hasLots(product) && { batchNo: '', expiry: '' };
    const row = rows()[index];
    const supplierWording = row.source?.wording;
    list.update(index, { ...row, ...noLot, productId: product.id, product, supplierWording });
    form.clearErrors(`lines.${index}`);
  };

  return {
    fields: list.fields,
    folded,
    unfold,
    add,
    addLot,
    addFromFile,
    changeProduct,
    remove: list.remove,
    hasMore: awaitedWithoutRow(order, list.fields).length > 0,
    showMore: () => list.append(nextOfferedRows(order, rows()), { shouldFocus: false }),
  };
};
