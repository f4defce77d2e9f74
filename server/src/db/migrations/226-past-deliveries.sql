-- A past receipt left only its moves, and then an entry in the audit log, which tells one receipt from the next.
CREATE TEMP TABLE arrivals AS
WITH receipts AS (
  SELECT entity_id AS order_id, at, lag(at, 1, '-infinity') OVER (PARTITION BY entity_id ORDER BY at) AS previous_at
  FROM audit_logs WHERE action = 'purchaseOrder.received'
)
SELECT md5(concat(o.id, coalesce(r.at, date_trunc('day', m.at))))::uuid AS delivery_id, o.id AS order_id,
  m.id, m.product_id, m.batch_id, m.delta, b.cost_price, m.membership_id, m.at
FROM stock_moves m
JOIN purchase_orders o ON o.id = m.ref_id
JOIN stock_batches b ON b.id = m.batch_id
LEFT JOIN receipts r ON r.order_id = o.id AND m.at > r.previous_at AND m.at <= r.at
WHERE m.reason = 'receive';

INSERT INTO deliveries (id, tenant_id, branch_id, supplier_id, purchase_order_id, number, invoice_date, due_date,
  discount, net, tax, total, counts_as_paid, membership_id, at)
SELECT delivery_id, o.tenant_id, branch_id, supplier_id, o.id, row_number() OVER (PARTITION BY o.tenant_id ORDER BY at),
  (at AT TIME ZONE time_zone)::date, (at AT TIME ZONE time_zone)::date, 0, net, 0, net, true, membership_id, at
FROM (
  SELECT delivery_id, order_id, sum(delta * cost_price) AS net, (array_agg(membership_id))[1] AS membership_id, max(at) AS at
  FROM arrivals GROUP BY 1, 2
) receipt
JOIN purchase_orders o ON o.id = order_id
JOIN branches ON branches.id = branch_id;

INSERT INTO delivery_lines (delivery_id, position, product_id, batch_id, qty, cost_price, value)
SELECT delivery_id, row_number() OVER (PARTITION BY delivery_id ORDER BY id) - 1, product_id, batch_id, delta, cost_price, delta * cost_price
FROM arrivals;

INSERT INTO delivery_charges (delivery_id, branch_id, supplier_id, business_date, tax_rate, net, tax, at)
SELECT id, branch_id, supplier_id, invoice_date, 0, net, 0, at FROM deliveries;

INSERT INTO counters (tenant_id, series, value) SELECT tenant_id, 'delivery', max(number) FROM deliveries GROUP BY 1;

DROP TABLE arrivals;
