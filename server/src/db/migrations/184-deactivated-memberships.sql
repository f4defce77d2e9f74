-- The staff list pages by this and then by name, so that active staff come first.
ALTER TABLE memberships ADD deactivated boolean GENERATED ALWAYS AS (NOT active) STORED;
