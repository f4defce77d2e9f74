-- A lot's sales lie all over both tables, so a recall's phone list traces them through these indexes alone.
-- The tables are locked in the order in which a sale locks them.
CREATE INDEX sales_to_walk_ins ON sales (id) INCLUDE (patient_id, customer_id, branch_id, at)
  WHERE patient_id IS NOT NULL AND customer_id IS NULL;

DROP INDEX sale_allocations_batch_id_idx;
CREATE INDEX ON sale_allocations (batch_id) INCLUDE (sale_id);
