import { promisify } from 'node:util';
import { Refusal, TooLarge } from '@ambervial/domain/errors';
import { LIMITS, MEGABYTE } from '@ambervial/domain/limits';
import express from 'express';
import multer from 'multer';

/** Reads a JSON body, or the form of a route's `upload`, within its limit. */
export const readBody = upload => {
  const megabytes = upload?.megabytes ?? LIMITS.jsonMegabytes;
  const bytes = megabytes * MEGABYTE;
  const parse = promisify(
    upload
      ? multer({
          defParamCharset: 'utf8',
          limits: { fileSize: bytes, files: 1, fields: 10 },
        }).single(upload.field)
      : express.json({ limit: bytes }),
  );

  return async (request, response, next) => {
    await parse(request, response).catch(error => {
      throw error.status === 413 || error.code === 'LIMIT_FILE_SIZE'
        ? new TooLarge(undefined, { megabytes })
        : new Refusal('errors.unreadable');
    });
    if (upload && !request.file?.size) {
      throw new Refusal('errors.fileMissing', {}, { field: upload.field });
    }
    next();
  };
};
