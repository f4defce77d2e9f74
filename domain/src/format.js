import { DateTime } from 'luxon';
import { signOf } from './currencySigns.js';
import { withFirstDay } from './french.js';
import { COST_PLACES, placesOf, toMoney } from './money.js';
import { inZone } from './time.js';

// British English puts the day first and uses the 24-hour clock, as medicine labels do.
export const LOCALES = { en: 'en-GB', fr: 'fr-FR' };

const isPlainDate = value => typeof value === 'string' && value.length === 'YYYY-MM-DD'.length;

const asTitle = text => text[0].toUpperCase() + text.slice(1);

/** Words for numbers, money and time, on screens and in documents. A plain date reads the same in every zone. */
export const createFormat = ({ language, timeZone, currency: ownCurrency }) => {
  const locale = LOCALES[language];
  const numberFormats = new Map();

  const formatNumber = (value, options) => {
    const key = JSON.stringify(options);
    if (!numberFormats.has(key)) {
      numberFormats.set(key, new Intl.NumberFormat(locale, options));
    }
    const text = numberFormats.get(key).format(Number(value));
    // A hyphen, and the narrow space that groups French digits, are easily missed in small type.
    return text.replace('-', '−').replaceAll('\u202f', '\u00a0');
  };
  // Every platform writes euros alike, so the euro shows where a language puts its sign.
  const formatMoney = (value, currency, maximumFractionDigits) =>
    formatNumber(value, {
      style: 'currency',
      currency: 'EUR',
      minimumFractionDigits: placesOf(currency),
      maximumFractionDigits,
    })
      .replace('€', () => signOf(currency))
      .replace(/(\p{L})(\d)/u, '$1\u00a0$2');
  const timeAs = options => value => {
    const text = (
      isPlainDate(value) ? DateTime.fromISO(value, { zone: 'utc' }) : inZone(value, timeZone)
    ).toLocaleString(options, { locale });
    return language === 'fr' ? withFirstDay(text) : text;
  };
  const date = timeAs(DateTime.DATE_MED);
  const time = timeAs({ hour: '2-digit', minute: '2-digit' });
  const dateTime = timeAs({ ...DateTime.DATE_MED, hour: '2-digit', minute: '2-digit' });
  const longDay = timeAs({ weekday: 'long', day: 'numeric', month: 'long' });
  const longMonth = timeAs({ month: 'long', year: 'numeric' });

  return {
    number: (value, places = 2) => formatNumber(value, { maximumFractionDigits: places }),
    percent: (share, places = 0) =>
      formatNumber(share, { style: 'percent', maximumFractionDigits: places }),
    money: (value, currency = ownCurrency) =>
      formatMoney(toMoney(value, currency), currency, placesOf(currency)),
    unitCost: (value, currency = ownCurrency) => formatMoney(value, currency, COST_PLACES),
    date,
    period: ({ from, to }) => (from === to ? date(to) : `${date(from)} – ${date(to)}`),
    dayMonth: timeAs({ day: 'numeric', month: 'short' }),
    monthYear: timeAs({ month: 'short', year: 'numeric' }),
    weekday: timeAs({ weekday: 'short' }),
    longDay,
    dayTitle: value => asTitle(longDay(value)),
    monthTitle: value => asTitle(longMonth(value)),
    time,
    dateTime,
    timeSpan: (from, to) =>
      `${dateTime(from)} – ${(date(from) === date(to) ? time : dateTime)(to)}`,
  };
};
