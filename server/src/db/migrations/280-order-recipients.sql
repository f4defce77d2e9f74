ALTER TABLE orders
  ADD recipient text CHECK (recipient IN ('self', 'other')),
  ADD recipient_name text,
  ADD recipient_dob date;

-- A record that was linked to the wrong account is offered again to the right one.
ALTER TABLE supplies
  DROP CONSTRAINT supplies_order_id_ordered_product_id_key,
  ADD UNIQUE (order_id, ordered_product_id, profile_id);
