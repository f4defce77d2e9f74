import { mismatchOf } from '../prescriptions/generics.js';
import { hasLots, isService } from '../products/kinds.js';
import { productLabel } from '../products/productLabel.js';
import { substancesOf } from './productSubstances.js';
import { isStillTaken } from './supplies.js';
import { readOwnMedicine } from './typedNames.js';

const figuresOf = ({ strength, name }) =>
  (strength ?? name)
    .replace(/,/g, '.')
    .match(/\d+(\.\d+)?/g)
    ?.join();

/** The same substances in the same strength, under any brand. A person's own list may leave the strength out. */
export const isSameMedicine = (one, other) => {
  const hasSameSubstances =
    one.substances.length === other.substances.length &&
    one.substances.every(substance => other.substances.includes(substance));
  if (!hasSameSubstances || one.isPartial || other.isPartial) {
    return hasSameSubstances && !mismatchOf(one.product, other.product);
  }
  const figures = figuresOf(other.product);
  return figures === figuresOf(one.product) || (other.isShared && !figures);
};

const mayBeMedicine = ({ product, substances }) =>
  product.rxRequired || hasLots(product) || (substances.length > 0 && !isService(product));

/** The `items` to check, all that was `supplied` lately, and what the patient `takesNow`, each with its substances. */
export const readMedicines = ({
  reference,
  lines,
  products,
  supplies,
  shared,
  catalogue,
  today,
}) => {
  const medicines = products.map(product => ({
    ...substancesOf(reference, product),
    product,
    productId: product.id,
    name: productLabel(product),
    isShared: false,
    supplies: supplies.filter(supply => supply.productId === product.id),
  }));
  const supplied = medicines.filter(medicine => medicine.supplies.length > 0);
  const stillTaken = supplied
    .filter(one => one.supplies.some(supply => supply.item) || mayBeMedicine(one))
    .filter(one => isStillTaken(one.product, one.supplies, today))
    .map(one => {
      const { on, item } = one.supplies.at(-1);
      return { ...one, suppliedOn: on, repeatsLeft: item?.repeatsLeft };
    })
    .sort((one, other) => other.suppliedOn.localeCompare(one.suppliedOn));
  const ownList = shared.medicines
    .map(medicine => ({
      ...readOwnMedicine(reference, medicine, catalogue),
      product: medicine,
      name: productLabel(medicine),
      isShared: true,
    }))
    .filter(own => !stillTaken.some(taken => isSameMedicine(taken, own)));

  return {
    items: lines.map(line => ({
      ...line,
      ...medicines.find(medicine => medicine.productId === line.productId),
      isItem: true,
    })),
    supplied,
    takesNow: [...stillTaken, ...ownList],
  };
};
