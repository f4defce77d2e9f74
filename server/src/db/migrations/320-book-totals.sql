-- More running totals by business date. Those of sales are net of refunds, like daily_sales.
CREATE TABLE daily_rate_sales (
  branch_id uuid,
  date date,
  tax_rate numeric,
  total numeric NOT NULL,
  tax numeric NOT NULL,
  PRIMARY KEY (branch_id, date, tax_rate)
);

INSERT INTO daily_rate_sales
SELECT branch_id, business_date, tax_rate, sum(total), sum(tax)
FROM (
  SELECT branch_id, business_date, tax_rate, l.total, l.tax FROM sales s JOIN sale_lines l ON l.sale_id = s.id
  UNION ALL
  SELECT branch_id, business_date,
    (SELECT min(tax_rate) FROM sale_lines WHERE sale_id = r.sale_id AND product_id = l.product_id), -l.total, -l.tax
  FROM refunds r JOIN refund_lines l ON l.refund_id = r.id
) lines
GROUP BY 1, 2, 3;

-- A refund counts for whoever made it.
CREATE TABLE daily_cashier_sales (
  branch_id uuid,
  date date,
  cashier_id uuid,
  sale_count int NOT NULL,
  discount numeric NOT NULL,
  refunded numeric NOT NULL,
  total numeric NOT NULL,
  tax numeric NOT NULL,
  cost numeric NOT NULL,
  PRIMARY KEY (branch_id, date, cashier_id)
);

INSERT INTO daily_cashier_sales
SELECT branch_id, business_date, cashier_id, sum(sale_count), sum(discount), sum(refunded), sum(total), sum(tax), sum(cost)
FROM (
  SELECT branch_id, business_date, cashier_id, 1 AS sale_count, discount, 0 AS refunded, total, tax, cost FROM sales
  UNION ALL
  SELECT branch_id, business_date, cashier_id, 0, 0, total, -total, -tax, -cost FROM refunds
) receipts
GROUP BY 1, 2, 3;

-- What a branch's moves of one reason were worth. As in daily_stock_changes, a day may have several rows.
CREATE TABLE daily_move_values (
  id uuid PRIMARY KEY,
  branch_id uuid NOT NULL,
  date date NOT NULL,
  reason text NOT NULL,
  value numeric NOT NULL
);

INSERT INTO daily_move_values
SELECT gen_random_uuid(), m.branch_id, (m.at AT TIME ZONE coalesce(former.time_zone, b.time_zone))::date, reason, sum(value)
FROM stock_moves m
JOIN branches b ON b.id = m.branch_id
LEFT JOIN (
  SELECT *, lag(used_until, 1, '-infinity') OVER (PARTITION BY branch_id ORDER BY used_until) AS used_from
  FROM former_time_zones
) former ON former.branch_id = m.branch_id AND m.at >= used_from AND m.at < used_until
GROUP BY 2, 3, 4;
CREATE INDEX ON daily_move_values (branch_id, date);

CREATE INDEX ON stock_moves (branch_id, at) WHERE reason = 'correction';
CREATE INDEX ON balance_entries (branch_id, date) INCLUDE (amount) WHERE party = 'insurer' AND kind IN ('sale', 'refund');
CREATE INDEX ON balance_entries (branch_id, kind, date) INCLUDE (party, amount) WHERE kind IN ('payment', 'write_off', 'rebill');

ANALYZE daily_rate_sales, daily_cashier_sales, daily_move_values;
