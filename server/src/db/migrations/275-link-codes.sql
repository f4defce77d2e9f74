-- An account has one code at a time.
CREATE TABLE link_codes (
  profile_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
  code_hash bytea NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL,
  used boolean NOT NULL DEFAULT false
);
