import { log } from '../../log.js';

/** Logs the route's pattern, never its address: paths and queries hold ids and search words. */
export const logRequest = (request, response, next) => {
  const startedAt = performance.now();
  response.once('finish', () => {
    const ms = Math.round(performance.now() - startedAt);
    log.info(
      { method: request.method, route: request.route?.path, status: response.statusCode, ms },
      'request',
    );
  });
  next();
};
