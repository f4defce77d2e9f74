-- Migrations 088 and 102 each made this index.
DROP INDEX sale_lines_product_id_idx1;

ALTER TABLE stocktake_lines ADD PRIMARY KEY (stocktake_id, product_id, batch_no, expiry);
