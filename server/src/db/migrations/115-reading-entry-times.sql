-- When a reading was typed, corrected or synced, where that is known. The urgent advice runs from then.
ALTER TABLE measurements ADD recorded_at timestamptz;
CREATE INDEX ON measurements (profile_id, type, recorded_at) WHERE recorded_at IS NOT NULL;
