import { literal } from 'sequelize';
import { sequelize } from '../../../db/connection.js';

/** A subquery for the ids of people who have, for each typed word, a name that starts with it. */
export const idsOfPeopleNamed = words =>
  literal(`(
    SELECT id FROM profiles WHERE array_to_tsvector(search_words(full_name)) @@ (
      SELECT string_agg(quote_literal(word) || ':*', ' & ')::tsquery
      FROM unnest(search_words(${sequelize.escape(words)})) word))`);
