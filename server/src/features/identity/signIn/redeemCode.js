import { Refusal } from '@ambervial/domain/errors';
import { LIMITS } from '@ambervial/domain/limits';
import { LONG_CODE_LENGTH } from '@ambervial/domain/schemas/auth';
import { SignInCode } from '../../../db/models/index.js';
import { isOpenTo, liveCodesOf, triesFieldFor, withLiveCodes } from './codes.js';
import { keyedHash } from './keyedHash.js';
import { sourceCounter } from './sourceCounter.js';
import { sourceHashOf, visitorSource } from './sources.js';

const DAILY = { minutes: 24 * 60, message: 'auth.tooManyWrongCodes' };

const wrongCodes = sourceCounter([
  { name: 'guess', limit: LIMITS.codeGuessesPerDay, ...DAILY },
  { name: 'guess-group', limit: LIMITS.groupCodeGuessesPerDay, wholeGroup: true, ...DAILY },
]);

const voidCodes = rows => SignInCode.destroy({ where: { id: rows.map(({ id }) => id) } });

// It is too long to guess, so it needs no limit, and has none that a stranger could use up.
const redeemLongCode = (config, { email, code }) =>
  withLiveCodes(config, email, async rows => {
    const isRight = rows.some(row => row.longCodeHash?.equals(keyedHash(config, email, code)));
    if (isRight) {
      await voidCodes(rows);
    }
    return isRight;
  });

const redeemSixDigits = async (config, request) => {
  const { email, code } = request;
  const sourceHash = sourceHashOf(config, request);
  // One try is a guess at every code that it is compared with.
  const counted = (await liveCodesOf(config, email)).filter(isOpenTo(sourceHash));
  const isCounted = row => counted.some(({ id }) => id === row.id);

  const check = ({ isAllowed, isHeldBack }) =>
    withLiveCodes(config, email, async rows => {
      const tried = rows.filter(isOpenTo(sourceHash)).filter(isCounted);
      if (isAllowed && tried.some(row => row.codeHash.equals(keyedHash(config, email, code)))) {
        await voidCodes(rows);
        return true;
      }
      // A code that wore out while its caller was held back would show that they have a reserve.
      for (const row of isHeldBack ? [] : tried) {
        await row.decrement(triesFieldFor(sourceHash, row));
      }
      return false;
    });
  return wrongCodes.guess(email, await visitorSource(config, request), check, {
    points: counted.length,
  });
};

/** Uses up a code, and the email's others with it, or refuses. */
export const redeemCode = async (config, request) => {
  const redeem = request.code.length === LONG_CODE_LENGTH ? redeemLongCode : redeemSixDigits;
  if (!(await redeem(config, request))) {
    throw new Refusal('auth.wrongCode', {}, { field: 'code' });
  }
};
