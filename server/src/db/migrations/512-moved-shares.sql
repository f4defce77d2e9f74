ALTER TABLE payments ADD former_insurer_name text, ADD moved_on date;
