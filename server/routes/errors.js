import { Refusal } from '../../core/rules/refusal.js';

/** What may be logged of an error. Drivers quote values in their messages, so those stay out. */
export const safeError = (error) => ({
  type: error.name,
  code: error.code,
  stack: error.stack?.split('\n').filter((line) => /^\s+at /.test(line)),
});

const toRefusal = (error, request) => {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) {
    const kilobytes = request.routeOptions.bodyLimit / 1024;
    return new Refusal('too_large', `A request to this call can be ${kilobytes} KB at most.`);
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal('invalid', 'The request could not be read. Send JSON.');
  }
  request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  return new Refusal('internal', 'The server ran into a problem. Try again shortly.');
};

export const answerErrors = (app) =>
  app.setErrorHandler((error, request, reply) => {
    const { status, body } = toRefusal(error, request);
    if (body.retry_after) reply.header('Retry-After', body.retry_after);
    return reply.code(status).send(body);
  });
