-- Makes a tenant's product changes take turns until commit.
CREATE FUNCTION lock_catalogue(tenant uuid) RETURNS void LANGUAGE sql
AS $body$ SELECT pg_advisory_xact_lock(hashtext('ambervial.catalogue'), hashtext(tenant::text)) $body$;

-- Every write gives a product the next revision, and a new random stamp for the checksum of a till's copy.
CREATE SEQUENCE product_revisions;
CREATE FUNCTION random_stamp() RETURNS int LANGUAGE sql RETURN floor(random() * 2147483647);

ALTER TABLE products
  ADD revision bigint NOT NULL DEFAULT nextval('product_revisions'),
  ADD stamp int NOT NULL DEFAULT random_stamp();
ALTER SEQUENCE product_revisions OWNED BY products.revision;
-- Not unique, or a change of a product would lock out the sales that refer to it.
CREATE INDEX ON products (tenant_id, revision) INCLUDE (stamp, archived);

-- The revision is drawn under the lock, so a tenant's revisions commit in order and a reader never passes one by.
CREATE FUNCTION revise_product() RETURNS trigger LANGUAGE plpgsql AS $body$
BEGIN
  PERFORM lock_catalogue(NEW.tenant_id);
  NEW.revision = nextval('product_revisions');
  NEW.stamp = random_stamp();
  RETURN NEW;
END $body$;
CREATE TRIGGER revise_product BEFORE INSERT OR UPDATE ON products FOR EACH ROW EXECUTE FUNCTION revise_product();

ANALYZE products;
