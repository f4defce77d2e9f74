ALTER TABLE shifts ADD float_source text NOT NULL DEFAULT 'drawer' CHECK (float_source IN ('drawer', 'safe'));

-- Set only by a correction that changed it.
ALTER TABLE shift_corrections ADD float_source text;
