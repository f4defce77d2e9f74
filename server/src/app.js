import { NotFound, Refusal } from '@ambervial/domain/errors';
import express from 'express';
import helmet from 'helmet';
import { handleError } from './http/handleError.js';
import { logRequest } from './http/logRequest.js';
import { mountRoutes } from './http/mountRoutes.js';

export const createApp = (config, routes) => {
  const app = express();
  app.set('trust proxy', config.trustProxy).set('etag', false);

  app.use(logRequest, helmet(), (request, response, next) => {
    // Android's HTTP client would otherwise keep health data in its disk cache.
    response.setHeader('Cache-Control', 'no-store');
    next(config.httpsOnly && !request.secure ? new Refusal('errors.httpsOnly') : undefined);
  });
  mountRoutes(app, routes, config);
  app.use((request, response, next) => next(new NotFound()), handleError);
  return app;
};
