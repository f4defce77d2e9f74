-- Top products add up the monthly totals, for which the primary key is enough.
ALTER TABLE monthly_product_sales DROP revenue_digits;
DROP FUNCTION digits_of;
