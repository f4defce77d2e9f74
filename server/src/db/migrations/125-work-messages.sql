-- What staff write at work is the pharmacy's, so it outlives their account, under their name.
ALTER TABLE messages
  ADD staff_name text,
  ALTER sender_id DROP NOT NULL,
  DROP CONSTRAINT messages_sender_id_fkey,
  ADD FOREIGN KEY (sender_id) REFERENCES profiles ON DELETE SET NULL;

UPDATE messages SET staff_name = p.full_name FROM profiles p WHERE from_staff AND p.id = sender_id;

-- The members of a team conversation whose accounts have been deleted.
ALTER TABLE threads ADD former_names text[] NOT NULL DEFAULT '{}';
