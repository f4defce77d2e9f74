ALTER TABLE recalls
  ADD lifted_at timestamptz,
  ADD lifted_by uuid REFERENCES memberships,
  ADD lift_reason text;

-- A lot has one recall in force, and any number that were lifted.
DROP INDEX recalls_product_id_upper_idx;
CREATE UNIQUE INDEX ON recalls (product_id, upper(batch_no)) WHERE lifted_at IS NULL;

ALTER TABLE notices
  -- Later news of the same lot has taken its place, so it is neither shown on Today nor mailed.
  ADD outdated boolean NOT NULL DEFAULT false,
  DROP CONSTRAINT notices_kind_check,
  DROP CONSTRAINT notices_check,
  DROP CONSTRAINT notices_recall_id_profile_id_key,
  ADD CHECK (kind IN ('recall', 'recall_lifted', 'back_in_stock')),
  ADD CHECK ((recall_id IS NULL) = (kind = 'back_in_stock')),
  ADD UNIQUE (recall_id, kind, profile_id);
