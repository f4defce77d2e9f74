ALTER TABLE register_entries
  DROP CONSTRAINT register_entries_kind_check,
  ADD CHECK (kind IN (
    'opening', 'received', 'supplied', 'refunded', 'transfer_out', 'transfer_in', 'sent_back', 'destroyed',
    'damaged', 'expired', 'missing', 'found', 'checked', 'correction', 'pack_size', 'closed'));
