export const HEARTBEAT_MS = 20000;

export const CLOSE_CODES = {
  tooFast: 1008,
  restart: 1012,
  tryAgain: 1013,
  signedOut: 4401,
  tooMany: 4429,
};
