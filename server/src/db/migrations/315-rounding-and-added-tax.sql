ALTER TABLE tenants
  ADD prices_include_tax boolean NOT NULL DEFAULT true,
  -- The smallest coin, or null if cash is not rounded.
  ADD cash_rounding numeric CHECK (cash_rounding > 0);

-- A total always includes tax. These say whether the lines' prices, the subtotal and the discount do.
ALTER TABLE orders ADD prices_include_tax boolean NOT NULL DEFAULT true;
ALTER TABLE sales ADD prices_include_tax boolean NOT NULL DEFAULT true;

-- What rounding the cash added, signed. The payments of a sale or a refund add up to total + rounding.
ALTER TABLE sales ADD cash_rounding numeric, ADD rounding numeric NOT NULL DEFAULT 0;
ALTER TABLE refunds ADD rounding numeric NOT NULL DEFAULT 0;

-- That of the day's sales, less that of its refunds.
ALTER TABLE daily_sales ADD rounding numeric NOT NULL DEFAULT 0;
