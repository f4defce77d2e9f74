-- More can arrive from a tablet that was offline, so the row keeps which payments have gone back.
ALTER TABLE door_payments
  ALTER paid_back DROP DEFAULT,
  ALTER paid_back TYPE jsonb USING CASE WHEN paid_back THEN payments ELSE '[]' END,
  ALTER paid_back SET DEFAULT '[]',
  ALTER payments TYPE jsonb USING CASE WHEN paid_back THEN '[]' ELSE payments END;
