-- What the supplier's file called a line's product, where staff had to choose it.
ALTER TABLE delivery_lines ADD supplier_wording text;
CREATE INDEX ON delivery_lines USING hash (supplier_wording);
