-- By date, the doses that can be logged but are never due or missed, such as the morning's of a medicine added at noon.
ALTER TABLE medicines ADD COLUMN unasked_doses jsonb NOT NULL DEFAULT '{}';
