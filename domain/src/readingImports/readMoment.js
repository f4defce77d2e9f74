import { FixedOffsetZone } from 'luxon';
import { Refusal } from '../errors.js';
import { plainDate } from '../schemas/fields.js';
import { monthNamed, SPREADSHEET_DAY_ZERO } from '../sheets/calendar.js';
import { cellText } from '../sheets/cellText.js';
import { DAY_MS, isTimeZone } from '../time.js';

// Only those that mean one thing everywhere. CST, IST and BST do not.
const ZONE_HOURS = { Z: 0, CET: 1, CEST: 2, EST: -5, EDT: -4, MST: -7, MDT: -6, PST: -8, PDT: -7 };
const FIRST_YEAR_OF_LAST_CENTURY = 70;

const HALF_DAY = String.raw`(?: ?([ap])\.? ?m\b\.?)?`;
const TIME_IN_TEXT = new RegExp(
  String.raw`(?:^|[T ,_])(\d\d?)(?::(\d\d)(?::(\d\d)(?:[.,](\d+))?)?| ?h ?(\d\d)?|(?= ?[ap]\.? ?m\b))${HALF_DAY}(.*)`,
  'i',
);
const TIME_WITHOUT_COLON = /(^|\d{4},? )(\d\d?)[.,]?([0-5]\d)(?:\.(\d\d))?(?=( ?[ap]\.?m\.?)?$)/i;
const SHARE_OF_DAY = /^0[.,](\d|25|75|\d{3,})$/;
const FILLERS = /^(at|à|le|of|the)$/i;

/** A zone's name or an offset, as luxon takes it. */
export const readZone = text => {
  const name = text.match(/\p{L}+(\/[\w+-]+)+/u)?.[0];
  if (name && isTimeZone(name)) {
    return name;
  }
  const hours = ZONE_HOURS[text.toUpperCase()];
  const offset = text
    .replace(/[ ()]|UTC|GMT/gi, '')
    .replace('−', '-')
    .replace(/(\d\d)(\d\d)$/, '$1:$2');
  const zone =
    hours === undefined
      ? FixedOffsetZone.parseSpecifier(`UTC${offset}`)
      : FixedOffsetZone.instance(hours * 60);
  if (!zone || Math.abs(zone.offset()) > 14 * 60) {
    throw new Refusal('health.file.zone');
  }
  return zone.name;
};

const dateOf = (year = '', month = '', day = '') => {
  const century = year.length === 2 ? (year < FIRST_YEAR_OF_LAST_CENTURY && '20') || '19' : '';
  return plainDate.safeParse(
    [century + year, month, day].map(part => String(part).padStart(2, '0')).join('-'),
  ).data;
};

const eitherWay = date => ({ dayFirst: date, monthFirst: date, yearFirst: date });

const readDate = text => {
  const words = text
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/(?<=\d)(st|nd|rd|th|er)\b/i, '')
    .split(/[\s.,/\p{Pd}]+/u)
    .filter(word => word && !FILLERS.test(word));
  // A weekday goes by its place, since the French "mar." is Tuesday.
  const parts = words.length === 4 && /^\D+$/.test(words[0]) ? words.slice(1) : words;
  const month = parts
    .filter(part => /\D/.test(part))
    .map(monthNamed)
    .find(Boolean);
  const [first, second, third] = parts.filter(part => /^\d+$/.test(part));
  if (parts.length !== 3 || !first) {
    return {};
  }
  if (month) {
    return eitherWay(
      first.length === 4 ? dateOf(first, month, second) : dateOf(second, month, first),
    );
  }
  return first.length === 4
    ? eitherWay(dateOf(first, second, third))
    : {
        dayFirst: dateOf(third, second, first),
        monthFirst: dateOf(third, first, second),
        yearFirst: dateOf(first, second, third),
        isDotted: text.includes('.'),
      };
};

const wallClock = days =>
  new Date(Date.parse(SPREADSHEET_DAY_ZERO) + Math.round((days * DAY_MS) / 1000) * 1000)
    .toISOString()
    .slice(0, 19);

/** Writes out a Unix time, a spreadsheet's count of days, or a time without its colon. */
const spelledOut = (cell, isTimeColumn) => {
  const number = cell.value ?? cell;
  const isNumber = typeof number === 'number';
  const text = cell.held ?? cellText(number);
  if (/^1\d{9}(\d{3}|\.\d+)?$/.test(text)) {
    return new Date(text < 1e10 ? text * 1000 : Number(text)).toISOString();
  }
  if (/^[2-6]\d{4}([.,]\d+)?$/.test(text)) {
    return wallClock(text.replace(',', '.')).replace('T00:00:00', '');
  }
  if (isTimeColumn && (isNumber ? number >= 0 && number < 1 : SHARE_OF_DAY.test(text))) {
    return wallClock(text.replace(',', '.')).slice(11);
  }
  // A workbook holds 7.10 as 7.1.
  return (isNumber && number < 24 ? number.toFixed(2) : text).replace(
    TIME_WITHOUT_COLON,
    (all, year, hour, minute, second = '00') =>
      year || isTimeColumn ? `${year}${hour}:${minute}:${second}` : all,
  );
};

const readTime = ([, hours, minutes, second = 0, fraction = '', minutesAfterH, half]) => {
  const [hour, minute] = [Number(hours), Number(minutes ?? minutesAfterH ?? 0)];
  if (hour > (/a/i.test(half ?? '') ? 12 : 23) || minute > 59 || second > 59) {
    throw new Refusal('health.file.time');
  }
  return {
    hour: half ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : hour,
    minute,
    second: Number(second),
    millisecond: Number(fraction.padEnd(3, '0').slice(0, 3)),
  };
};

/**
 * What a cell says of when a reading was taken: its `time`, its `zone`, and its `date` as read `dayFirst`,
 * `monthFirst` and `yearFirst`. Each may be missing.
 */
export const readMoment = (cell, { isTimeColumn }) => {
  const text = spelledOut(cell, isTimeColumn);
  const clock = text.match(TIME_IN_TEXT);
  const [before, after] = [text.slice(0, clock?.index).trim(), clock?.at(-1).trim()];
  const isDateLast = !before && /\d[ ./-][\d\p{L}]|\p{L} \d/u.test(after ?? '');
  const [written, zone] = isDateLast ? [after] : [before, after];
  const date = written && readDate(written);
  if (date && !(date.dayFirst ?? date.monthFirst)) {
    throw new Refusal(isTimeColumn && !clock ? 'health.file.time' : 'health.file.date');
  }
  return {
    ...(date && { date: { ...date, written, isHeld: Boolean(cell.held) } }),
    ...(clock && { time: readTime(clock) }),
    ...(zone && { zone: readZone(zone) }),
  };
};
