import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { found, Refusal, TooLarge } from '@ambervial/domain/errors';
import { LIMITS, MEGABYTE } from '@ambervial/domain/limits';
import { describeIssue } from '@ambervial/domain/schemas/describeIssue';
import { id } from '@ambervial/domain/schemas/fields';
import express from 'express';
import multer from 'multer';

const MOST_FIELD_ERRORS = 50;

export const validate = (schema, input, t) => {
  const { data, error } = schema.safeParse(input, { error: describeIssue(t) });
  if (!error) {
    return data;
  }
  const issues = error.issues.slice(0, MOST_FIELD_ERRORS);
  const fields = Object.fromEntries(
    issues.toReversed().map(issue => [issue.path.join('.'), issue.message]),
  );
  const [{ params, path, message }] = issues;
  throw params?.code
    ? new Refusal(params.code, params.values, { details: { fields } })
    : new Refusal(
        'errors.invalid',
        { field: path.join('.') || 'JSON', problem: message },
        { details: { fields } },
      );
};

const bodyReader = upload => {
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

  return async (request, response) => {
    await parse(request, response).catch(error => {
      throw error.status === 413 || error.code === 'LIMIT_FILE_SIZE'
        ? new TooLarge(undefined, { megabytes })
        : new Refusal('errors.unreadable');
    });
    if (upload && !request.file?.size) {
      throw new Refusal('errors.fileMissing', {}, { field: upload.field });
    }
    return request.body ?? {};
  };
};

// Every path parameter is an id, and a malformed one names no row.
const readParams = params =>
  Object.fromEntries(
    Object.entries(params).map(([name, value]) => [name, found(id.safeParse(value).data)]),
  );

/** Makes the function that reads a route's input. A handler sees only what the route's schemas let through. */
export const inputReader = route => {
  const readBody = (route.body || route.upload) && bodyReader(route.upload);

  return async (request, response, t) => {
    const sent = readBody && (await readBody(request, response));
    return {
      params: readParams(request.params),
      query: route.query && validate(route.query, request.query, t),
      body:
        route.body && validate(route.body, route.creates ? { id: randomUUID(), ...sent } : sent, t),
      file: request.file,
    };
  };
};
