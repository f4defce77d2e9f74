CREATE FUNCTION gtins_of(barcodes text[]) RETURNS text[] LANGUAGE sql IMMUTABLE
RETURN (
  SELECT array_agg(CASE WHEN barcode ~ '^[0-9]{1,13}$' THEN lpad(barcode, 14, '0') ELSE barcode END)
  FROM unnest(barcodes) barcode);

ALTER TABLE products
  ADD shelf text,
  -- No two products share a code, main or other. The catalogue's lock sees to that.
  ADD other_barcodes text[] NOT NULL DEFAULT '{}',
  ADD other_gtins text[] GENERATED ALWAYS AS (
    CASE WHEN other_barcodes <> '{}' THEN gtins_of(other_barcodes) END) STORED;
CREATE INDEX ON products USING gin (other_gtins) WITH (fastupdate = off) WHERE other_gtins IS NOT NULL;
