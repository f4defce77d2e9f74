import { Router } from 'express';
import { z } from 'zod';
import { workFor } from '../currentCaller.js';
import { BOUNDS } from '../db/bounds.js';
import { handleAndRecord } from '../features/identity/writeOutcomes/recordWrite.js';
import { AccessRule } from './access.js';
import { callerOf, unknownCallerOf } from './callerOf.js';
import { leaveUncompressed } from './compressReplies.js';
import { FileReply } from './FileReply.js';
import { authenticate } from './middleware/authenticate.js';
import { checkAccess } from './middleware/checkAccess.js';
import { limitRequests } from './middleware/limitRequests.js';
import { readBody } from './middleware/readBody.js';
import { validateInput } from './middleware/validateInput.js';

const compiledReplies = new Map();

// Compiling every schema as the server starts would take half a second.
const replySchemaOf = ({ reply }) =>
  compiledReplies.get(reply) ?? compiledReplies.set(reply, z.compile(reply)).get(reply);

const answer = async (route, config, request, response) => {
  const { person, staff, input, ip: address } = request;
  const call = { ...input, person, staff, address, config };
  const result = await handleAndRecord(route, request, call);

  if (result instanceof FileReply) {
    return result.sendTo(response);
  }
  if (route.holdsSecret) {
    leaveUncompressed(response);
  }
  const reply = replySchemaOf(route).parse(result);
  return reply === undefined
    ? response.status(204).end()
    : response.status(route.creates ? 201 : 200).json(reply);
};

// A fixed path such as /orders/counts must be tried before /orders/:id.
const byFewestParams = (one, other) => one.call.split(':').length - other.call.split(':').length;

/**
 * A router for routes of the form `{call: 'POST /sales', summary, access, query, body, upload, creates, reply, file, load, holdsSecret, handle}`.
 * A `load` of 'report' or 'bulk' gives it the time limits of that name.
 * A reply that `holdsSecret` is never compressed, since its length would then tell something of the secret.
 * The caller is admitted before any body is read.
 */
export const createRouter = (routes, config) => {
  const router = Router().use((request, response, next) => workFor(unknownCallerOf(request), next));
  const limit = limitRequests(config.requestsPerMinute);

  for (const route of routes.toSorted(byFewestParams)) {
    if (!(route.access instanceof AccessRule)) {
      throw new Error(`${route.call} declares no access rule`);
    }
    if (!route.reply) {
      throw new Error(`${route.call} declares no reply`);
    }
    if (route.load && !BOUNDS[route.load]) {
      throw new Error(`${route.call} declares an unknown load`);
    }
    const [method, path] = route.call.split(' ');

    router[method.toLowerCase()](
      path,
      route.access.isPublic ? limit : [authenticate, limit, checkAccess(route.access)],
      route.body || route.upload ? readBody(route.upload) : [],
      validateInput(route),
      (request, response) =>
        workFor(callerOf(route, request, response), () => answer(route, config, request, response)),
    );
  }
  return router;
};
