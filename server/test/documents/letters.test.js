import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import { signOf } from '@ambervial/domain/currencySigns';
import { CURRENCIES } from '@ambervial/domain/money';
import fc from 'fast-check';
import { pdfTable } from '../../src/documents/pdfTable.js';
import { renderPdf } from '../../src/documents/renderPdf.js';
import { drawnLines } from '../support/drawnLines.js';

const render = (content, more) => renderPdf({ content, ...more });
const draw = async (...document) => drawnLines(await render(...document));
const fontsIn = bytes => new Set(bytes.toString('latin1').match(/(?<=\/FontName \/\w+\+)\S+/g));

const backwards = text => [...text].reverse().join('');

const NAMES = [
  '50 μg β-lactams',
  'Şahin Dvořák Nguyễn Adébáyọ̀ Ɔsɛe',
  'Иванова Παπαδάκη',
  '阿莫西林 陳 さくら',
  'አበበ',
  'राम',
  'สมชาย',
];
// Without ligatures, whose letters PDF.js reads back in the wrong order.
const ARABIC = 'خذ حبة واحدة بعد طعام كل صباح مع كوب ماء بارد لمدة شهر واحد كامل';

test('a document reads no font file until one of its letters needs it', async t => {
  const { mock } = t.mock.method(fs, 'readFileSync');
  const filesRead = () => mock.calls.map(call => call.arguments[0]).join();

  await render(['Dvořák · 2 × 50 μg\nfor 5 days', { text: '−GH₵4.50', bold: true }]);
  assert.doesNotMatch(filesRead(), /\.ttf/);
  await render(['陳']);
  assert.match(filesRead(), /NotoSansSC_400Regular/);
});

test('names keep their letters in plain and bold text, tables, headers and footers', async () => {
  for (const name of NAMES) {
    const lines = await draw([name, { text: [{ text: name, bold: true }] }, pdfTable([name], [])]);
    assert.deepEqual(lines, [name, name, name]);
    assert.deepEqual(await draw([], { header: name }), [name]);
    assert.deepEqual(await draw([], { footer: { columns: [name] } }), [name]);
  }
});

test('accents typed apart from their letters print as the joined ones do', async () => {
  assert.deepEqual(await draw(['Nguyễn'.normalize('NFD')]), ['Nguyễn']);
});

test('every currency’s sign prints in the typeface of the screens, also inside a chart', async () => {
  const signs = [
    ...new Set(
      CURRENCIES.map(signOf)
        .join('')
        .replace(/[\w\s]/g, ''),
    ),
  ].join('');
  const svg = `<svg width="400" height="20"><text y="15" font-size="9">${signs}</text></svg>`;

  assert.match(signs, /(?=.*₵)(?=.*₦)(?=.*₹)/);
  for (const content of [signs, { svg }]) {
    const bytes = await render([content]);
    assert.deepEqual(await drawnLines(bytes), [signs]);
    assert.deepEqual(fontsIn(bytes), new Set(['Lato-Regular']));
  }
});

test('Arabic and Hebrew run from the right, while their numbers and Latin words run from the left', async () => {
  const cases = {
    'محمد بن سعيد': backwards('محمد بن سعيد'),
    'דוד כהן': backwards('דוד כהן'),
    'شارع ١٢٣': `١٢٣ ${backwards('شارع')}`,
    'دواء 12.5 ملغ': `${backwards('ملغ')} 12.5 ${backwards('دواء')}`,
    'دواء (Panadol Extra) جديد': `${backwards('جديد')} (Panadol Extra) ${backwards('دواء')}`,
    'Served by محمد سعيد at noon': `Served by ${backwards('محمد سعيد')} at noon`,
  };
  assert.deepEqual(await draw(Object.keys(cases)), Object.values(cases));
});

test('Arabic that wraps starts on the top line, wherever it stands', async () => {
  const narrow = { columns: [{ text: ARABIC, width: 90 }] };
  const places = [
    [[narrow]],
    [[{ bold: true, fontSize: 14, table: { widths: [120], body: [[ARABIC]] } }]],
    [[ARABIC], { pageSize: { width: 180, height: 'auto' } }],
    [[], { pageMargins: 90, footer: narrow }],
  ];
  for (const place of places) {
    const lines = await draw(...place);
    assert.ok(lines.length >= 3 && lines.length <= 5, `${lines.length} lines`);
    assert.equal(lines.map(backwards).join(' '), ARABIC);
  }
});

test('any mix of scripts, marks and controls makes a document', async () => {
  const unit = fc.constantFrom(...'aμ1١ (.\n\tلامـًّשָׁकि्र陳ก้💊\u0300\u200c\u200d\u202e\u2067\ufe0f');
  await fc.assert(
    fc.asyncProperty(fc.array(fc.string({ unit, maxLength: 30, size: 'max' })), async texts => {
      assert.equal((await draw([...texts, 'End'])).at(-1), 'End');
    }),
    { seed: 5, numRuns: 10 },
  );
});
