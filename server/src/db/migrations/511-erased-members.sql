CREATE TABLE erased_members (
  sale_id uuid,
  insurer_id uuid,
  full_name text,
  member_no text,
  PRIMARY KEY (sale_id, insurer_id),
  FOREIGN KEY (sale_id, insurer_id) REFERENCES claim_lines ON UPDATE CASCADE
);
