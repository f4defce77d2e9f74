-- "rx 204" and "RX-204" are the same paper.
CREATE FUNCTION reference_key(reference text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $body$
  SELECT lower(regexp_replace(reference, '[\s\u00a0\u202f\u2010-\u2015#._-]', '', 'g'))
$body$;

CREATE INDEX ON sales (reference_key(prescription_ref), branch_id, at) WHERE prescription_ref IS NOT NULL;
