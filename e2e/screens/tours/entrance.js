import { randomUUID } from 'node:crypto';
import { createPerson } from '../../../server/test/support/people.js';
import { open, press, section, see, type } from '../steps.js';

export default [
  {
    name: 'Signing in',
    stops: {
      SignIn: [],
      'SignIn: nothing typed': [press('auth.signIn')],
      Email: [press('auth.forgotPassword')],
      Code: [
        type('auth.email', `${randomUUID().slice(0, 8)}@example.test`),
        press('auth.sendCode'),
        see('auth.checkEmail'),
      ],
    },
  },
  {
    name: 'Signing up',
    login: () => createPerson({ passwordHash: null }),
    stops: { Welcome: [see('auth.finishSignUp')] },
  },
  {
    name: 'Starting offline',
    login: 'newcomer',
    once: true,
    surroundings: { offline: true },
    stops: { Unreachable: [see('workspaces.unreachable')] },
  },
  {
    name: 'Switching',
    login: 'finance',
    stops: {
      Workspaces: [press('workspaces.switch')],
      'Workspaces: to the personal space': [
        open('workspaces.personal'),
        see('workspaces.private.title'),
      ],
    },
  },
  {
    name: 'Downloading',
    login: 'patient',
    stops: { 'Account: download': [section('Account'), open('account.download.title')] },
  },
].map(tour => ({ ...tour, largeText: true }));
