-- False where nobody has said yet what the product costs. Its delivery must then say.
ALTER TABLE purchase_order_lines ADD has_cost boolean NOT NULL DEFAULT true;

-- A stored 0 may have been a blank.
UPDATE purchase_order_lines SET has_cost = false WHERE unit_cost = 0 AND received < qty;
