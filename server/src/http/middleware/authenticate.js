import { SignedOut } from '@ambervial/domain/errors';
import { id } from '@ambervial/domain/schemas/fields';
import { findCaller } from '../../features/identity/caller/queries.js';

/** Sets `request.caller` from the token and the membership that the request names. */
export const authenticate = async (request, response, next) => {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const named = request.headers['x-membership-id'];
  const caller = token && (await findCaller(token, named && id.safeParse(named).data));
  if (!caller) {
    throw new SignedOut();
  }
  request.caller = { ...caller, namesMembership: Boolean(named) };
  next();
};
