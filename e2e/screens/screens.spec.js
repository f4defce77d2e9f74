import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setSurroundings } from '../support/actions.js';
import { VIEWPORTS } from '../support/chromium.js';
import { expect, test } from '../support/fixtures.js';
import { demoLogin } from '../support/openApp.js';
import { changeAnswers } from './answers.js';
import { accessProblems, textProblems } from './checks.js';
import { createGuide } from './guide.js';
import { textsIn } from './texts.js';

const TOURS = new URL('tours/', import.meta.url);
const SCREENS = new URL('../../src/screens/', import.meta.url);

/**
 * Each file lists tours: `{name, login, sizes, largeText, once, surroundings, stops}`.
 * `login` names a demo login or makes a client. A tour made `once` is in French only.
 * `stops` maps "Screen" or "Screen: what is open" to the steps that lead there from the stop before.
 */
const tours = (
  await Promise.all(readdirSync(TOURS).map(file => import(new URL(file, TOURS))))
).flatMap(file => file.default);

const sizesOf = ({ sizes = Object.keys(VIEWPORTS) }) =>
  sizes.map(size => ({ size, largeText: false }));
const LARGE_TEXT = ['portrait', 'landscape'].map(size => ({ size, largeText: true }));

const ENGLISH = {
  claim: 'meets WCAG 2.2 AA and fits in English',
  language: 'en',
  viewsOf: sizesOf,
};
const FRENCH = {
  claim: 'meets WCAG 2.2 AA and fits in French, with long names and large amounts',
  language: 'fr',
  stretch: true,
  viewsOf: tour => [...sizesOf(tour), ...(tour.largeText ? LARGE_TEXT : [])],
};
const passesOf = ({ once }) => (process.env.THOROUGH && !once ? [ENGLISH, FRENCH] : [FRENCH]);

const show = async ({ page, settle }, { size, largeText }) => {
  await Promise.all([page.setViewportSize(VIEWPORTS[size]), setSurroundings(page, { largeText })]);
  await settle();
};

const saveScreenshot = (page, stop, language, { size, largeText }) => {
  const name = `${stop.replace(/\W+/g, '-')}.${language}.${size}${largeText ? '-200' : ''}.png`;
  return page.screenshot({
    path: join(process.env.SCREENSHOTS_DIR, name),
    style: '#drawer { display: none }',
  });
};

test.use({ seeded: true });

for (const tour of tours) {
  for (const { claim, language, stretch, viewsOf } of passesOf(tour)) {
    test(`${tour.name}: ${claim}`, async ({ openTablet }) => {
      test.slow();
      const { login, trouble, surroundings, onOverview } = tour;
      const views = viewsOf(tour);
      const [home] = views;
      const texts = textsIn(language);
      const client = await (typeof login === 'string' ? demoLogin(login) : login?.());
      const page = await openTablet(client, {
        locale: language,
        viewport: VIEWPORTS[home.size],
        surroundings,
        onOverview,
        prepare: opening => changeAnswers(opening, { language, stretch, trouble }),
      });
      const guide = createGuide(page, texts, tour);
      await page.getByRole('heading').first().waitFor();

      for (const [stop, steps] of Object.entries(tour.stops)) {
        for (const step of steps) {
          await test.step(stop, () => step(guide));
        }
        for (const view of views) {
          await (view === home ? guide.settle() : show(guide, view));
          const problems = [
            ...(await textProblems(page, texts)),
            ...(view === home ? await accessProblems(page) : []),
          ];
          expect.soft(problems, `${stop} ${JSON.stringify(view)}`).toEqual([]);
          if (process.env.SCREENSHOTS_DIR) {
            await saveScreenshot(page, stop, language, view);
          }
        }
        if (views.length > 1) {
          await show(guide, home);
        }
      }
    });
  }
}

test('every registered screen has a stop', () => {
  const registered = readdirSync(SCREENS, { recursive: true })
    .filter(file => file.endsWith('screens.js'))
    .flatMap(file => readFileSync(new URL(file, SCREENS), 'utf8').match(/\w+(?=: \w+Screen)/g));
  const visited = tours.flatMap(tour => Object.keys(tour.stops)).map(stop => stop.split(':')[0]);

  expect(registered).toContain('Today');
  expect(registered.filter(screen => !visited.includes(screen))).toEqual([]);
});
