import { after, before } from 'node:test';
import { startTestServer, testServer } from './testServer.js';
import { MIDDAY_ZONE } from './time.js';

/** Runs a server for the tests of the file that calls this. */
export const withServer = options => {
  before(() => startTestServer({ branchZone: MIDDAY_ZONE, ...options }));
  after(() => testServer.stop());
  return testServer;
};
