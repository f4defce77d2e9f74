-- How each write that named itself in X-Write-Id ended, for a sender that got no reply.
CREATE TABLE writes (
  session_id uuid REFERENCES sessions ON DELETE CASCADE,
  id uuid,
  status text NOT NULL CHECK (status IN ('running', 'done', 'refused', 'failed', 'withdrawn')),
  -- The client's id for the row, if the write is a create.
  created_id uuid,
  started_at timestamptz NOT NULL,
  PRIMARY KEY (session_id, id)
);
