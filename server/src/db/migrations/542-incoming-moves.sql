-- Suggested orders ask when units last came into each batch. Most moves are sales, which this leaves out.
CREATE INDEX incoming_stock_moves ON stock_moves (branch_id, at) INCLUDE (batch_id, product_id)
  WHERE (delta, loose_delta) > (0, 0);
