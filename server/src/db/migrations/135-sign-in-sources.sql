-- The tablets and network addresses where a person has signed in, each as a keyed hash.
CREATE TABLE known_sources (
  source_hash bytea PRIMARY KEY,
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('device', 'address')),
  signed_in_at timestamptz NOT NULL
);
CREATE INDEX ON known_sources (profile_id);

-- An email may have several codes. `tries_left` is for whoever asked for one, and `other_tries_left` for everyone else.
ALTER TABLE sign_in_codes
  DROP CONSTRAINT sign_in_codes_pkey,
  ADD COLUMN id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  ADD COLUMN long_code_hash bytea,
  ADD COLUMN source_hash bytea,
  ADD COLUMN other_tries_left int;
UPDATE sign_in_codes SET other_tries_left = tries_left;
ALTER TABLE sign_in_codes ALTER COLUMN other_tries_left SET NOT NULL;
CREATE INDEX ON sign_in_codes (email_hash);
