-- Every count and recount, with its place among the moves.
CREATE TABLE stocktake_counts (
  id int GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  stocktake_id uuid NOT NULL REFERENCES stocktakes,
  product_id uuid NOT NULL REFERENCES products,
  batch_no text NOT NULL,
  expiry date NOT NULL,
  book_qty int NOT NULL,
  counted_qty int NOT NULL CHECK (counted_qty >= 0),
  after_move_id bigint NOT NULL
);
CREATE INDEX ON stocktake_counts (stocktake_id, product_id);

-- How many of a later move's units the count already allows for.
CREATE TABLE stocktake_answers (
  stocktake_id uuid REFERENCES stocktakes,
  move_id bigint REFERENCES stock_moves,
  allowed_qty int NOT NULL CHECK (allowed_qty >= 0),
  PRIMARY KEY (stocktake_id, move_id)
);

-- Units booked out of the lot that it did not hold or, below zero, that left it under another lot's number.
-- Those can come off a lot that nobody counted.
ALTER TABLE stocktake_lines
  ADD COLUMN shifted_qty int NOT NULL DEFAULT 0,
  ALTER COLUMN expected_qty DROP NOT NULL,
  ALTER COLUMN counted_qty DROP NOT NULL;
ALTER TABLE stocktake_lines
  ADD COLUMN change_qty int GENERATED ALWAYS AS (coalesce(counted_qty - expected_qty, 0) + shifted_qty) STORED;

-- The lines of an open stocktake do not say when they were counted. Their expected_qty is the books at that moment
-- plus what was later booked as missing or found. Of the moments that fit, take the one nearest to the count.
INSERT INTO stocktake_counts (stocktake_id, product_id, batch_no, expiry, counted_qty, book_qty, after_move_id)
SELECT s.id, l.product_id, l.batch_no, l.expiry, l.counted_qty, coalesce(moment.book_qty, l.expected_qty),
  coalesce(moment.id, (SELECT max(id) FROM stock_moves), 0)
FROM stocktakes s JOIN stocktake_lines l ON l.stocktake_id = s.id
LEFT JOIN LATERAL (
  WITH batches AS (
    SELECT id, qty FROM stock_batches b
    WHERE b.branch_id = s.branch_id AND b.product_id = l.product_id AND b.expiry = l.expiry AND upper(b.batch_no) = upper(l.batch_no)
  ), moves AS (
    SELECT * FROM stock_moves m WHERE m.branch_id = s.branch_id AND m.product_id = l.product_id AND m.at >= s.opened_at
  ), moments AS (
    SELECT id, (SELECT sum(qty) FROM batches) - coalesce(sum(delta) OVER later, 0) AS book_qty,
      coalesce(sum(delta) FILTER (WHERE kind IN ('missing', 'found') AND NOT in_transit) OVER later, 0) AS corrected
    FROM (
      SELECT id, delta, kind, EXISTS (SELECT FROM transfers t WHERE t.id = ref_id) AS in_transit
      FROM moves WHERE batch_id IN (SELECT id FROM batches) AND delta <> 0
      UNION ALL SELECT min(id) - 1, 0, NULL, false FROM moves
    ) own
    WINDOW later AS (ORDER BY id DESC ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING)
  )
  SELECT * FROM moments WHERE book_qty + corrected = l.expected_qty ORDER BY abs(l.counted_qty - book_qty), id DESC LIMIT 1
) moment ON true
WHERE s.status = 'open';
