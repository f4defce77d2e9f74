-- When a long write's server last said that it was still working on it.
ALTER TABLE writes ADD COLUMN alive_at timestamptz;
