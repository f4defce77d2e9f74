CREATE FUNCTION folded(phrase text) RETURNS text LANGUAGE plpgsql IMMUTABLE STRICT
SET search_path FROM CURRENT AS $body$
BEGIN
  RETURN lower(unaccent(normalize(phrase, NFKC)));
END $body$;

-- Words as search compares them: no case or accents, "500mg" and "h2.5" as two, and "d3", "2,5" and "100 %" as one.
CREATE OR REPLACE FUNCTION search_words(phrase text) RETURNS text[] LANGUAGE plpgsql IMMUTABLE STRICT
SET search_path FROM CURRENT AS $body$
BEGIN
  RETURN ARRAY(
    SELECT translate(left(word[1], 60), ', ', '.')
    FROM regexp_matches(
      folded(phrase),
      '[0-9]+(?:[.,][0-9]+)?(?: ?%)?|[a-z][0-9]+(?![0-9]|[.,][0-9](?![0-9]{2}))|[^0-9[:space:][:punct:]]+', 'g') word);
END $body$;

-- A phrase without the marks that people leave out of a word. One between two digits always stays.
CREATE FUNCTION closed_up(phrase text) RETURNS text LANGUAGE plpgsql IMMUTABLE STRICT
SET search_path FROM CURRENT AS $body$
BEGIN
  RETURN regexp_replace(folded(phrase), $marks$
    (?<=[[:alpha:]]) [-.'] (?=[[:alnum:]])      # No-Spa, B-12, O.R.S.
    | (?<=\m[a-z]) \.\s (?=[a-z]\M)             # O. R. S.
    | (?<=^[a-z]{2}) \s (?=[a-z]+\M(?![-.']))   # No Spa, but not St John's
    $marks$, '', 'gx');
END $body$;

CREATE OR REPLACE FUNCTION sort_name_of(name text, strength text) RETURNS text LANGUAGE sql IMMUTABLE
RETURN left(array_to_string(search_words(closed_up(name) || ' ' || closed_up(coalesce(strength, ''))), ' '), 600);

-- A product has its words as written and closed up, and a letter with a number both as "b12" and as "b 12".
-- Each word is indexed behind the start of its tenant's id, so a search never reads other tenants' entries.
CREATE OR REPLACE FUNCTION search_vector(tenant_id uuid, phrase text) RETURNS tsvector LANGUAGE sql IMMUTABLE
RETURN array_to_tsvector(ARRAY(SELECT left(tenant_id::text, 8) || unnest(search_words(
  phrase || ' ' || regexp_replace(closed_up(phrase), '\m([a-z]) ?([0-9]+)\M(?![.,][0-9]| ?%)', '\1\2 \1 \2', 'g')))));

-- Stored columns and indexes do not follow a change of their function.
UPDATE products SET name = name;
REINDEX TABLE profiles;
ANALYZE product_words;
