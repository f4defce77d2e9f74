import { createFormat } from '@ambervial/domain/format';
import { describeUnits } from '@ambervial/domain/regimens/describe';
import i18n from '../../src/i18n';

test.each([
  ['en', 0.5, 'tablet', '½ tablet'],
  ['en', 1.25, 'tablet', '1¼ tablets'],
  ['en', 0.3, 'tablet', '0.3 tablets'],
  ['en', 2.5, 'ml', '2.5 ml'],
  ['fr', 1.5, 'tablet', '1½ comprimé'],
  ['fr', 2, 'tablet', '2 comprimés'],
])('in %s, %s of the unit %s reads as "%s"', (language, count, unit, words) => {
  const format = createFormat({ language, timeZone: 'UTC' });
  expect(describeUnits(count, unit, i18n.getFixedT(language), format)).toBe(words);
});
