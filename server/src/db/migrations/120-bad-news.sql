-- The order was rejected or cancelled, or lost a line in review, and its customer has not looked at it since.
ALTER TABLE orders ADD unseen_bad_news boolean NOT NULL DEFAULT false;
