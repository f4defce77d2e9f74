import { createFormat } from '@ambervial/domain/format';
import { describeRegimen, describeUnits } from '@ambervial/domain/regimens/describe';
import { INSULIN, regimenWith, TAPER } from '../../domain/test/support/regimens';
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

test.each([
  [
    '18 units at 08:00, 10 units at 18:00 · Every day',
    '18 unités à 08:00, 10 unités à 18:00 · Tous les jours',
    INSULIN,
  ],
  [
    '2 tablets for 5 days, then 1 tablet for 5 days · Every day at 08:00',
    '2 comprimés pendant 5 jours, puis 1 comprimé pendant 5 jours · Tous les jours à 08:00',
    { steps: TAPER.steps.slice(2) },
  ],
  [
    '1 tablet · 21 days on, 7 off at 08:00',
    '1 comprimé · 21 jours de prise, 7 de pause à 08:00',
    { schedule: 'cycle', daysOn: 21, daysOff: 7 },
  ],
])('a regimen reads "%s"', (english, french, details) => {
  const wordsIn = language =>
    describeRegimen(regimenWith(details), i18n.getFixedT(language), createFormat({ language }));
  expect(['en', 'fr'].map(wordsIn)).toEqual([english, french]);
});
