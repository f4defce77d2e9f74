-- The accountant's code for each account of the journal that has one.
ALTER TABLE tenants ADD account_codes jsonb NOT NULL DEFAULT '{}';
