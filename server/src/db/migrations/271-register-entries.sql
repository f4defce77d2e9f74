ALTER TABLE suppliers ADD address text;

CREATE INDEX ON products (tenant_id) WHERE controlled;

-- Names and addresses are copies, so that an entry reads the same after a renaming, a merge or an erasure.
CREATE TABLE register_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tenant_id uuid NOT NULL REFERENCES tenants,
  branch_id uuid NOT NULL REFERENCES branches,
  product_id uuid NOT NULL REFERENCES products,
  number int NOT NULL,
  kind text NOT NULL CHECK (kind IN (
    'opening', 'received', 'supplied', 'refunded', 'transfer_out', 'transfer_in', 'sent_back', 'destroyed',
    'missing', 'found', 'checked', 'correction', 'pack_size', 'closed')),
  units bigint NOT NULL,
  balance bigint NOT NULL CHECK (balance >= 0),
  counted_units int CHECK (counted_units >= 0),
  product_name text NOT NULL,
  lots text[] NOT NULL DEFAULT '{}',
  party text,
  address text,
  prescriber text,
  collected_by text,
  id_checked boolean,
  supplied_by text,
  witness_name text,
  -- Null for a visitor, whose name was only typed.
  witness_id uuid REFERENCES memberships,
  reason text,
  corrects_number int,
  ref_id uuid,
  -- A sale is written after its stock has moved.
  sale_id uuid REFERENCES sales DEFERRABLE INITIALLY DEFERRED,
  membership_id uuid REFERENCES memberships,
  staff_name text,
  at timestamptz NOT NULL DEFAULT clock_timestamp(),
  UNIQUE (branch_id, product_id, number),
  FOREIGN KEY (branch_id, product_id, corrects_number) REFERENCES register_entries (branch_id, product_id, number),
  CHECK (kind <> 'destroyed' OR witness_name IS NOT NULL),
  CHECK (kind <> 'supplied' OR num_nulls(party, prescriber, collected_by, id_checked) = 0)
);
CREATE INDEX ON register_entries (sale_id) WHERE sale_id IS NOT NULL;
CREATE INDEX ON register_entries (branch_id, product_id, corrects_number) WHERE corrects_number IS NOT NULL;
CREATE INDEX ON register_entries (branch_id, product_id, number) WHERE counted_units IS NOT NULL;
CREATE INDEX ON register_entries (tenant_id) WHERE kind = 'closed';

CREATE FUNCTION refuse_register_change() RETURNS trigger LANGUAGE plpgsql AS $body$
BEGIN
  RAISE EXCEPTION 'Register entries never change. Add a correction.';
END $body$;
CREATE TRIGGER never_change BEFORE UPDATE OR DELETE OR TRUNCATE ON register_entries
  EXECUTE FUNCTION refuse_register_change();

-- The products that have a register: those that are controlled, and those that were. One may come twice.
CREATE FUNCTION registered_products(tenant uuid) RETURNS TABLE (product_id uuid)
LANGUAGE sql STABLE PARALLEL SAFE AS $body$
  SELECT id FROM products WHERE tenant_id = tenant AND controlled
  UNION ALL SELECT product_id FROM register_entries WHERE tenant_id = tenant AND kind = 'closed'
$body$;
