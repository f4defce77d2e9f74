import { randomUUID } from 'node:crypto';
import { LOGINS } from '../../../dev/seed/logins.js';
import { createPerson } from '../../../server/test/support/people.js';
import { leaveIdle } from '../../support/lock.js';
import { back, close, open, press, see, type } from '../steps.js';

const idle = ({ page }) => leaveIdle(page);

const chooseColleague = ({ page }) => page.getByRole('radio', { checked: false }).last().click();

export default [
  {
    name: 'Sharing a till',
    login: 'pharmacist',
    stops: {
      'Lock: one person': [idle, see('workspaces.lock.title')],
      'Lock: someone else': [press('workspaces.lock.someoneElse')],
      'SignIn: from the lock': [press('common.continue'), see('auth.backToLock')],
      'Lock: nobody’s session is open': [press('auth.backToLock')],
      'Lock: a colleague': [
        press('workspaces.lock.someoneElse'),
        type('auth.email', LOGINS.cashier.email),
        type('auth.password', LOGINS.cashier.password),
        press('auth.signIn'),
        see('workspaces.title'),
        idle,
        see('workspaces.lock.title'),
        chooseColleague,
      ],
    },
  },
  {
    name: 'A first run',
    login: () =>
      createPerson({
        email: `${randomUUID().slice(0, 8)}@example.test`,
        fullName: null,
        passwordHash: null,
      }),
    stops: {
      FirstRun: [
        type('auth.fullName', 'Ada Obi'),
        type('auth.password', LOGINS.newcomer.password),
        press('auth.getStarted'),
        see('workspaces.firstRun.title'),
      ],
      'FirstRun: joining': [open('workspaces.firstRun.join')],
      'CreatePharmacy: from the first run': [close, open('workspaces.firstRun.open')],
      'Today: after skipping': [back, press('workspaces.firstRun.skip'), see('today.empty')],
    },
  },
].map(tour => ({ ...tour, largeText: true }));
