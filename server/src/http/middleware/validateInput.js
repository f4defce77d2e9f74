import { randomUUID } from 'node:crypto';
import { found } from '@ambervial/domain/errors';
import { id } from '@ambervial/domain/schemas/fields';
import { translatorFor } from '../../translate.js';
import { languageOf } from '../languageOf.js';
import { validate } from '../validate.js';

// Every path parameter is an id, and a malformed one names no row.
const readParams = params =>
  Object.fromEntries(
    Object.entries(params).map(([name, value]) => [name, found(id.safeParse(value).data)]),
  );

/** Sets `request.input` to what the route's schemas let through, which is all that its handler sees, and the language. */
export const validateInput = route => (request, response, next) => {
  const language = languageOf(request);
  const t = translatorFor(language);
  const sent = request.body ?? {};
  request.input = {
    params: readParams(request.params),
    query: route.query && validate(route.query, request.query, t),
    body:
      route.body && validate(route.body, route.creates ? { id: randomUUID(), ...sent } : sent, t),
    file: request.file,
    language,
    t,
  };
  next();
};
