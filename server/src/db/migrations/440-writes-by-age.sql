-- Old writes are deleted a batch at a time, and each batch would otherwise read the table from its start.
CREATE INDEX ON writes (started_at);
