import { Conflict, NotFound, Refusal, Unavailable } from '@ambervial/domain/errors';
import {
  ConnectionError,
  DatabaseError,
  ForeignKeyConstraintError,
  UniqueConstraintError,
} from 'sequelize';
import { log } from '../../log.js';
import { translatorFor } from '../../translate.js';
import { languageOf } from '../languageOf.js';

// PostgreSQL's error codes, and classes of them.
const NUMBER_OUT_OF_RANGE = '22003';
const BAD_VALUE = /^22/;
const TIMED_OUT = ['55P03', '57014'];
const WORTH_RETRYING = /^(08|25P03|40|53|57)/;

const asRefusal = error => {
  if (error instanceof UniqueConstraintError || error instanceof ForeignKeyConstraintError) {
    return new Conflict();
  }
  if (error instanceof URIError) {
    return new NotFound();
  }
  const { code, severity } = error.original ?? {};
  if (TIMED_OUT.includes(code)) {
    return new Unavailable('errors.tookTooLong');
  }
  // A database error without a severity came from the connection, not from PostgreSQL.
  if (
    error instanceof ConnectionError ||
    error.code === 'ERR_STREAM_PREMATURE_CLOSE' ||
    (error instanceof DatabaseError && !severity) ||
    WORTH_RETRYING.test(code)
  ) {
    return new Unavailable();
  }
  if (code === NUMBER_OUT_OF_RANGE) {
    return new Refusal('errors.numberTooLarge');
  }
  return BAD_VALUE.test(code)
    ? new Refusal('errors.unreadable')
    : { status: 500, code: 'errors.unexpected' };
};

// Express knows an error handler by its four parameters.
export const handleError = (error, request, response, _next) => {
  const { status, code, values, field, details } =
    error instanceof Refusal ? error : asRefusal(error);
  if (!(error instanceof Refusal)) {
    log[status === 500 ? 'error' : 'warn']({ error, route: request.route?.path }, 'request failed');
  }
  if (response.headersSent) {
    // Cutting the connection stops a partial download from passing for a whole one.
    response.destroy();
    return;
  }
  const message = translatorFor(languageOf(request))(code, values);
  response
    .status(status)
    .json({ code, message, ...(field && { fields: { [field]: message } }), ...details });
};
