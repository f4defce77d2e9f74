import { after, before } from 'node:test';
import { startTestServer, testServer } from './testServer.js';

/** Runs a server for the tests of the file that calls this. */
export const withServer = options => {
  before(() => startTestServer(options));
  after(() => testServer.stop());
  return testServer;
};
