-- What has been paid for a delivery that has no sale yet. If it fails, the row stays, and the money is owed back.
CREATE TABLE door_payments (
  order_id uuid PRIMARY KEY REFERENCES orders ON DELETE CASCADE,
  payments jsonb NOT NULL,
  -- More can arrive from a tablet that was offline, so the row keeps which payments have gone back.
  paid_back jsonb NOT NULL DEFAULT '[]'
);
