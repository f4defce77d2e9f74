-- This only repeated order_lines.
ALTER TABLE orders DROP lines;

-- The server writes it with each line, for reports to add up. The expression fills in the lines that are already there.
ALTER TABLE order_lines ADD supplied_qty int NOT NULL GENERATED ALWAYS AS (
  CASE WHEN review_status = 'rejected' THEN 0 ELSE coalesce(available, substitute_qty, qty) END) STORED;
ALTER TABLE order_lines ALTER supplied_qty DROP EXPRESSION;

ANALYZE order_lines;
