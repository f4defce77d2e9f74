-- Set for a day that was still running: only this figure of it is discarded, and a later one is welcome.
ALTER TABLE discarded_records ADD synced_as text;
