import assert from 'node:assert/strict';
import { testServer } from './testServer.js';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

const send = async ({ token, membershipId, headers, url = testServer.url }, method, path, body) => {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url + path, {
    method: method.toUpperCase(),
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(membershipId && { 'X-Membership-Id': membershipId }),
      ...(isJson && { 'Content-Type': 'application/json' }),
      ...headers,
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const answersJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: answersJson ? JSON.parse(bytes) : bytes,
  };
};

/**
 * Calls the API as someone. `client.post(path, body)` gives the reply's body and fails the test on a refusal;
 * `client.attempt.post(…)` gives `{status, headers, body}` whatever they are.
 */
export const createClient = (identity = {}) => {
  const forEachMethod = call =>
    Object.fromEntries(METHODS.map(method => [method, (path, body) => call(method, path, body)]));

  return {
    ...identity,
    with: changes => createClient({ ...identity, ...changes }),
    attempt: forEachMethod((...request) => send(identity, ...request)),
    ...forEachMethod(async (method, path, sent) => {
      const { status, body } = await send(identity, method, path, sent);
      assert.ok(
        status < 300,
        status < 300 ? undefined : `${method} ${path} answered ${status}: ${JSON.stringify(body)}`,
      );
      return body;
    }),
  };
};

/** A multipart body with one file. */
export const fileForm = (field, name, content, fields = {}) => {
  const form = new FormData();
  Object.entries(fields).forEach(entry => form.append(...entry));
  form.append(field, new Blob([content]), name);
  return form;
};

/** Checks that an `attempt` was refused with this status and, if given, this code. Gives the error's body. */
export const assertRefused = async (attempt, status, code) => {
  const reply = await attempt;
  assert.deepEqual({ status: reply.status, code: code && reply.body.code }, { status, code });
  return reply.body;
};
