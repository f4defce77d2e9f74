import assert from 'node:assert/strict';
import { test } from 'node:test';
import { outcomeOf, read } from './support.js';

const FILES = {
  'a monitor’s export with its zone': [
    [
      'Measurement Date|Timezone|SYS(mmHg)|DIA(mmHg)|Pulse(bpm)',
      '2026/03/02 07:10|Asia/Tokyo|141|88|70',
    ],
    ['2026-03-01T22:10 bp 141/88 70'],
  ],
  'dashes for what is missing': [
    [
      'Date|Time|Systolic (mmHg)|Diastolic (mmHg)|Pulse (bpm)|Symptoms|Notes',
      'Mar 2 2026|08:12|124|76|-|-|-',
    ],
    ['2026-03-02T08:12 bp 124/76'],
  ],
  'a pulse with a pressure, and alone': [
    [
      'Date|Heart rate|Systolic|Diastolic|Comments',
      '2026-03-02 07:10:00|70|141|88|Left arm',
      '2026-03-03 07:10:00|64|||',
    ],
    ['2026-03-02T07:10 bp 141/88 70 Left arm', '2026-03-03T07:10 heart_rate 64 bpm'],
  ],
  'several types in a row, with 0 for what was not measured': [
    [
      'Date|BP|Weight in lbs|Blood sugar|Steps',
      '2026-03-02|120 / 80 (66)|180|104 mg/dl|8,500',
      '2026-03-03|0|12 st 8|0|',
    ],
    [
      '2026-03-02 bp 120/80 66',
      '2026-03-02 weight 81.6 kg',
      '2026-03-02 glucose 104 mg/dL',
      '2026-03-02 steps 8500 steps',
      '2026-03-03 weight 79.8 kg',
    ],
  ],
  'a table for each type, and one of something else': [
    [
      'Weight',
      'Date|Time|kg|BMI',
      '02.03.2026|07:10|81,4|26,1',
      '',
      'Date|Time|Sys|Dia|Pulse',
      '03.03.2026|07:15|141|88|70',
      'Date|Time|SpO2',
      '03.03.2026|07:20|97',
    ],
    ['2026-03-02T07:10 weight 81.4 kg', '2026-03-03T07:15 bp 141/88 70', '8 health.file.noReading'],
  ],
  'a header that is repeated, or sorted down': [
    ['2026-03-01|80', 'Date|kg', '2026-03-02|81.400', 'Date|kg', '2026-03-03|8.2E+01'],
    ['2026-03-01 weight 80 kg', '2026-03-02 weight 81.4 kg', '2026-03-03 weight 82 kg'],
  ],
  'columns for morning and evening': [
    [
      'Jour|Tension (matin)|Pouls matin|Tension (soir)|Remarques',
      'mar. 3 mars 2026|135/85|70|128/80|',
    ],
    ['2026-03-03T08:00 bp 135/85 70', '2026-03-03T20:00 bp 128/80'],
  ],
  'French abbreviations and grams per litre': [
    ['Date|Heure|PAS|PAD|Glycémie (g/L)|Moment', '13/03/2026|7h10|135|85|1,05|À jeun'],
    ['2026-03-13T07:10 bp 135/85', '2026-03-13T07:10 glucose 105 mg/dL before'],
  ],
  'a meter’s marks for meals': [
    [
      '#|Date and Time|BGValue[mmol/L]|Meal Marker',
      '1|3/13/2026 1:05:00 PM|8.2|After Meal',
      '2|3/2/2026 12:05:00 AM|5.1|No mark',
    ],
    ['2026-03-13T13:05 glucose 8.2 mmol/L after', '2026-03-02T00:05 glucose 5.1 mmol/L'],
  ],
  'a row for each reading': [
    [
      'Time|Type|Value|Unit',
      '2026-03-02T07:10Z|Blood pressure|120/80|',
      '2026-03-02T07:10Z|Weight|180|lb',
      '2026-03-02T07:10Z|Cholesterol|190|mg/dL',
      '2026-03-02T07:10Z|Weight|12|st',
    ],
    [
      '2026-03-02T07:10 bp 120/80',
      '2026-03-02T07:10 weight 81.6 kg',
      '4 health.file.unknownType',
      '5 health.refused.unit',
    ],
  ],
  'rows that cannot be right': [
    [
      'Date|Sys|Dia|Pulse',
      '2026-03-02|1410|88|',
      '2026-03-02|80|120|',
      '2026-03-02|141||70',
      '2026-02-30|141|88|',
      '2031-03-02|141|88|',
      '|141|88|',
      '2026-03-02|Err|88|',
      '2026-03-02|141|88|700',
    ],
    [
      '2 health.file.range',
      '3 health.refused.diastolic',
      '4 health.file.halfPressure',
      '5 health.file.date',
      '6 health.refused.future',
      '7 health.file.noDate',
      '8 validation.number',
      '9 validation.atMost',
    ],
  ],
  'two columns of one name': [
    ['Date|Sys|Dia|Sys|Dia|kg', '2026-03-02|141|88|130|80|81'],
    ['health.file.twoColumns'],
  ],
  'no header': [['2026-03-02|141|88'], ['health.file.noDateColumn']],
};

for (const [name, [rows, expected]] of Object.entries(FILES)) {
  test(`a file with ${name}`, () => assert.deepEqual(outcomeOf(rows), expected));
}

test('a unit is asked for unless the values can be in one only', () => {
  const outcome = (header, cell, answers) =>
    outcomeOf([`Date|${header}`, `2026-03-02|${cell}`], { answers })
      .join()
      .replace('2026-03-02 ', '');

  assert.equal(outcome('Weight', '130'), 'weight?');
  assert.equal(outcome('Weight', '130', { weight: 'lb' }), 'weight 59 kg');
  assert.equal(outcome('Weight (kg)', '130', { weight: 'lb' }), 'weight 130 kg');
  assert.equal(outcome('Glucose', '5,6'), 'glucose 5.6 mmol/L');
  assert.equal(outcome('Glucose', '104'), 'glucose 104 mg/dL');
  assert.equal(outcome('Glucose', '32'), 'glucose?');
  assert.equal(outcome('Glycémie', '1,10'), 'glucose?');
  assert.equal(outcome('Tension', '13,5/8'), 'bp?');
  assert.equal(outcome('Tension', '13,5/8', { bp: 'cmHg' }), 'bp 135/80');
  assert.equal(outcome('ACR', '12'), 'acr?');
});

test('stones and pounds in two columns are one weight, and a decimal of stones is refused', () => {
  const cells = ['12|11', '12|', '12 st|0', '12 st 11|', '12.8|179', '12.8|'];
  for (const header of ['Stones|Pounds', 'st|lb', 'Weight (st)|Weight (lbs)']) {
    assert.deepEqual(outcomeOf([`Date|${header}`, ...cells.map(row => `2026-03-02|${row}`)]), [
      ...[81.2, 76.2, 76.2, 81.2, 81.2].map(kg => `2026-03-02 weight ${kg} kg`),
      '7 health.file.stones',
    ]);
  }
  assert.deepEqual(outcomeOf(['Date|st|lb|kg', '2026-03-02|12|11|81.3']), [
    '2026-03-02 weight 81.3 kg',
  ]);
});

test('of a shared monitor’s readings, only the person’s own are taken', () => {
  const rows = ['Date|User|Sys|Dia', '2026-03-02|1|141|88', '2026-03-02|2|110|70'];
  assert.deepEqual(outcomeOf(rows), ['user?']);
  assert.deepEqual(outcomeOf(rows, { answers: { user: '2' } }), [
    '2026-03-02 bp 110/70',
    '2 health.file.otherUser',
  ]);
});

test('a file without a header is read by its columns’ numbers, and a refusal names its cell', () => {
  const { readings, refused } = read(['2026-03-02|141|88', '2026-03-03|141|8'], {
    hasHeader: false,
    columns: { date: '1', systolic: '2', diastolic: '3' },
  });
  const [{ line, problem }] = refused;
  assert.deepEqual([readings.length, line, problem.field, problem.cell], [1, 2, 'diastolic', '8']);
});
