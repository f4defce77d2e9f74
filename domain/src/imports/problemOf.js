import { Refusal } from '../errors.js';

/** A refusal as plain data, to be stored and worded later in its reader's language. Any other error is thrown on. */
export const problemOf = error => {
  if (!(error instanceof Refusal)) {
    throw error;
  }
  const { code, values, field, details } = error;
  return { code, values, field, ...details };
};
