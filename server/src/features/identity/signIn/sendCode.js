import { Refusal, TooMany } from '@ambervial/domain/errors';
import { LIMITS } from '@ambervial/domain/limits';
import { sendMail } from '../../../mail.js';
import { networkOf } from '../quotas/networkOf.js';
import { attemptCounter } from './attempts.js';
import { CODE_MINUTES, createCode, isOpenTo, liveCodesOf, withLiveCodes } from './codes.js';
import { keyedHash } from './keyedHash.js';
import { sourceCounter } from './sourceCounter.js';
import { addressSource, sourceHashOf } from './sources.js';

const HOURLY = { minutes: 60, message: 'auth.tooManyCodes' };

const codesSent = sourceCounter([
  { name: 'code', limit: LIMITS.codesPerHour, ...HOURLY },
  { name: 'code-group', limit: LIMITS.groupCodesPerHour, wholeGroup: true, ...HOURLY },
]);

const codesFromAddress = attemptCounter({
  name: 'address-code',
  limit: LIMITS.addressCodesPerHour,
  minutes: 60,
  message: 'quotas.addressCodes',
});

// The limit holds only while the mailbox has a code that the caller can use, so nobody can leave its owner without one.
const createCodeWithinLimit = async (config, request) => {
  const { email } = request;
  const sourceHash = sourceHashOf(config, request);
  try {
    const takeBack = await codesSent.count(email, addressSource(config, request));
    return { ...(await createCode(config, email, sourceHash)), takeBack };
  } catch (error) {
    if (!(error instanceof TooMany)) {
      throw error;
    }
    return withLiveCodes(config, email, codes =>
      codes.some(isOpenTo(sourceHash))
        ? Promise.reject(error)
        : createCode(config, email, sourceHash),
    );
  }
};

const mailCode = async ({ email, language }, { code, longCode }) => {
  const { isRefused } = await sendMail({
    to: email,
    language,
    template: 'auth.codeMail',
    values: { code, longCode: longCode.match(/.{4}/g).join('-'), minutes: CODE_MINUTES },
  });
  if (isRefused) {
    throw new Refusal('auth.emailRefused', {}, { field: 'email' });
  }
};

const createAndMailCode = async (config, request) => {
  const { row, takeBack, ...codes } = await createCodeWithinLimit(config, request);
  try {
    await mailCode(request, codes);
  } catch (error) {
    // A code that nobody got must neither count nor pass for one that is in the mailbox.
    await row.destroy();
    await takeBack?.();
    throw error;
  }
};

const hasOwnCode = async (config, request) => {
  const sourceHash = sourceHashOf(config, request);
  const codes = await liveCodesOf(config, request.email);
  return codes.some(row => row.sourceHash?.equals(sourceHash) && row.triesLeft > 0);
};

/** Mails a new code, and leaves earlier ones working. It never looks at whether the email has an account. */
export const sendCode = async (config, request) => {
  const network = keyedHash(config, 'network', networkOf(request.address));
  const takeBack = await codesFromAddress.count(network).catch(async error => {
    // Someone who asks again after a lost reply is sent on to the code that they have.
    const hasCode = error instanceof TooMany && (await hasOwnCode(config, request));
    throw hasCode ? new TooMany('auth.tooManyCodes', error.values) : error;
  });
  try {
    await createAndMailCode(config, request);
  } catch (error) {
    // Mail to made-up addresses harms the sender's name, so it counts.
    if (error.code !== 'auth.emailRefused') {
      await takeBack();
    }
    throw error;
  }
  return { expiresInMinutes: CODE_MINUTES };
};
