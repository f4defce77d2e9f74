import { SignedOut } from '@ambervial/domain/errors';
import { id } from '@ambervial/domain/schemas/fields';
import { checkToken } from '../../features/identity/caller/checkToken.js';

/** Sets `request.caller` from the token and the membership that the request names. */
export const authenticate = async (request, response, next) => {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const named = request.headers['x-membership-id'];
  if (!token) {
    throw new SignedOut();
  }
  const membershipId = named && id.safeParse(named).data;
  const caller = await checkToken({ token, membershipId, address: request.ip });
  request.caller = { ...caller, namesMembership: Boolean(named) };
  next();
};
