-- What a credit note is worked out from again when its delivery is corrected.
ALTER TABLE supplier_returns ADD agreed_credit numeric;
CREATE INDEX ON supplier_return_lines (delivery_id);
