import { Refusal } from '../errors.js';

/** A refusal as plain data, to be stored and worded later in its reader's language. Any other error is thrown on. */
export const problemOf = error => {
  if (!(error instanceof Refusal)) {
    throw error;
  }
  const { code, values, field, details } = error;
  return { code, values, field, ...details };
};

/** Puts a problem into the reader's language. `labels` is where the messages name the importer's fields. */
export const wordProblem = ({ code, values, field, cell }, t, labels) => ({
  code,
  field,
  message: field
    ? t(cell ? 'imports.atCell' : 'imports.atField', {
        field: t(`${labels}.${field}`),
        cell,
        reason: t(code, values),
      })
    : t(code, values),
});
