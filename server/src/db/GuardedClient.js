import { ConnectionError } from 'sequelize';
import { PreparingClient } from './PreparingClient.js';

/** Covers a connection that is cut while Sequelize is still setting it up. */
export class GuardedClient extends PreparingClient {
  constructor(settings) {
    super(settings);
    // Sequelize listens only a moment after connecting, and an error without a listener ends the process.
    this.on('error', () => {});
  }

  // Only the set-up's statements come without a callback, and Sequelize passes their errors on bare.
  query(...statement) {
    return super.query(...statement)?.catch(error => Promise.reject(new ConnectionError(error)));
  }
}
