import { Refusal } from '@ambervial/domain/errors';
import { z } from 'zod';

// A cursor holds the keys of a page's last row as PostgreSQL writes them, since a Date would lose their microseconds.

export const cursorAfter = keys => Buffer.from(JSON.stringify(keys)).toString('base64url');

export const readCursor = (cursor, length) => {
  try {
    return z
      .array(z.string())
      .length(length)
      .parse(JSON.parse(Buffer.from(cursor, 'base64url')));
  } catch {
    throw new Refusal('validation.invalid', {}, { field: 'cursor' });
  }
};
