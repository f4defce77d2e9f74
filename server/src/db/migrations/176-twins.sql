-- The same for names that differ only in case, accents, marks and spaces.
CREATE FUNCTION name_key(name text) RETURNS text LANGUAGE sql IMMUTABLE
RETURN replace(sort_name_of(name, NULL), ' ', '');

CREATE INDEX ON products (tenant_id, replace(sort_name, ' ', ''));
