-- It repeated the names in sale_lines.
ALTER TABLE sales DROP item_names;
