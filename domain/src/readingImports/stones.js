import { Refusal } from '../errors.js';
import { POUNDS_PER_STONE } from './units.js';

const numberIn = amounts => Number(amounts?.numbers.join('/').replace(',', '.') ?? 0);

/** A row's values, with its stones and the pounds in the next column made one weight. */
export const withStonesAsWeight = ({ stones, ...values }) => {
  const [whole, pounds] = [stones, values.weight].map(numberIn);
  // A larger figure beside the stones is the whole weight, in a unit of its own.
  if (whole === 0 || pounds >= POUNDS_PER_STONE) {
    return values;
  }
  if (stones.unit && stones.unit !== 'lb') {
    return { ...values, weight: stones };
  }
  // People write 12.8 both for 12 st 8 lb and for 12.8 stones.
  if (Number.isNaN(pounds) || !(stones.unit || Number.isInteger(whole))) {
    throw new Refusal('health.file.stones', {}, { field: 'stones' });
  }
  const total = (stones.unit ? whole : whole * POUNDS_PER_STONE) + pounds;
  return { ...values, weight: { numbers: [total], unit: 'lb' } };
};
