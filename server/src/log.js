import pino from 'pino';

// Error messages can quote row values and addresses, so only the kind and the place are logged.
const describeError = error => ({
  type: error.name,
  code: error.original?.code ?? error.code,
  constraint: error.original?.constraint,
  stack: error.stack?.split('\n').filter(line => /^ {4}at .*:\d+:\d+\)?$/.test(line)),
});

// Lines go out together, since a write for each would cost a twentieth of a look-up.
const output = pino.destination({ sync: false, minLength: 8192, periodicFlush: 200 });

export const log = pino({ serializers: { error: describeError } }, output);
