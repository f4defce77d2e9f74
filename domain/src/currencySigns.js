// Not left to Intl: Hermes has no narrow signs, so a tablet would say US$ where its receipt says $.
// Signs that Lato lacks, such as the rouble's, are left out.
const CURRENCIES_BY_SIGN = {
  $: 'ARS AUD BBD BMD BND BSD BZD CAD CLP COP CUP DOP FJD GYD HKD JMD KYD LRD MXN NAD NZD SBD SGD SRD TTD TWD USD UYU XCD',
  '€': 'EUR',
  '£': 'FKP GBP GIP SHP',
  '¥': 'CNY JPY',
  'GH₵': 'GHS',
  '₦': 'NGN',
  '₹': 'INR',
  '₺': 'TRY',
  '₫': 'VND',
  '₱': 'PHP',
  '₩': 'KRW',
  '₪': 'ILS',
  '₴': 'UAH',
  '₸': 'KZT',
  '฿': 'THB',
  '₡': 'CRC',
  '₲': 'PYG',
  '₭': 'LAK',
  '₮': 'MNT',
  'F\u00a0CFA': 'XOF',
  FCFA: 'XAF',
  kr: 'DKK ISK NOK SEK',
  R: 'ZAR',
  R$: 'BRL',
  RM: 'MYR',
  Rp: 'IDR',
  Rs: 'LKR MUR NPR PKR',
  zł: 'PLN',
};

const SIGNS = new Map(
  Object.entries(CURRENCIES_BY_SIGN).flatMap(([sign, codes]) =>
    codes.split(' ').map(code => [code, sign]),
  ),
);

/** The sign that a currency has at home, or else its code. */
export const signOf = currency => SIGNS.get(currency) ?? currency;
