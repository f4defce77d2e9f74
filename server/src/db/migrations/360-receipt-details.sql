ALTER TABLE tenants ADD tax_number text, ADD licence_number text, ADD receipt_footer text;
