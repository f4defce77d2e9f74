import { expect } from '@playwright/test';
import { setSurroundings } from '../support/actions.js';
import { section, see } from './steps.js';

const SIGNS = {
  empty: () => {},
  loading: ({ loading }) => expect(loading.first()).toBeVisible(),
  failed: see('errors.unexpected'),
  offline: async guide => {
    await setSurroundings(guide.page, { offline: true });
    await see('common.noConnection')(guide);
  },
};

/** Tours of `sections` while they load, fail and are offline for `login`, and as `emptyLogin` finds them. */
export const stateTours = ({ name, sections, login, emptyLogin, ...tour }) =>
  Object.entries(SIGNS).map(([state, expectSign]) => ({
    ...tour,
    once: true,
    name: `${name}, ${state}`,
    ...(state === 'empty' ? { login: emptyLogin } : { login, trouble: state }),
    stops: Object.fromEntries(
      sections.map(screen => [`${screen}: ${state}`, [section(screen), expectSign]]),
    ),
  }));
