/**
 * A failure that the person can act on. `code` is its key in domain/messages and `values` fill it in.
 * `field` puts the message beside one input; `details` travel with the reply.
 */
export class Refusal extends Error {
  status = 422;

  constructor(code, values = {}, { field, details } = {}) {
    super(code);
    Object.assign(this, { code, values, field, details });
  }
}

const refusalWith = (status, defaultCode) =>
  class extends Refusal {
    status = status;

    constructor(code = defaultCode, ...rest) {
      super(code, ...rest);
    }
  };

export const SignedOut = refusalWith(401, 'errors.signedOut');
export const NotAllowed = refusalWith(403, 'errors.notAllowed');
export const NotFound = refusalWith(404, 'errors.notFound');
export const Conflict = refusalWith(409, 'errors.conflict');
export const TooLarge = refusalWith(413, 'errors.tooLarge');
export const TooMany = refusalWith(429, 'errors.tooManyRequests');
export const Unavailable = refusalWith(503, 'errors.unavailable');

/** A row outside the caller's scope reads as missing, so its existence does not leak. */
export const found = row => {
  if (!row) {
    throw new NotFound();
  }
  return row;
};
