-- What cash rounding added to the amount. A debt below half a coin is settled by no cash at all.
ALTER TABLE party_payments ADD rounding numeric NOT NULL DEFAULT 0,
  DROP CONSTRAINT party_payments_check,
  ADD CHECK (amount <> rounding AND (party = 'patient' OR (amount > 0) = (cancels_id IS NULL)));
