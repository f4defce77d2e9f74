-- A decision names the version that it is about, and is refused if there is a later one.
ALTER TABLE purchase_orders ADD COLUMN version int NOT NULL DEFAULT 1;
ALTER TABLE stocktakes ADD COLUMN version int NOT NULL DEFAULT 1;
