-- What lists show of a sale's or an order's other rows is kept on its own, so that a page reads one table.

CREATE FUNCTION item_names_of(sale uuid) RETURNS json LANGUAGE sql STABLE
RETURN to_json(ARRAY(SELECT name FROM sale_lines WHERE sale_id = sale ORDER BY position));

ALTER TABLE sales ADD item_names json, ADD refunded numeric;
-- A change of type writes the table anew, where an UPDATE would double its size.
ALTER TABLE sales ALTER item_names TYPE json USING item_names_of(id), ALTER item_names SET NOT NULL;
UPDATE sales SET refunded = paid_back
FROM (SELECT sale_id, sum(total) AS paid_back FROM refunds GROUP BY 1) totals WHERE id = sale_id;

CREATE FUNCTION brief_lines_of(placed uuid) RETURNS json LANGUAGE sql STABLE
RETURN (
  SELECT json_agg(json_build_object(
    'productId', product_id, 'name', name, 'qty', qty, 'reviewStatus', review_status, 'available', available) ORDER BY position)
  FROM order_lines WHERE order_id = placed);

ALTER TABLE orders ADD lines json;
ALTER TABLE orders ALTER lines TYPE json USING brief_lines_of(id);

DROP FUNCTION item_names_of, brief_lines_of;

-- Sales are listed by product through their batches, so only recalls look for a product's lines.
DROP INDEX sale_lines_product_id_idx;
CREATE INDEX ON sale_lines (product_id) WHERE scanned_lots <> '{}';

ANALYZE sales, orders;
