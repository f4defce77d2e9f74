import pg from 'pg';

export const PREPARED_MARK = '/* prepared */';

const MOST_STATEMENTS = 100;

/** A connection that gives marked statements a name, under which PostgreSQL keeps them. Sequelize names none. */
export class PreparingClient extends pg.Client {
  #names = new Map();

  #nameFor(text) {
    if (!this.#names.has(text) && this.#names.size < MOST_STATEMENTS) {
      this.#names.set(text, `ambervial_${this.#names.size}`);
    }
    return this.#names.get(text);
  }

  query(text, ...rest) {
    return super.query(
      typeof text === 'string' && text.startsWith(PREPARED_MARK)
        ? { text, name: this.#nameFor(text) }
        : text,
      ...rest,
    );
  }
}
