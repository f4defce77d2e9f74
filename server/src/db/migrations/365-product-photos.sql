-- A picture never changes, so tablets may keep it. Replacing a product's photo makes a new row.
CREATE TABLE product_photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  image bytea NOT NULL
);

ALTER TABLE products ADD photo_id uuid REFERENCES product_photos;
CREATE INDEX ON products (photo_id) WHERE photo_id IS NOT NULL;
