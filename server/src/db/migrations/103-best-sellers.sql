-- How many digits a month's revenue has. Indexed in place of the revenue, which would make every sale rewrite the indexes.
CREATE FUNCTION digits_of(amount numeric) RETURNS int LANGUAGE sql IMMUTABLE RETURN length(trunc(greatest(amount, 0))::text);

ALTER TABLE monthly_product_sales ADD revenue_digits int GENERATED ALWAYS AS (digits_of(total - tax)) STORED;
CREATE INDEX ON monthly_product_sales (branch_id, date, revenue_digits);

ANALYZE monthly_product_sales;
