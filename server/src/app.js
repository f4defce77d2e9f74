import { NotFound, Refusal } from '@ambervial/domain/errors';
import express from 'express';
import helmet from 'helmet';
import { compressReplies } from './http/compressReplies.js';
import { createRouter } from './http/createRouter.js';
import { handleError } from './http/middleware/handleError.js';
import { logRequest } from './http/middleware/logRequest.js';

// A load balancer probes each server directly, and the probe and its answer hold nothing private.
const PROBE_PATH = '/health';

export const createApp = (config, routes) => {
  const app = express();
  app.set('trust proxy', config.trustProxy).set('etag', false);

  app.use(logRequest, helmet(), compressReplies, (request, response, next) => {
    // Android's HTTP client would otherwise keep health data in its disk cache.
    response.setHeader('Cache-Control', 'no-store');
    const isRefused = config.httpsOnly && !request.secure && request.path !== PROBE_PATH;
    next(isRefused ? new Refusal('errors.httpsOnly') : undefined);
  });
  app.use(createRouter(routes, config));
  app.use((request, response, next) => next(new NotFound()), handleError);
  return app;
};
