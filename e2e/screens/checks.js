import axe from 'axe-core';
import { readPage } from './readPage.js';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const RAW_VALUES = [
  /[\da-f]{8}-[\da-f]{4}-/,
  /\d{4}-\d\d-\d\d/,
  /\b[a-z]+_[a-z_]+\b/,
  /\b(undefined|null|NaN|Infinity|true|false|Invalid Date\w*)\b|\[object|{{/,
];

export const accessProblems = async page => {
  if (await page.evaluate(() => !window.axe)) {
    await page.evaluate(axe.source);
  }
  const violations = await page.evaluate(
    async options => (await window.axe.run({ exclude: '#drawer' }, options)).violations,
    { runOnly: WCAG_22_AA, resultTypes: ['violations'] },
  );
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
};

/** Raw values, and text that cannot be read whole. A preview of what someone wrote may end in an ellipsis. */
export const textProblems = async (page, texts) =>
  (await page.evaluate(readPage)).flatMap(({ text, flaw }) => {
    if (RAW_VALUES.some(raw => raw.test(text)) || text.split(' ').some(texts.isKey)) {
      return `raw value: ${text}`;
    }
    if (texts.pattern('common.crash.title').test(text)) {
      return 'the screen crashed';
    }
    return flaw && (flaw !== 'shortened' || texts.isOurs(text)) ? `${flaw}: ${text}` : [];
  });
