-- Set when the mail server turns the address down for good.
ALTER TABLE invites ADD COLUMN mail_refused boolean NOT NULL DEFAULT false;
ALTER TABLE notices ADD COLUMN mail_refused boolean NOT NULL DEFAULT false;
