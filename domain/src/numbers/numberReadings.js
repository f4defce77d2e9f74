import Big from 'big.js';
import { CURRENCIES } from '../money.js';

const SIGN = `(?:[A-Z]{0,2}\\p{Sc}|${CURRENCIES.join('|')}|F? ?CFA|[KTU]?Shs?|D[AHT]|Rs?|Fr?|/[=-])\\.?`;
const CURRENCY_SIGNS = new RegExp(`^${SIGN} ?| ?${SIGN}$`, 'giu');

const patternFor = (decimalMark, groupMark) =>
  new RegExp(
    `^(-?)(?=[.,]?\\d)(\\d*|[1-9]\\d{0,2}(?:[${groupMark}]\\d\\d)*(?:[${groupMark} '’]\\d{3})+)(?:[${decimalMark}](\\d*))?(e[+-]?\\d\\d?)?$`,
    'i',
  );

const CONVENTIONS = Object.entries({
  decimalPoint: patternFor('.', ','),
  decimalComma: patternFor(',', '.'),
});

/** What a written number is worth under each convention that can read it: "1.234" has two readings. */
export const numberReadings = text => {
  const bare = text.normalize('NFKC').replace(CURRENCY_SIGNS, '');
  return CONVENTIONS.flatMap(([convention, pattern]) => {
    const [match, sign, whole, fraction = '', exponent = ''] = bare.match(pattern) ?? [];
    return match
      ? [
          {
            convention,
            value: Big(`${sign}0${whole.replace(/\D/g, '')}.${fraction}0${exponent}`).toFixed(),
          },
        ]
      : [];
  });
};
