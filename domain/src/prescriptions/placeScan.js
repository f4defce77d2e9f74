import { productLabel } from '../products/productLabel.js';
import { mismatchOf } from './generics.js';
import { givenProductOf } from './planSupply.js';

const isScanned = line => line.packs.length > 0;

/**
 * The `line` of the Dispense form that a scanned product supplies, as itself or as a generic, or else the `refusal`.
 * It `mayBeNext` on a new paper if it resembles no line and none still waits for its pack.
 */
export const placeScan = (lines, product) => {
  const mismatch = line => mismatchOf(line.product, product);
  const unscanned = lines.filter(line => !isScanned(line));
  const line =
    lines.find(other => givenProductOf(other).id === product.id) ??
    unscanned.find(other => !mismatch(other));
  if (line) {
    return { line };
  }

  const name = productLabel(product);
  const near = [...unscanned, ...lines].find(other => mismatch(other) !== 'otherMedicine');
  if (!near) {
    return {
      refusal: { code: 'dispensing.scan.notPrescribed', values: { name } },
      mayBeNext: unscanned.length === 0,
    };
  }
  const values = { name, prescribed: productLabel(givenProductOf(near)) };
  return mismatch(near)
    ? { refusal: { code: `prescriptions.refusal.${mismatch(near)}`, values } }
    : { refusal: { code: 'dispensing.scan.otherBrand', values }, isListed: true };
};
