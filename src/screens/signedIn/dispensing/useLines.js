import {
  givenProductOf,
  seenOf,
  usualSubstituteOf,
} from '@ambervial/domain/prescriptions/planSupply';
import { useFieldArray } from 'react-hook-form';
import { blankItem } from '../prescriptions/formValues';

const lineOf = (itemId, product) => ({
  itemId,
  product,
  substitute: null,
  askedUnits: null,
  packs: [],
});

export const repeatLineOf = item => ({
  ...lineOf(item.id, item.product),
  substitute: usualSubstituteOf(item),
  seen: seenOf(item),
});

/** The lines of the Dispense form, and the ways to change them. */
export const useLines = ({ control, getValues, setValue, watch }) => {
  const { append, remove } = useFieldArray({ control, name: 'lines' });

  const current = () => getValues('lines');
  const add = line =>
    current().some(({ product }) => product.id === line.product.id) ||
    append(line, { shouldFocus: false });
  const indexOf = line => current().findIndex(({ itemId }) => itemId === line.itemId);
  const change = (line, changes) =>
    Object.entries(changes).forEach(([field, value]) =>
      setValue(`lines.${indexOf(line)}.${field}`, value, { shouldDirty: true }),
    );

  return {
    all: watch('lines'),
    current,
    change,
    /** Gives the function that puts it back. */
    remove: line => {
      remove(indexOf(line));
      return () => add(line);
    },
    addRepeat: (item, packs = []) => add({ ...repeatLineOf(item), packs }),
    addNew: (product, packs = []) => {
      const item = blankItem(product);
      add({ ...lineOf(item.id, product), item, packs });
    },
    /** Supplies a line from its own product or a generic, with a `pack` of it if one was scanned. */
    supplyFrom: (line, product, pack) => {
      const earlier = givenProductOf(line).id === product.id ? line.packs : [];
      change(line, {
        substitute: product.id === line.product.id ? null : product,
        packs: pack
          ? [pack, ...earlier.filter(({ batchNo }) => batchNo !== pack.batchNo)]
          : earlier,
      });
    },
  };
};
