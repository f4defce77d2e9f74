import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRandom } from '../../../dev/seed/random.js';
import { inZone, MINUTE_MS } from '../../src/time.js';
import { outcomeOf, read } from './support.js';

const HEADER = 'Date|Time|kg';
const timesOf = (rows, options) =>
  outcomeOf([HEADER, ...rows.map(([date, time]) => [date, time, '80'])], options).map(text =>
    text.replace(' weight 80 kg', ''),
  );
const held = text => ({ isDate: true, shown: text, held: text });

test('ten past seven in Paris is read however it is written', () => {
  const spellings = [
    ['2026-03-02 07:10'],
    ['2026-03-02T06:10:00.000Z'],
    ['2026-03-02 01:10:00 -0500'],
    ['2026-03-02 11:40 GMT+05:30'],
    ['2026-03-02 01:10 EST'],
    ['Monday, March 2nd, 2026 at 7:10 a.m.'],
    ['2 mars 2026 à 7 h 10'],
    ['07:10 2-Mar-26'],
    ['02.03.2026 07.10'],
    ['1772431800000'],
    [1772431800],
    [46083.298611111],
    ['46083', '0,298611'],
    ['20260302', '0710'],
    ['2.3.26', 7.1],
    ['2026-03-02', 710],
    [held('2026-03-02'), held('07:10:00')],
    [held('2026-03-02 00:00:00'), '7:10AM'],
  ];
  for (const row of spellings) {
    assert.deepEqual(
      timesOf([row], { zone: 'Europe/Paris' }),
      ['2026-03-02T06:10'],
      JSON.stringify(row),
    );
  }
});

test('what does not say when is refused', () => {
  assert.deepEqual(
    timesOf([
      ['2 March'],
      ['1.77243E+12'],
      ['2026-03-02', '25:10'],
      ['2026-03-02', '7.5'],
      ['2026-03-02 07:10 IST'],
    ]),
    [
      '2 health.file.date',
      '3 health.file.date',
      '4 health.file.time',
      '5 health.file.time',
      '6 health.file.zone',
    ],
  );
});

test('the order of day and month is taken from the file’s other dates, or else asked', () => {
  assert.deepEqual(timesOf([['02/03/2026'], ['13/03/2026']]), ['2026-03-02', '2026-03-13']);
  assert.deepEqual(timesOf([['02/03/2026'], ['02/13/2026']]), ['2026-02-03', '2026-02-13']);
  assert.deepEqual(timesOf([['03/03/2026']]), ['2026-03-03']);
  assert.deepEqual(timesOf([['02/03/2026']]), ['dateOrder?']);

  const mixed = [['02/03/2026'], ['13/03/2026'], ['03/14/2026']];
  assert.deepEqual(timesOf(mixed), ['dateOrder?']);
  assert.deepEqual(timesOf(mixed, { answers: { dateOrder: 'dayFirst' } }), [
    '2026-03-02',
    '2026-03-13',
    '4 health.file.otherOrder',
  ]);
});

test('a short year is asked about only where it could well come first', () => {
  const rows = [['26/03/02'], ['26/03/14']];
  assert.deepEqual(timesOf(rows), ['dateOrder?']);
  assert.deepEqual(timesOf(rows, { answers: { dateOrder: 'yearFirst' } }), [
    '2026-03-02',
    '2026-03-14',
  ]);
  assert.deepEqual(timesOf([['14/03/26']]), ['2026-03-14']);
});

test('dates that a spreadsheet of another country may have swapped are refused', () => {
  assert.deepEqual(timesOf([[held('2026-02-03')], ['13/03/2026']]), [
    '2026-03-13',
    '2 health.file.swapped',
  ]);
});

test('the half of the day and the zone may stand in another column or in the header', () => {
  assert.deepEqual(
    outcomeOf(['Date|Time (UTC)|AM/PM|kg', '2026-03-02|7:10|PM|80', '2026-03-03|12:10|AM|80'], {
      zone: 'Asia/Tokyo',
    }),
    ['2026-03-02T19:10 weight 80 kg', '2026-03-03T00:10 weight 80 kg'],
  );
});

test('today’s reading without a time is not put in the future', () => {
  assert.equal(read([HEADER, '2027-01-08||80']).readings[0].takenAt, '2027-01-08T08:00:00.000Z');
});

test('a file of any instants, in any zone and style, is read back as written or asked about', () => {
  const { between, pick } = createRandom(18);
  for (let round = 0; round < 200; round++) {
    const zone = pick([
      'Europe/Paris',
      'America/Los_Angeles',
      'Asia/Kathmandu',
      'Australia/Lord_Howe',
    ]);
    const locale = pick(['en', 'fr']);
    const dateStyle = pick([
      'dd/MM/yyyy',
      'M/d/yy',
      'd.M.yyyy',
      'yyyy/MM/dd',
      'ccc d MMM yyyy',
      'MMMM d, yyyy',
    ]);
    const timeStyle = pick(['HH:mm', 'h:mm a', "H'h'mm", 'HH:mm:ss ZZ']);
    const write = instant =>
      [dateStyle, timeStyle].map(style => inZone(instant, zone).toFormat(style, { locale }));
    const rows = Array.from({ length: between(1, 4) }, () =>
      write(Date.UTC(2019, 0) + between(0, 4e6) * MINUTE_MS),
    );

    const { questions, readings } = read([HEADER, ...rows.map(row => [...row, '80'])], { zone });
    const isOpen = /^(dd|M)\//.test(dateStyle) && questions.length > 0;
    assert.deepEqual(
      readings.map(({ takenAt }) => write(takenAt)),
      isOpen ? [] : rows,
    );
  }
});
