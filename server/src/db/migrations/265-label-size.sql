ALTER TABLE branches ADD label_size text NOT NULL DEFAULT '70x36' CHECK (label_size IN ('70x36', '80x40', '89x36'));
