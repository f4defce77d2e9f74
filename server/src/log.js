import pino from 'pino';

// Error messages can quote row values and addresses, so only the kind and the place are logged.
const describeError = error => ({
  type: error.name,
  code: error.original?.code ?? error.code,
  constraint: error.original?.constraint,
  stack: error.stack?.split('\n').filter(line => /^ {4}at .*:\d+:\d+\)?$/.test(line)),
});

export const log = pino({ serializers: { error: describeError } });
