import { TooMany } from '@ambervial/domain/errors';
import { Router } from 'express';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { handleAndRecord } from '../features/writes/recordWrite.js';
import { translatorFor } from '../translate.js';
import { AccessRule } from './access.js';
import { FileReply } from './FileReply.js';
import { admit, identify } from './identify.js';
import { languageOf } from './languageOf.js';
import { inputReader } from './readInput.js';

const requestCounter = limit => {
  const limiter = new RateLimiterMemory({ points: limit, duration: 60 });
  return key => limiter.consume(key).catch(() => Promise.reject(new TooMany(undefined, { limit })));
};

const reply = (response, route, result) => {
  if (result instanceof FileReply) {
    return result.sendTo(response);
  }
  return result === undefined
    ? response.status(204).end()
    : response.status(route.creates ? 201 : 200).json(result);
};

// A fixed path such as /orders/counts must be tried before /orders/:id.
const byFewestParams = (one, other) => one.call.split(':').length - other.call.split(':').length;

const resourceOf = path => path.toLowerCase().split('/', 2)[1];

/**
 * Mounts routes of the form `{call: 'POST /sales', summary, access, query, body, upload, creates, handle}`.
 * The caller is admitted before any body is read.
 */
export const mountRoutes = (app, routes, config) => {
  const countRequest = requestCounter(config.requestsPerMinute);
  // Express tries a router's paths one by one, so each resource has a router of its own.
  const routers = new Map();
  app.use((request, response, next) => {
    const router = routers.get(resourceOf(request.path));
    return router ? router(request, response, next) : next();
  });

  for (const route of routes.toSorted(byFewestParams)) {
    if (!(route.access instanceof AccessRule)) {
      throw new Error(`${route.call} declares no access rule`);
    }
    const [method, path] = route.call.split(' ');
    const readInput = inputReader(route);
    const router = routers.get(resourceOf(path)) ?? Router();
    routers.set(resourceOf(path), router);

    router[method.toLowerCase()](path, async (request, response) => {
      request.caller = route.access.isPublic ? undefined : await identify(request);
      await countRequest(request.caller?.person.id ?? request.ip);
      const caller = request.caller ? admit(request.caller, route.access) : { address: request.ip };

      const language = languageOf(request);
      const t = translatorFor(language);
      const input = await readInput(request, response, t);
      await reply(
        response,
        route,
        await handleAndRecord(route, request, { ...caller, ...input, language, t, config }),
      );
    });
  }
};
