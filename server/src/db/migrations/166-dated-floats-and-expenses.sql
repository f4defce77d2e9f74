-- A float holds from its date until the next one's. Before the first, it is tills.opening_float.
CREATE TABLE opening_floats (
  branch_id uuid REFERENCES branches,
  date date,
  amount numeric NOT NULL CHECK (amount >= 0),
  PRIMARY KEY (branch_id, date)
);

-- Null for an expense that no close counts: its day was not open, or its cash did not come from the drawer.
ALTER TABLE expenses ALTER till_date DROP NOT NULL;
