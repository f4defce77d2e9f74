ALTER TABLE tenants
  ADD prices_include_tax boolean NOT NULL DEFAULT true,
  -- The smallest coin, or null if cash is not rounded.
  ADD cash_rounding numeric CHECK (cash_rounding > 0);

-- Both settings as they were. A total always includes tax, even where prices, subtotal and discount do not.
ALTER TABLE orders ADD prices_include_tax boolean NOT NULL DEFAULT true, ADD cash_rounding numeric;
ALTER TABLE sales ADD prices_include_tax boolean NOT NULL DEFAULT true, ADD cash_rounding numeric;

-- What rounding the cash added, signed. The payments of a sale or a refund add up to total + rounding.
ALTER TABLE sales ADD rounding numeric NOT NULL DEFAULT 0;
ALTER TABLE refunds ADD rounding numeric NOT NULL DEFAULT 0;

-- That of the day's sales, less that of its refunds.
ALTER TABLE daily_sales ADD rounding numeric NOT NULL DEFAULT 0;
