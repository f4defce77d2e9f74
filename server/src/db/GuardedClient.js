import { ConnectionError } from 'sequelize';
import { answerWithinMs, BOUNDS } from './bounds.js';
import { PreparingClient } from './PreparingClient.js';

/** A connection that keeps to time limits, and fails cleanly when it is cut or PostgreSQL goes silent. */
export class GuardedClient extends PreparingClient {
  #bounds;

  constructor(settings) {
    super(settings);
    // Sequelize listens only a moment after connecting, and an error without a listener ends the process.
    this.on('error', () => {});
  }

  /** Applies one of `BOUNDS` to later statements. A connection that cannot take them is closed, so those fail. */
  async keepTo(bounds) {
    if (bounds !== this.#bounds) {
      this.#bounds = undefined;
      await this.query(
        `SET statement_timeout = ${bounds.statementMs}; SET lock_timeout = ${bounds.lockMs};
         SET idle_in_transaction_session_timeout = ${bounds.idleMs}`,
      ).catch(() => {
        this.end();
      });
      this.#bounds = bounds;
    }
  }

  // pg's own query_timeout is fixed for a connection, and leaves the rollback waiting behind the lost statement.
  #queryInTime(statement, callback) {
    const silence = setTimeout(() => this.end(), answerWithinMs(this.#bounds ?? BOUNDS.call));
    super.query(...statement, (error, result) => {
      clearTimeout(silence);
      callback(error, result);
    });
  }

  query(...statement) {
    if (typeof statement.at(-1) === 'function') {
      return this.#queryInTime(statement.slice(0, -1), statement.at(-1));
    }
    // Only the set-up's statements come without a callback, and Sequelize passes their errors on bare.
    return new Promise((resolve, reject) =>
      this.#queryInTime(statement, (error, result) =>
        error ? reject(new ConnectionError(error)) : resolve(result),
      ),
    );
  }
}
