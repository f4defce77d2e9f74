-- Whose label a medicine's dose came from, for as long as the person has not changed that dose.
ALTER TABLE medicines
  ADD label_pharmacy text,
  ADD label_confirmed_at timestamptz;
