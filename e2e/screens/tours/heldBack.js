import { randomUUID } from 'node:crypto';
import { untilHeldBack, visitorAs } from '../../../server/test/support/signingIn.js';
import { press, see, type } from '../steps.js';

const typeEmailThatHadItsCodes = async guide => {
  const email = `${randomUUID().slice(0, 8)}@example.test`;
  await untilHeldBack(visitorAs(email, { address: '127.0.0.1' }).askForCode);
  await type('auth.email', email)(guide);
};

export default [
  {
    name: 'Signing in past the limits',
    largeText: true,
    stops: {
      'Code: no new email': [
        typeEmailThatHadItsCodes,
        press('auth.emailCode'),
        press('auth.sendCode'),
        see('auth.checkEmail'),
      ],
      'Code: the long one': [
        press('common.continue'),
        press('auth.useLongCode'),
        see('auth.longCodeHint'),
      ],
    },
  },
];
