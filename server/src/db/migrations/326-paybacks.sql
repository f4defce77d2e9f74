-- A patient's unused credit is paid back as a payment below zero, whose cancellation is above it.
ALTER TABLE party_payments DROP CONSTRAINT party_payments_check,
  ADD CHECK (amount <> 0 AND (party = 'patient' OR (amount > 0) = (cancels_id IS NULL)));
