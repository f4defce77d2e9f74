import { finished } from 'node:stream/promises';
import { promisify } from 'node:util';
import { Refusal, TooLarge, Unavailable } from '@ambervial/domain/errors';
import { LIMITS, MEGABYTE } from '@ambervial/domain/limits';
import { MINUTE_MS } from '@ambervial/domain/time';
import express from 'express';
import multer from 'multer';
import { fairQueue } from '../../fairQueue.js';
import { log } from '../../log.js';
import { uploadStorage } from '../uploadStorage.js';

// A person's further uploads stay unread, which bounds their share of the disk. Nobody waits for another person.
const inTurn = fairQueue({ atOnce: Infinity, perCaller: LIMITS.uploadsAtOnce, waitMs: MINUTE_MS });

const awaitTurn = (request, response, next) => {
  inTurn(request.person.id, () => {
    if (!response.destroyed) {
      next();
    }
    return finished(response).catch(() => undefined);
  }).catch(next);
};

const asRefusal = (error, megabytes) => {
  if (error.status === 413 || error.code === 'LIMIT_FILE_SIZE') {
    return new TooLarge(undefined, { megabytes });
  }
  if (['open', 'write'].includes(error.syscall) && error.code !== 'EBADF') {
    log.error({ error }, 'upload not stored');
    return new Unavailable();
  }
  return new Refusal('errors.unreadable');
};

const within = (megabytes, parser) => {
  const parse = promisify(parser(megabytes * MEGABYTE));
  return async (request, response, next) => {
    await parse(request, response).catch(error => Promise.reject(asRefusal(error, megabytes)));
    next();
  };
};

const readUpload = ({ field, megabytes }) => [
  awaitTurn,
  within(megabytes, fileSize =>
    multer({
      storage: uploadStorage,
      defParamCharset: 'utf8',
      limits: { fileSize, files: 1, fields: 10 },
    }).single(field),
  ),
  (request, response, next) =>
    next(request.file?.size ? undefined : new Refusal('errors.fileMissing', {}, { field })),
];

/** Reads a JSON body, or the form of a route's `upload`, within its limit. */
export const readBody = upload =>
  upload ? readUpload(upload) : within(LIMITS.jsonMegabytes, limit => express.json({ limit }));
