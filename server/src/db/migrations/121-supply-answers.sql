ALTER TABLE supplies
  -- The medicine that was made from this supply, and so began with it in stock.
  ADD became_medicine_id uuid REFERENCES medicines ON DELETE SET NULL,
  -- Without one, `units` counts only the packs.
  ADD has_pack_size boolean NOT NULL DEFAULT true;
CREATE INDEX ON supplies (became_medicine_id);

UPDATE supplies s SET has_pack_size = false FROM products p WHERE p.id = s.product_id AND p.pack_size = 1;

UPDATE supplies s SET became_medicine_id = m.id FROM medicines m
WHERE m.profile_id = s.profile_id AND m.product_id = s.product_id AND m.created_at > s.at
  AND (s.medicine_id IS NULL OR s.added_units IS NULL AND s.medicine_id <> m.id);
