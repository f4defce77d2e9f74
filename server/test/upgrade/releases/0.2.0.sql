-- What version 0.2.0 stored for a small pharmacy in mid-work and two customers, from pg_dump --data-only.
-- It already holds the rows that these triggers would add.
ALTER TABLE public.branches DISABLE TRIGGER USER;
ALTER TABLE public.products DISABLE TRIGGER USER;
INSERT INTO public.attempts (key, points, expire) VALUES
	('invite:db870c2596da74cbca490f43c0c8d2141b550334cc9ac592995df5c6df85d478', 1, 1799469424448),
	('code:5fb97b923f57686790dcea5bd97356d8962b4c0254d4b06f39d34ee27a246545', 1, 1799386624462);
INSERT INTO public.tenants (id, name, country, currency, delivery_enabled, location_security, programs_enabled, discount_limit_percent, idle_lock_minutes, approved_at, approved_name, closed_at, created_at) VALUES
	('0c19cefa-d53b-4af7-b521-0b582738335c', 'Linden Pharmacy', 'US', 'USD', true, false, '{bp,kidney,workout}', 10, 10, '2027-01-08 04:37:03.873+00', NULL, NULL, '2027-01-08 04:37:03.876786+00');
INSERT INTO public.branches (id, tenant_id, name, address, phone, hours, time_zone, lat, lng, radius_m, delivery_radius_m, participating, created_at) VALUES
	('7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', '0c19cefa-d53b-4af7-b521-0b582738335c', 'High Street', '1 High Street', NULL, NULL, 'Europe/Paris', 51.5, -0.12, 150, 5000, true, '2027-01-08 04:37:03.879277+00'),
	('e01e488b-b5c1-4c7b-926f-f447e35199b5', '0c19cefa-d53b-4af7-b521-0b582738335c', 'Hillside', '1 High Street', NULL, NULL, 'Europe/Paris', 51.5, -0.12, 150, 5000, true, '2027-01-08 04:37:03.907736+00'),
	('87e20dbc-0acc-4722-aba3-81f939a4fb21', '0c19cefa-d53b-4af7-b521-0b582738335c', 'Hillside', '9 Quarry Road', NULL, NULL, 'Europe/Paris', 51.5, -0.12, 150, 5000, true, '2027-01-08 04:37:03.916238+00');
INSERT INTO public.profiles (id, email, password_hash, pin_hash, full_name, dob, sex, phone, allergies, language, units, glucose_unit, acr_unit, time_zone, home_branch_id, health_connect_on, deletion_requested_at, created_at) VALUES
	('3e521e84-cfab-421e-80a8-023c3b2fe4d4', '37a672c0-e49b-4eb0-875c-0cf315ea3e15@example.test', NULL, NULL, 'Sam the pharmacist', NULL, NULL, NULL, NULL, 'en', 'metric', 'mmol/L', 'mg/g', 'UTC', NULL, false, NULL, '2027-01-08 04:37:03.885+00'),
	('6647cb1d-6f1b-4daf-a104-b1ab09f8dfff', '8221db1b-34e6-4003-ab07-404c906a59ef@example.test', NULL, NULL, 'Sam the cashier', NULL, NULL, NULL, NULL, 'en', 'metric', 'mmol/L', 'mg/g', 'UTC', NULL, false, NULL, '2027-01-08 04:37:03.890485+00'),
	('98b40907-cd96-49fd-8586-dbee76ada71e', '254e546a-1195-4219-8186-c13293a80c6c@example.test', NULL, NULL, 'Sam the procurement', NULL, NULL, NULL, NULL, 'en', 'metric', 'mmol/L', 'mg/g', 'UTC', NULL, false, NULL, '2027-01-08 04:37:03.891961+00'),
	('0c97fb44-d25d-42e9-a6e0-a5e646efc5c3', '3f6391e9-746b-42d2-9302-f5c4090e22ba@example.test', NULL, NULL, 'Sam the inventory', NULL, NULL, NULL, NULL, 'en', 'metric', 'mmol/L', 'mg/g', 'UTC', NULL, false, NULL, '2027-01-08 04:37:03.89151+00'),
	('6c6c47b8-28c1-4517-a9c0-ca41c5e552fa', 'fa77d069-24b2-49e5-b702-d727da0d398c@example.test', NULL, NULL, 'Sam the admin', NULL, NULL, NULL, NULL, 'en', 'metric', 'mmol/L', 'mg/g', 'UTC', NULL, false, NULL, '2027-01-08 04:37:03.894511+00'),
	('94909c2f-dc4f-48a2-8c95-b2747badcf06', 'a110ad27-0071-48e4-96ef-ba784d23c245@example.test', NULL, NULL, 'Sam the finance', NULL, NULL, NULL, NULL, 'en', 'metric', 'mmol/L', 'mg/g', 'UTC', NULL, false, NULL, '2027-01-08 04:37:03.89411+00'),
	('eefb9105-da27-4a83-a0e0-9a4db79ca5bc', 'e04b3913-a3f3-4660-b13d-e17409af3abc@example.test', NULL, NULL, 'Sam the inventory', NULL, NULL, NULL, NULL, 'en', 'metric', 'mmol/L', 'mg/g', 'UTC', NULL, false, NULL, '2027-01-08 04:37:03.910122+00'),
	('3bcfc8ca-0179-4e7b-afbf-fc3ece18dcf3', '895214ff-8ce5-4146-bf32-63c8431aa01c@example.test', NULL, NULL, 'Sam the pharmacist', NULL, NULL, NULL, NULL, 'en', 'metric', 'mmol/L', 'mg/g', 'UTC', NULL, false, NULL, '2027-01-08 04:37:03.913312+00'),
	('a80b10ce-2750-465d-837f-500f99ee735b', '28321eb5-d9e3-4610-b7da-e41ca95cd869@example.test', NULL, NULL, 'Zoë 6966a802', NULL, NULL, '+256 893551326', NULL, 'en', 'metric', 'mmol/L', 'mg/g', 'UTC', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', true, NULL, '2027-01-08 04:37:03.917636+00'),
	('733c1b5d-28ca-4778-8e70-51a70692f062', '64e02489-57a0-4ff8-be6e-3a5293efb2e2@example.test', NULL, NULL, 'Anna Dvořák', NULL, NULL, '+44 20 7946 0000', NULL, 'en', 'metric', 'mmol/L', 'mg/g', 'Europe/Paris', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', false, NULL, '2027-01-08 04:37:05.252036+00');
INSERT INTO public.memberships (id, profile_id, tenant_id, branch_id, role, staff_name, active, created_at) VALUES
	('fc0ae81d-2627-478d-96cb-e353c75b2b65', '6647cb1d-6f1b-4daf-a104-b1ab09f8dfff', '0c19cefa-d53b-4af7-b521-0b582738335c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 'cashier', 'Sam the cashier', true, '2027-01-08 04:37:03.902027+00'),
	('705b46f5-250d-47dd-87c4-cb6970eee9b9', '6c6c47b8-28c1-4517-a9c0-ca41c5e552fa', '0c19cefa-d53b-4af7-b521-0b582738335c', NULL, 'admin', 'Sam the admin', true, '2027-01-08 04:37:03.902592+00'),
	('b3f4210e-4295-4b4a-b40d-d49be45362ec', '3e521e84-cfab-421e-80a8-023c3b2fe4d4', '0c19cefa-d53b-4af7-b521-0b582738335c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 'pharmacist', 'Sam the pharmacist', true, '2027-01-08 04:37:03.903194+00'),
	('9610e715-56f3-4ffc-b38d-7739aedec691', '0c97fb44-d25d-42e9-a6e0-a5e646efc5c3', '0c19cefa-d53b-4af7-b521-0b582738335c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 'inventory', 'Sam the inventory', true, '2027-01-08 04:37:03.904531+00'),
	('d902314e-f534-42ef-be84-c52d18df8735', '98b40907-cd96-49fd-8586-dbee76ada71e', '0c19cefa-d53b-4af7-b521-0b582738335c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 'procurement', 'Sam the procurement', true, '2027-01-08 04:37:03.904693+00'),
	('45ae217d-20a2-4b31-8451-4b21def44997', '94909c2f-dc4f-48a2-8c95-b2747badcf06', '0c19cefa-d53b-4af7-b521-0b582738335c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 'finance', 'Sam the finance', true, '2027-01-08 04:37:03.905678+00'),
	('43ccaea0-9b1e-496c-82c8-645318e0d329', 'eefb9105-da27-4a83-a0e0-9a4db79ca5bc', '0c19cefa-d53b-4af7-b521-0b582738335c', 'e01e488b-b5c1-4c7b-926f-f447e35199b5', 'inventory', 'Sam the inventory', true, '2027-01-08 04:37:03.912371+00'),
	('e818aad6-cef7-4b67-98c8-d477cb98299c', '3bcfc8ca-0179-4e7b-afbf-fc3ece18dcf3', '0c19cefa-d53b-4af7-b521-0b582738335c', 'e01e488b-b5c1-4c7b-926f-f447e35199b5', 'pharmacist', 'Sam the pharmacist', true, '2027-01-08 04:37:03.915146+00');
INSERT INTO public.audit_logs (id, tenant_id, branch_id, actor_id, action, entity, entity_id, details, at) VALUES
	('cf2ca537-6c34-4f45-a084-147064063d6a', '0c19cefa-d53b-4af7-b521-0b582738335c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 'b3f4210e-4295-4b4a-b40d-d49be45362ec', 'order.lineApproved', 'order', '91743e28-da43-4fa4-97ac-892ba044ccc4', '{"name": "Paracetamol 500 mg", "number": 1}', '2027-01-08 04:37:04.165269+00'),
	('96676f2f-dcf5-4750-864e-8f1013474217', '0c19cefa-d53b-4af7-b521-0b582738335c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 'b3f4210e-4295-4b4a-b40d-d49be45362ec', 'order.dispatched', 'order', '91743e28-da43-4fa4-97ac-892ba044ccc4', '{"number": 1}', '2027-01-08 04:37:04.18516+00'),
	('57ea549c-d125-45a8-8887-5e865b380423', '0c19cefa-d53b-4af7-b521-0b582738335c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 'b3f4210e-4295-4b4a-b40d-d49be45362ec', 'order.delivered', 'order', '91743e28-da43-4fa4-97ac-892ba044ccc4', '{"number": 1}', '2027-01-08 04:37:04.200815+00'),
	('83d93584-ebd2-437b-bd57-f2e474f7b022', '0c19cefa-d53b-4af7-b521-0b582738335c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 'b3f4210e-4295-4b4a-b40d-d49be45362ec', 'sale.refunded', 'sale', 'e2e4ae36-6d9e-43c2-840f-974024fc52c1', '{"cashier": "Sam the pharmacist", "receiptNo": 1, "refundAmount": "2.40"}', '2027-01-08 04:37:04.233444+00'),
	('d5558bdf-f4c9-400b-a384-f57fd92d4701', '0c19cefa-d53b-4af7-b521-0b582738335c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 'b3f4210e-4295-4b4a-b40d-d49be45362ec', 'order.lineApproved', 'order', '284cc4da-668e-4ca9-8fa4-fde0b4a2702e', '{"name": "Paracetamol 500 mg", "number": 2}', '2027-01-08 04:37:04.281228+00'),
	('b5534c68-56ce-4ea5-9673-3ecba1a33933', '0c19cefa-d53b-4af7-b521-0b582738335c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 'b3f4210e-4295-4b4a-b40d-d49be45362ec', 'order.dispatched', 'order', '284cc4da-668e-4ca9-8fa4-fde0b4a2702e', '{"number": 2}', '2027-01-08 04:37:04.300545+00'),
	('108ccc61-832d-48f7-9dbc-7128c86b6c49', '0c19cefa-d53b-4af7-b521-0b582738335c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 'b3f4210e-4295-4b4a-b40d-d49be45362ec', 'order.deliveryFailed', 'order', '284cc4da-668e-4ca9-8fa4-fde0b4a2702e', '{"number": 2}', '2027-01-08 04:37:04.319808+00'),
	('e10d23e9-1ffd-4989-b7dc-52b3ea8032ed', '0c19cefa-d53b-4af7-b521-0b582738335c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 'b3f4210e-4295-4b4a-b40d-d49be45362ec', 'order.lineApproved', 'order', 'a45241a3-8170-4e12-8643-86a928bc6bba', '{"name": "Paracetamol 500 mg", "number": 3}', '2027-01-08 04:37:04.374975+00'),
	('23a09f76-a141-4024-a8c9-243ecb896397', '0c19cefa-d53b-4af7-b521-0b582738335c', NULL, '705b46f5-250d-47dd-87c4-cb6970eee9b9', 'recall.started', 'recall', '8800a0cb-00ea-4f45-bff2-b299ec1073c4', '{"name": "Paracetamol 500 mg", "batchNo": "A1"}', '2027-01-08 04:37:04.427416+00'),
	('ffcb8f2a-e901-47b5-9c43-d0149b2a7849', '0c19cefa-d53b-4af7-b521-0b582738335c', NULL, '705b46f5-250d-47dd-87c4-cb6970eee9b9', 'invite.sent', 'invite', '3b4254e7-00b7-4717-b8d8-97e228decd38', '{"role": "cashier", "email": "28321eb5-d9e3-4610-b7da-e41ca95cd869@example.test"}', '2027-01-08 04:37:04.454732+00'),
	('bb4b8668-03d3-4a28-a72a-58e540bb301b', '0c19cefa-d53b-4af7-b521-0b582738335c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', '45ae217d-20a2-4b31-8451-4b21def44997', 'till.floatSet', 'till', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', '{"floatAmount": "50.00"}', '2027-01-08 04:37:04.628459+00'),
	('b50ebfa3-651d-4fb8-a8c2-5c16006ba903', '0c19cefa-d53b-4af7-b521-0b582738335c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 'b3f4210e-4295-4b4a-b40d-d49be45362ec', 'sale.refunded', 'sale', 'd719dd49-30d7-4a12-9901-1824bf730a5d', '{"cashier": "Sam the pharmacist", "receiptNo": 2, "refundAmount": "24.30"}', '2027-01-08 04:37:04.650429+00'),
	('eb4a2fd2-b081-4bfb-968a-1f1473abe64c', '0c19cefa-d53b-4af7-b521-0b582738335c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', '45ae217d-20a2-4b31-8451-4b21def44997', 'expense.added', 'expense', '56648bcc-500e-4d72-81d1-37e79b7e3c4e', '{"expenseAmount": "7.50"}', '2027-01-08 04:37:04.657894+00'),
	('5bb1272c-5578-4565-bfe4-6d30db3f9dfe', '0c19cefa-d53b-4af7-b521-0b582738335c', 'e01e488b-b5c1-4c7b-926f-f447e35199b5', '705b46f5-250d-47dd-87c4-cb6970eee9b9', 'dayClose.made', 'dayClose', '55b1e9d8-51d2-4583-90e9-3006da709e6c', '{"closedDate": "2027-01-08", "diffAmount": "0.00"}', '2027-01-08 04:37:04.669604+00'),
	('b7d24284-1e01-4c98-bdfb-8f57032733ae', '0c19cefa-d53b-4af7-b521-0b582738335c', NULL, '705b46f5-250d-47dd-87c4-cb6970eee9b9', 'supplier.added', 'supplier', 'b618cd0e-291b-494e-9212-4bc97bb82e0a', '{"name": "Northline Wholesale"}', '2027-01-08 04:37:04.676007+00'),
	('9b4372c0-ca8a-4ece-b7b5-89cfc4f740ba', '0c19cefa-d53b-4af7-b521-0b582738335c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 'd902314e-f534-42ef-be84-c52d18df8735', 'purchaseOrder.submitted', 'purchaseOrder', '34577c47-b266-4965-b020-4a68b7277384', '{"number": 1, "supplierName": "Northline Wholesale"}', '2027-01-08 04:37:04.693329+00'),
	('ae596df6-2533-409a-8b2c-6fea2c1cdbe9', '0c19cefa-d53b-4af7-b521-0b582738335c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 'd902314e-f534-42ef-be84-c52d18df8735', 'purchaseOrder.received', 'purchaseOrder', '34577c47-b266-4965-b020-4a68b7277384', '{"number": 1, "supplierName": "Northline Wholesale"}', '2027-01-08 04:37:04.711151+00'),
	('14faee83-79cb-4b35-ab4c-51832c920ea8', '0c19cefa-d53b-4af7-b521-0b582738335c', NULL, '705b46f5-250d-47dd-87c4-cb6970eee9b9', 'supplier.added', 'supplier', '73f0a33f-2c96-403c-826a-bd603c39a06e', '{"name": "Northline Wholesale"}', '2027-01-08 04:37:04.716754+00'),
	('18f42101-e6d6-400c-af9a-8abf2f0b4928', '0c19cefa-d53b-4af7-b521-0b582738335c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', '9610e715-56f3-4ffc-b38d-7739aedec691', 'transfer.sent', 'transfer', '813791bf-df34-4773-90e3-3fc6bb345cb7', '{"number": 1, "toName": "Hillside", "fromName": "High Street", "missingQty": 0, "missingAmount": "0.00"}', '2027-01-08 04:37:04.734685+00'),
	('9726c0b8-ea75-4918-9d0d-08bda63c7d27', '0c19cefa-d53b-4af7-b521-0b582738335c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', '9610e715-56f3-4ffc-b38d-7739aedec691', 'productImport.finished', 'productImport', '37f15d16-dd7f-4d7e-b1df-ea5a7251c26f', '{"created": 1, "updated": 0, "fileName": "products.csv", "lotsAdded": 0}', '2027-01-08 04:37:05.222941+00'),
	('7313f1e9-240c-420e-87fd-603a603ad00e', '0c19cefa-d53b-4af7-b521-0b582738335c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 'b3f4210e-4295-4b4a-b40d-d49be45362ec', 'order.confirmed', 'order', '0d163030-de02-4301-976a-cc81d6986815', '{"number": 4}', '2027-01-08 04:37:05.28608+00'),
	('11c5435c-f9aa-4a08-911f-5e1da4cb961a', '0c19cefa-d53b-4af7-b521-0b582738335c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 'b3f4210e-4295-4b4a-b40d-d49be45362ec', 'order.rejected', 'order', '84921715-710d-4521-aa55-f8a202febcc8', '{"number": 6}', '2027-01-08 04:37:05.3534+00'),
	('05bfab3c-797f-4ae9-aca3-e7b9fb9ef83b', '0c19cefa-d53b-4af7-b521-0b582738335c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', '9610e715-56f3-4ffc-b38d-7739aedec691', 'stocktake.opened', 'stocktake', '05ce48d9-be4f-4cd3-8b88-eb563cb5a011', '{"number": 1}', '2027-01-08 04:37:05.440098+00');
INSERT INTO public.counters (tenant_id, series, value) VALUES
	('0c19cefa-d53b-4af7-b521-0b582738335c', 'purchaseOrder', 2),
	('0c19cefa-d53b-4af7-b521-0b582738335c', 'transfer', 1),
	('0c19cefa-d53b-4af7-b521-0b582738335c', 'order', 6),
	('0c19cefa-d53b-4af7-b521-0b582738335c', 'stocktake', 1);
INSERT INTO public.daily_payments (branch_id, date, till_date, method, taken, refunded) VALUES
	('7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', '2027-01-08', '2027-01-08', 'mobile_money', 4.80, 2.40),
	('7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', '2027-01-08', '2027-01-08', 'cash', 20.25, 0),
	('7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', '2027-01-08', '2027-01-08', 'card', 20.25, 24.30);
INSERT INTO public.daily_product_sales (branch_id, date, product_id, qty, total, tax, cost) VALUES
	('7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', '2027-01-08', '06c1b6c6-f705-4225-83f5-7dcbf5e66428', 1, 2.40, 0.00, 1),
	('7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', '2027-01-08', '3309a38e-8231-40c4-a574-71ea4ac4aa24', 4, 16.20, 0.00, 4);
INSERT INTO public.daily_sales (branch_id, date, sale_count, discount, refunded, total, tax, cost) VALUES
	('7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', '2027-01-08', 2, 0.00, 26.70, 18.60, 0.00, 5);
INSERT INTO public.daily_stock_changes (id, branch_id, day_start, qty, value) VALUES
	('555bdaa3-3109-4b0b-b23f-7a43f0435307', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', '2027-01-08 00:00:00+00', 136, 137.2000);
INSERT INTO public.day_closes (id, branch_id, date, first_date, opening_float, methods, expected_cash, counted_cash, diff, note, membership_id, at) VALUES
	('55b1e9d8-51d2-4583-90e9-3006da709e6c', 'e01e488b-b5c1-4c7b-926f-f447e35199b5', '2027-01-08', '2027-01-08', 0.00, '[{"spent": "0.00", "taken": "0.00", "method": "cash", "refunded": "0.00"}, {"spent": "0.00", "taken": "0.00", "method": "mobile_money", "refunded": "0.00"}, {"spent": "0.00", "taken": "0.00", "method": "card", "refunded": "0.00"}, {"spent": "0.00", "taken": "0.00", "method": "insurance", "refunded": "0.00"}, {"spent": "0.00", "taken": "0.00", "method": "bank", "refunded": "0.00"}]', 0.00, 0.00, 0.00, NULL, '705b46f5-250d-47dd-87c4-cb6970eee9b9', '2027-01-08 04:37:04.668022+00');
INSERT INTO public.discarded_records (profile_id, external_id) VALUES
	('a80b10ce-2750-465d-837f-500f99ee735b', 'two');
INSERT INTO public.products (id, tenant_id, name, generic_name, form, strength, category, price, tax_rate, rx_required, sku, barcode, pack_size, order_multiple, archived, created_at) VALUES
	('06c1b6c6-f705-4225-83f5-7dcbf5e66428', '0c19cefa-d53b-4af7-b521-0b582738335c', 'Paracetamol', NULL, 'Tablets', '500 mg', NULL, 2.40, 0, true, NULL, NULL, 20, 1, false, '2027-01-08 04:37:03.920388+00'),
	('b2cbdde4-5c7a-45dd-8264-9998f5357b42', '0c19cefa-d53b-4af7-b521-0b582738335c', 'Paracetamol', NULL, 'Tablets', '500 mg', NULL, 2.40, 0, false, NULL, NULL, 20, 1, false, '2027-01-08 04:37:04.440491+00'),
	('3309a38e-8231-40c4-a574-71ea4ac4aa24', '0c19cefa-d53b-4af7-b521-0b582738335c', 'Ibuprofen', NULL, 'Tablets', '200 mg', NULL, 4.05, 0, false, NULL, '5012345678900', 20, 1, false, '2027-01-08 04:37:04.60344+00'),
	('fe8dfa7f-02ea-45ab-942e-fca883679759', '0c19cefa-d53b-4af7-b521-0b582738335c', 'Zinc', NULL, 'Tablets', '15 mg', NULL, 3.00, 0, false, NULL, NULL, 20, 1, false, '2027-01-08 04:37:04.617657+00'),
	('103e62d1-3619-4717-8e73-e987ffbb2fa0', '0c19cefa-d53b-4af7-b521-0b582738335c', 'Cetirizine', NULL, NULL, NULL, NULL, 3.20, 0, false, NULL, NULL, 1, 1, false, '2027-01-08 04:37:05.214566+00');
INSERT INTO public.medicines (id, profile_id, product_id, name, strength, dose, unit, units_per_dose, stock_count, refill_threshold, active, schedule, times, weekdays, every_days, start_date, end_date, time_zone, schedule_from, carried_doses, unchecked_from, created_at) VALUES
	('135fa4ab-e9eb-4183-9901-8cddf4919b5f', 'a80b10ce-2750-465d-837f-500f99ee735b', '06c1b6c6-f705-4225-83f5-7dcbf5e66428', 'Amlodipine', '5 mg', NULL, 'tablet', 1, 59, 5, true, 'daily', '{08:00}', '{}', NULL, '2027-01-05', NULL, 'UTC', '2027-01-05 04:37:04.023+00', '{}', '2027-01-05 04:37:04.023+00', '2027-01-05 04:37:04.023+00'),
	('0168a5fa-275b-425a-a6a4-8f65f7054efc', '733c1b5d-28ca-4778-8e70-51a70692f062', NULL, 'Warfarin', '5 mg', NULL, 'tablet', 1, 47, 5, true, 'daily', '{19:00}', '{}', NULL, '2027-01-04', NULL, 'Europe/Paris', '2027-01-08 23:00:00+00', '{"2027-01-06": ["2027-01-06T17:00:00.000Z"], "2027-01-07": ["2027-01-07T17:00:00.000Z"], "2027-01-08": ["2027-01-08T18:00:00.000Z"]}', '2027-01-08 18:00:00+00', '2027-01-04 04:37:05.359+00');
INSERT INTO public.dose_logs (id, profile_id, medicine_id, scheduled_at, status, logged_at, planned, units, deducted) VALUES
	('d1a9b6aa-2faf-4e4b-92a7-a2a9d25d9a66', 'a80b10ce-2750-465d-837f-500f99ee735b', '135fa4ab-e9eb-4183-9901-8cddf4919b5f', '2027-01-07 08:00:00+00', 'taken', '2027-01-08 04:37:04.039+00', true, 1, 1),
	('6d34075e-7931-45bc-b580-9dcd75b861b4', '733c1b5d-28ca-4778-8e70-51a70692f062', '0168a5fa-275b-425a-a6a4-8f65f7054efc', '2027-01-05 17:00:00+00', 'taken', '2027-01-08 04:37:05.368+00', true, 1, 1),
	('d96a8271-7c63-48dc-a512-a3e1be63f562', '733c1b5d-28ca-4778-8e70-51a70692f062', '0168a5fa-275b-425a-a6a4-8f65f7054efc', '2027-01-06 17:00:00+00', 'skipped', '2027-01-08 04:37:05.374+00', true, 1, 0),
	('334b57ed-32f9-4065-a755-fb1a1be78e92', '733c1b5d-28ca-4778-8e70-51a70692f062', '0168a5fa-275b-425a-a6a4-8f65f7054efc', '2027-01-04 17:00:00+00', 'missed', '2027-01-04 19:00:00+00', true, 1, 0),
	('f7019e06-e654-4866-9821-e460ee4f1246', '733c1b5d-28ca-4778-8e70-51a70692f062', '0168a5fa-275b-425a-a6a4-8f65f7054efc', '2027-01-07 17:00:00+00', 'missed', '2027-01-07 19:00:00+00', true, 1, 0);
INSERT INTO public.enrollments (id, profile_id, program, targets, status, started_at) VALUES
	('6c49f8d7-6025-4f24-89d0-3c6432ba303a', 'a80b10ce-2750-465d-837f-500f99ee735b', 'bp', '{"systolic": 130, "diastolic": 80}', 'active', '2027-01-08 04:37:04.017998+00');
INSERT INTO public.expenses (id, branch_id, category, amount, method, note, membership_id, business_date, till_date, at) VALUES
	('56648bcc-500e-4d72-81d1-37e79b7e3c4e', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 'other', 7.50, 'cash', 'Light bulbs', '45ae217d-20a2-4b31-8451-4b21def44997', '2027-01-08', '2027-01-08', '2027-01-08 04:37:04.657036+00');
INSERT INTO public.product_imports (id, tenant_id, branch_id, membership_id, file_name, content, choices, status, problem, attempts, parts, parts_saved, created, updated, unchanged, refused, lots_added, lots_kept, at) VALUES
	('37f15d16-dd7f-4d7e-b1df-ea5a7251c26f', '0c19cefa-d53b-4af7-b521-0b582738335c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', '9610e715-56f3-4ffc-b38d-7739aedec691', 'products.csv', NULL, '{"columns":{},"defaults":{}}', 'done', NULL, 0, 1, 1, 1, 0, 0, 1, 0, 0, '2027-01-08 04:37:04.740613+00');
INSERT INTO public.import_refusals (import_id, line, name, problem) VALUES
	('37f15d16-dd7f-4d7e-b1df-ea5a7251c26f', 3, 'Loratadine', '{"code":"imports.neededForProduct","values":{},"field":"price"}');
INSERT INTO public.invites (id, tenant_id, branch_id, role, email, code_hash, inviter_id, expires_at) VALUES
	('3b4254e7-00b7-4717-b8d8-97e228decd38', '0c19cefa-d53b-4af7-b521-0b582738335c', NULL, 'cashier', '28321eb5-d9e3-4610-b7da-e41ca95cd869@example.test', '\x33dd43ff5678ea98dfc763f3fc67fd266698b66982176921c3e5c47f75606fb5', '705b46f5-250d-47dd-87c4-cb6970eee9b9', '2027-01-15 04:37:04.453+00');
INSERT INTO public.measurement_days (profile_id, date, type, count, sum1, sum2, low, high) VALUES
	('a80b10ce-2750-465d-837f-500f99ee735b', '2027-01-08', 'weight', 1, 70, NULL, 70, 70),
	('733c1b5d-28ca-4778-8e70-51a70692f062', '2027-01-07', 'bp', 1, 150, 95, 150, 150);
INSERT INTO public.measurements (id, profile_id, type, value1, value2, unit, taken_at, source, external_id, synced_as, viewed) VALUES
	('2c1792aa-4128-45a5-82aa-26c8a99cf1c1', 'a80b10ce-2750-465d-837f-500f99ee735b', 'weight', 70, NULL, 'kg', '2027-01-08 04:37:03.946+00', 'device', 'one', 'weight,2027-01-08T04:37:03.946Z,70,,kg', false),
	('e7290a06-8b3d-4862-bb9c-bb3183679758', '733c1b5d-28ca-4778-8e70-51a70692f062', 'bp', 150, 95, 'mmHg', '2027-01-07 04:37:05.391+00', 'manual', NULL, NULL, false);
INSERT INTO public.orders (id, tenant_id, branch_id, profile_id, number, status, version, fulfilment, delivery_lat, delivery_lng, delivery_note, total, created_at, submitted_at, status_at, lines) VALUES
	('91743e28-da43-4fa4-97ac-892ba044ccc4', '0c19cefa-d53b-4af7-b521-0b582738335c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 'a80b10ce-2750-465d-837f-500f99ee735b', 1, 'completed', 5, 'delivery', 51.501, -0.12, 'Zoë 6966a802, 28321eb5-d9e3-4610-b7da-e41ca95cd869@example.test, +256 893551326', 4.80, '2027-01-08 04:37:04.049782+00', '2027-01-08 04:37:04.104+00', '2027-01-08 04:37:04.199595+00', '[{"productId" : "06c1b6c6-f705-4225-83f5-7dcbf5e66428", "name" : "Paracetamol 500 mg", "qty" : 2, "reviewStatus" : "approved", "available" : null}]'),
	('284cc4da-668e-4ca9-8fa4-fde0b4a2702e', '0c19cefa-d53b-4af7-b521-0b582738335c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 'a80b10ce-2750-465d-837f-500f99ee735b', 2, 'cancelled', 5, 'delivery', 51.501, -0.12, 'Zoë 6966a802, 28321eb5-d9e3-4610-b7da-e41ca95cd869@example.test, +256 893551326', 4.80, '2027-01-08 04:37:04.238596+00', '2027-01-08 04:37:04.268+00', '2027-01-08 04:37:04.318628+00', '[{"productId" : "06c1b6c6-f705-4225-83f5-7dcbf5e66428", "name" : "Paracetamol 500 mg", "qty" : 2, "reviewStatus" : "approved", "available" : null}]'),
	('cec6650e-e0c8-428d-96d1-6271bd02f909', '0c19cefa-d53b-4af7-b521-0b582738335c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 'a80b10ce-2750-465d-837f-500f99ee735b', NULL, 'draft', 1, 'delivery', 51.501, -0.12, 'Zoë 6966a802, 28321eb5-d9e3-4610-b7da-e41ca95cd869@example.test, +256 893551326', 4.80, '2027-01-08 04:37:04.401376+00', NULL, '2027-01-08 04:37:04.401376+00', '[{"productId" : "06c1b6c6-f705-4225-83f5-7dcbf5e66428", "name" : "Paracetamol 500 mg", "qty" : 2, "reviewStatus" : "pending", "available" : null}]'),
	('84921715-710d-4521-aa55-f8a202febcc8', '0c19cefa-d53b-4af7-b521-0b582738335c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', '733c1b5d-28ca-4778-8e70-51a70692f062', 6, 'rejected', 3, 'pickup', NULL, NULL, NULL, 3.00, '2027-01-08 04:37:05.324819+00', '2027-01-08 04:37:05.342+00', '2027-01-08 04:37:05.352364+00', '[{"productId" : "fe8dfa7f-02ea-45ab-942e-fca883679759", "name" : "Zinc 15 mg", "qty" : 1, "reviewStatus" : "not_needed", "available" : null}]'),
	('a45241a3-8170-4e12-8643-86a928bc6bba', '0c19cefa-d53b-4af7-b521-0b582738335c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 'a80b10ce-2750-465d-837f-500f99ee735b', 3, 'partially_available', 4, 'pickup', NULL, NULL, NULL, 0.00, '2027-01-08 04:37:04.328985+00', '2027-01-08 04:37:04.36+00', '2027-01-08 04:37:04.435522+00', '[{"productId" : "06c1b6c6-f705-4225-83f5-7dcbf5e66428", "name" : "Paracetamol 500 mg", "qty" : 2, "reviewStatus" : "approved", "available" : 0}]'),
	('0d163030-de02-4301-976a-cc81d6986815', '0c19cefa-d53b-4af7-b521-0b582738335c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', '733c1b5d-28ca-4778-8e70-51a70692f062', 4, 'ready', 3, 'pickup', NULL, NULL, NULL, 20.25, '2027-01-08 04:37:05.255923+00', '2027-01-08 04:37:05.274+00', '2027-01-08 04:37:05.285597+00', '[{"productId" : "3309a38e-8231-40c4-a574-71ea4ac4aa24", "name" : "Ibuprofen 200 mg", "qty" : 5, "reviewStatus" : "not_needed", "available" : null}]'),
	('8e9ac131-604f-4cfb-a5d0-8d00f36b45e7', '0c19cefa-d53b-4af7-b521-0b582738335c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', '733c1b5d-28ca-4778-8e70-51a70692f062', 5, 'submitted', 2, 'delivery', 51.501, -0.12, NULL, 3.00, '2027-01-08 04:37:05.298038+00', '2027-01-08 04:37:05.315+00', '2027-01-08 04:37:05.317154+00', '[{"productId" : "fe8dfa7f-02ea-45ab-942e-fca883679759", "name" : "Zinc 15 mg", "qty" : 1, "reviewStatus" : "not_needed", "available" : null}]');
INSERT INTO public.threads (id, tenant_id, order_id, branch_id, subject, last_number, staff_read_number, active_at) VALUES
	('8ccdafe5-503b-4816-96d2-a55e9d5c8660', '0c19cefa-d53b-4af7-b521-0b582738335c', '91743e28-da43-4fa4-97ac-892ba044ccc4', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', NULL, 2, 2, '2027-01-08 04:37:04.153385+00'),
	('abd242b9-1805-4941-9023-908ef8a01855', '0c19cefa-d53b-4af7-b521-0b582738335c', NULL, NULL, NULL, 1, 0, '2027-01-08 04:37:05.412986+00'),
	('bb3a64a8-ac86-4ec1-8ac4-5a59aedd1ddf', '0c19cefa-d53b-4af7-b521-0b582738335c', NULL, NULL, NULL, 1, 0, '2027-01-08 04:37:05.431421+00');
INSERT INTO public.messages (id, thread_id, number, sender_id, from_staff, body, at) VALUES
	('207d8b57-cc1a-495f-901a-8577a0d8979e', '8ccdafe5-503b-4816-96d2-a55e9d5c8660', 1, 'a80b10ce-2750-465d-837f-500f99ee735b', false, 'Zoë 6966a802, 28321eb5-d9e3-4610-b7da-e41ca95cd869@example.test, +256 893551326', '2027-01-08 04:37:04.145148+00'),
	('efe384e2-66ff-4412-8188-39db34cabc49', '8ccdafe5-503b-4816-96d2-a55e9d5c8660', 2, '3e521e84-cfab-421e-80a8-023c3b2fe4d4', true, 'Zoë 6966a802, 28321eb5-d9e3-4610-b7da-e41ca95cd869@example.test, +256 893551326', '2027-01-08 04:37:04.153408+00'),
	('c4f34283-5aa1-4576-90e8-0f48070258a7', 'abd242b9-1805-4941-9023-908ef8a01855', 1, '3e521e84-cfab-421e-80a8-023c3b2fe4d4', true, 'Is the fridge log done?', '2027-01-08 04:37:05.413024+00'),
	('df0f138f-6e9a-4c5c-ac41-eb3bbae0d682', 'bb3a64a8-ac86-4ec1-8ac4-5a59aedd1ddf', 1, '3e521e84-cfab-421e-80a8-023c3b2fe4d4', true, 'The courier is here.', '2027-01-08 04:37:05.431449+00');
INSERT INTO public.monthly_product_sales (branch_id, date, product_id, qty, total, tax, cost) VALUES
	('7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', '2027-01-01', '06c1b6c6-f705-4225-83f5-7dcbf5e66428', 1, 2.40, 0.00, 1),
	('7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', '2027-01-01', '3309a38e-8231-40c4-a574-71ea4ac4aa24', 4, 16.20, 0.00, 4);
INSERT INTO public.recalls (id, tenant_id, product_id, batch_no, reason, membership_id, at) VALUES
	('8800a0cb-00ea-4f45-bff2-b299ec1073c4', '0c19cefa-d53b-4af7-b521-0b582738335c', '06c1b6c6-f705-4225-83f5-7dcbf5e66428', 'A1', 'Wrong label', '705b46f5-250d-47dd-87c4-cb6970eee9b9', '2027-01-08 04:37:04.412819+00');
INSERT INTO public.notices (id, profile_id, kind, branch_id, product_id, recall_id, at, mailed_at, read_at, dismissed_at) VALUES
	('ea2eac06-83c9-490b-8623-3c520a0116fa', 'a80b10ce-2750-465d-837f-500f99ee735b', 'recall', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', '06c1b6c6-f705-4225-83f5-7dcbf5e66428', '8800a0cb-00ea-4f45-bff2-b299ec1073c4', '2027-01-08 04:37:04.42411+00', '2027-01-08 04:37:04.989334+00', NULL, NULL);
INSERT INTO public.order_events (order_id, version, step, status, reason, membership_id, at) VALUES
	('91743e28-da43-4fa4-97ac-892ba044ccc4', 2, 'submit', 'in_review', NULL, NULL, '2027-01-08 04:37:04.106195+00'),
	('91743e28-da43-4fa4-97ac-892ba044ccc4', 3, 'review', 'ready', NULL, 'b3f4210e-4295-4b4a-b40d-d49be45362ec', '2027-01-08 04:37:04.169635+00'),
	('91743e28-da43-4fa4-97ac-892ba044ccc4', 4, 'dispatch', 'out_for_delivery', NULL, 'b3f4210e-4295-4b4a-b40d-d49be45362ec', '2027-01-08 04:37:04.184533+00'),
	('91743e28-da43-4fa4-97ac-892ba044ccc4', 5, 'deliver', 'completed', NULL, 'b3f4210e-4295-4b4a-b40d-d49be45362ec', '2027-01-08 04:37:04.199595+00'),
	('284cc4da-668e-4ca9-8fa4-fde0b4a2702e', 2, 'submit', 'in_review', NULL, NULL, '2027-01-08 04:37:04.269816+00'),
	('284cc4da-668e-4ca9-8fa4-fde0b4a2702e', 3, 'review', 'ready', NULL, 'b3f4210e-4295-4b4a-b40d-d49be45362ec', '2027-01-08 04:37:04.283962+00'),
	('284cc4da-668e-4ca9-8fa4-fde0b4a2702e', 4, 'dispatch', 'out_for_delivery', NULL, 'b3f4210e-4295-4b4a-b40d-d49be45362ec', '2027-01-08 04:37:04.299968+00'),
	('284cc4da-668e-4ca9-8fa4-fde0b4a2702e', 5, 'failDelivery', 'cancelled', 'Zoë 6966a802, 28321eb5-d9e3-4610-b7da-e41ca95cd869@example.test, +256 893551326', 'b3f4210e-4295-4b4a-b40d-d49be45362ec', '2027-01-08 04:37:04.318628+00'),
	('a45241a3-8170-4e12-8643-86a928bc6bba', 2, 'submit', 'in_review', NULL, NULL, '2027-01-08 04:37:04.361413+00'),
	('a45241a3-8170-4e12-8643-86a928bc6bba', 3, 'review', 'ready', NULL, 'b3f4210e-4295-4b4a-b40d-d49be45362ec', '2027-01-08 04:37:04.377356+00'),
	('a45241a3-8170-4e12-8643-86a928bc6bba', 4, 'rework', 'partially_available', NULL, NULL, '2027-01-08 04:37:04.435522+00'),
	('0d163030-de02-4301-976a-cc81d6986815', 2, 'submit', 'submitted', NULL, NULL, '2027-01-08 04:37:05.275858+00'),
	('0d163030-de02-4301-976a-cc81d6986815', 3, 'confirm', 'ready', NULL, 'b3f4210e-4295-4b4a-b40d-d49be45362ec', '2027-01-08 04:37:05.285597+00'),
	('8e9ac131-604f-4cfb-a5d0-8d00f36b45e7', 2, 'submit', 'submitted', NULL, NULL, '2027-01-08 04:37:05.317154+00'),
	('84921715-710d-4521-aa55-f8a202febcc8', 2, 'submit', 'submitted', NULL, NULL, '2027-01-08 04:37:05.343432+00'),
	('84921715-710d-4521-aa55-f8a202febcc8', 3, 'reject', 'rejected', 'Closed for the week', 'b3f4210e-4295-4b4a-b40d-d49be45362ec', '2027-01-08 04:37:05.352364+00');
INSERT INTO public.order_lines (id, order_id, "position", product_id, name, unit_price, tax_rate, qty, available, review_status, review_note, reviewer_id, substitute_product_id, substitute_name, substitute_qty, substitute_unit_price, substitute_tax_rate) VALUES
	('00b9ae29-5ddf-447d-bb24-86933c92c38e', '91743e28-da43-4fa4-97ac-892ba044ccc4', 0, '06c1b6c6-f705-4225-83f5-7dcbf5e66428', 'Paracetamol 500 mg', 2.40, 0, 2, NULL, 'approved', 'Zoë 6966a802, 28321eb5-d9e3-4610-b7da-e41ca95cd869@example.test, +256 893551326', 'b3f4210e-4295-4b4a-b40d-d49be45362ec', NULL, NULL, NULL, NULL, NULL),
	('d7c2fb6e-401c-41ba-b5a7-c3a7ef030e1d', '284cc4da-668e-4ca9-8fa4-fde0b4a2702e', 0, '06c1b6c6-f705-4225-83f5-7dcbf5e66428', 'Paracetamol 500 mg', 2.40, 0, 2, NULL, 'approved', NULL, 'b3f4210e-4295-4b4a-b40d-d49be45362ec', NULL, NULL, NULL, NULL, NULL),
	('0dd82e76-f926-49bf-bcea-15229074b0c8', 'cec6650e-e0c8-428d-96d1-6271bd02f909', 0, '06c1b6c6-f705-4225-83f5-7dcbf5e66428', 'Paracetamol 500 mg', 2.40, 0, 2, NULL, 'pending', NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('872c5ef7-63b3-407d-8946-ca4e3c61a7be', 'a45241a3-8170-4e12-8643-86a928bc6bba', 0, '06c1b6c6-f705-4225-83f5-7dcbf5e66428', 'Paracetamol 500 mg', 2.40, 0, 2, 0, 'approved', NULL, 'b3f4210e-4295-4b4a-b40d-d49be45362ec', NULL, NULL, NULL, NULL, NULL),
	('610cdf68-3b8c-474c-8fe0-a438bf3bad3a', '0d163030-de02-4301-976a-cc81d6986815', 0, '3309a38e-8231-40c4-a574-71ea4ac4aa24', 'Ibuprofen 200 mg', 4.05, 0, 5, NULL, 'not_needed', NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('e649eee7-0a08-401f-ba29-32d085421957', '8e9ac131-604f-4cfb-a5d0-8d00f36b45e7', 0, 'fe8dfa7f-02ea-45ab-942e-fca883679759', 'Zinc 15 mg', 3.00, 0, 1, NULL, 'not_needed', NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('a212a746-521a-47dc-b0dd-6c2e97958bf9', '84921715-710d-4521-aa55-f8a202febcc8', 0, 'fe8dfa7f-02ea-45ab-942e-fca883679759', 'Zinc 15 mg', 3.00, 0, 1, NULL, 'not_needed', NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.sales (id, branch_id, receipt_no, cashier_id, customer_id, order_id, subtotal, discount, tax, total, cost, change, method, payment_ref, verified_location, prescription_ref, business_date, till_date, at, item_names, refunded) VALUES
	('e2e4ae36-6d9e-43c2-840f-974024fc52c1', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 1, 'b3f4210e-4295-4b4a-b40d-d49be45362ec', 'a80b10ce-2750-465d-837f-500f99ee735b', '91743e28-da43-4fa4-97ac-892ba044ccc4', 4.80, 0.00, 0.00, 4.80, 2, 0.00, 'mobile_money', '+256 893551326', false, NULL, '2027-01-08', '2027-01-08', '2027-01-08 04:37:04.208+00', '["Paracetamol 500 mg"]', 2.40),
	('d719dd49-30d7-4a12-9901-1824bf730a5d', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 2, 'fc0ae81d-2627-478d-96cb-e353c75b2b65', NULL, NULL, 40.50, 0.00, 0.00, 40.50, 10, 0.00, 'card', 'SLIP-1', false, NULL, '2027-01-08', '2027-01-08', '2027-01-08 04:37:04.636+00', '["Ibuprofen 200 mg"]', 24.30);
INSERT INTO public.payments (sale_id, "position", method, amount, payment_ref) VALUES
	('e2e4ae36-6d9e-43c2-840f-974024fc52c1', 0, 'mobile_money', 4.80, '+256 893551326'),
	('d719dd49-30d7-4a12-9901-1824bf730a5d', 0, 'card', 20.25, 'SLIP-1'),
	('d719dd49-30d7-4a12-9901-1824bf730a5d', 1, 'cash', 20.25, NULL);
INSERT INTO public.prescriptions (id, order_id, profile_id, image, width, height, created_at) VALUES
	('5319768b-798c-4589-9ed5-51fc14b56a13', '91743e28-da43-4fa4-97ac-892ba044ccc4', 'a80b10ce-2750-465d-837f-500f99ee735b', '\xffd8ffdb0043000503040404030504040405050506070c08070707070f0b0b090c110f1212110f111113161c1713141a1511111821181a1d1d1f1f1f13172224221e241c1e1f1effdb0043010505050706070e08080e1e1411141e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1effc00011080050003c03012200021101031101ffc4001500010100000000000000000000000000000008ffc40014100100000000000000000000000000000000ffc400160101010100000000000000000000000000000204ffc40014110100000000000000000000000000000000ffda000c03010002110311003f00b2006250000000000000000000000000000000000000000000000000000000003fffd9', 60, 80, '2027-01-08 04:37:04.09036+00'),
	('302ecb42-be7b-4b89-a62c-397b5fa7e94a', '284cc4da-668e-4ca9-8fa4-fde0b4a2702e', 'a80b10ce-2750-465d-837f-500f99ee735b', '\xffd8ffdb0043000503040404030504040405050506070c08070707070f0b0b090c110f1212110f111113161c1713141a1511111821181a1d1d1f1f1f13172224221e241c1e1f1effdb0043010505050706070e08080e1e1411141e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1effc00011080050003c03012200021101031101ffc4001500010100000000000000000000000000000008ffc40014100100000000000000000000000000000000ffc400160101010100000000000000000000000000000204ffc40014110100000000000000000000000000000000ffda000c03010002110311003f00b2006250000000000000000000000000000000000000000000000000000000003fffd9', 60, 80, '2027-01-08 04:37:04.258589+00'),
	('26c9ee3e-fb73-4acc-bd11-2860bc734c2c', 'a45241a3-8170-4e12-8643-86a928bc6bba', 'a80b10ce-2750-465d-837f-500f99ee735b', '\xffd8ffdb0043000503040404030504040405050506070c08070707070f0b0b090c110f1212110f111113161c1713141a1511111821181a1d1d1f1f1f13172224221e241c1e1f1effdb0043010505050706070e08080e1e1411141e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1effc00011080050003c03012200021101031101ffc4001500010100000000000000000000000000000008ffc40014100100000000000000000000000000000000ffc400160101010100000000000000000000000000000204ffc40014110100000000000000000000000000000000ffda000c03010002110311003f00b2006250000000000000000000000000000000000000000000000000000000003fffd9', 60, 80, '2027-01-08 04:37:04.349804+00');
INSERT INTO public.product_words (tenant_id, word, products) VALUES
	('0c19cefa-d53b-4af7-b521-0b582738335c', '500', 2),
	('0c19cefa-d53b-4af7-b521-0b582738335c', 'paracetamol', 2),
	('0c19cefa-d53b-4af7-b521-0b582738335c', '200', 1),
	('0c19cefa-d53b-4af7-b521-0b582738335c', 'ibuprofen', 1),
	('0c19cefa-d53b-4af7-b521-0b582738335c', '15', 1),
	('0c19cefa-d53b-4af7-b521-0b582738335c', 'mg', 4),
	('0c19cefa-d53b-4af7-b521-0b582738335c', 'tablets', 4),
	('0c19cefa-d53b-4af7-b521-0b582738335c', 'zinc', 1),
	('0c19cefa-d53b-4af7-b521-0b582738335c', 'cetirizine', 1);
INSERT INTO public.suppliers (id, tenant_id, name, contact, terms) VALUES
	('b618cd0e-291b-494e-9212-4bc97bb82e0a', '0c19cefa-d53b-4af7-b521-0b582738335c', 'Northline Wholesale', NULL, NULL),
	('73f0a33f-2c96-403c-826a-bd603c39a06e', '0c19cefa-d53b-4af7-b521-0b582738335c', 'Northline Wholesale', NULL, NULL);
INSERT INTO public.purchase_orders (id, tenant_id, branch_id, supplier_id, number, status, note, suggestion_id, created_at, submitted_at) VALUES
	('34577c47-b266-4965-b020-4a68b7277384', '0c19cefa-d53b-4af7-b521-0b582738335c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 'b618cd0e-291b-494e-9212-4bc97bb82e0a', 1, 'partially_received', NULL, NULL, '2027-01-08 04:37:04.68177+00', '2027-01-08 04:37:04.692+00'),
	('efbeeaa0-07c5-496f-b38f-29a50c7d353c', '0c19cefa-d53b-4af7-b521-0b582738335c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', '73f0a33f-2c96-403c-826a-bd603c39a06e', 2, 'draft', NULL, NULL, '2027-01-08 04:37:04.72135+00', NULL);
INSERT INTO public.purchase_order_lines (purchase_order_id, product_id, "position", qty, received, unit_cost) VALUES
	('34577c47-b266-4965-b020-4a68b7277384', 'fe8dfa7f-02ea-45ab-942e-fca883679759', 0, 20, 12, 1.1000),
	('efbeeaa0-07c5-496f-b38f-29a50c7d353c', '3309a38e-8231-40c4-a574-71ea4ac4aa24', 0, 10, 0, 1.0000);
INSERT INTO public.refunds (id, sale_id, branch_id, cashier_id, method, reason, tax, total, cost, business_date, till_date, at) VALUES
	('cd22b693-32f5-4448-9948-9ee3181e1876', 'e2e4ae36-6d9e-43c2-840f-974024fc52c1', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 'b3f4210e-4295-4b4a-b40d-d49be45362ec', 'mobile_money', 'Zoë 6966a802, 28321eb5-d9e3-4610-b7da-e41ca95cd869@example.test, +256 893551326', 0.00, 2.40, 1, '2027-01-08', '2027-01-08', '2027-01-08 04:37:04.223+00'),
	('0b733d87-5bfe-4e72-a111-1a88cfb5c0e1', 'd719dd49-30d7-4a12-9901-1824bf730a5d', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 'b3f4210e-4295-4b4a-b40d-d49be45362ec', 'card', 'Bought by mistake', 0.00, 24.30, 6, '2027-01-08', '2027-01-08', '2027-01-08 04:37:04.643+00');
INSERT INTO public.refund_lines (refund_id, product_id, qty, tax, total, cost) VALUES
	('cd22b693-32f5-4448-9948-9ee3181e1876', '06c1b6c6-f705-4225-83f5-7dcbf5e66428', 1, 0.00, 2.40, 1),
	('0b733d87-5bfe-4e72-a111-1a88cfb5c0e1', '3309a38e-8231-40c4-a574-71ea4ac4aa24', 6, 0.00, 24.30, 6);
INSERT INTO public.reservations (order_id, product_id, branch_id, qty) VALUES
	('0d163030-de02-4301-976a-cc81d6986815', '3309a38e-8231-40c4-a574-71ea4ac4aa24', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 5);
INSERT INTO public.stock_batches (id, tenant_id, branch_id, product_id, batch_no, expiry, qty, quarantined_qty, cost_price, supplier_id, received_at) VALUES
	('88e60d64-467f-4ad1-9ad2-7ae5af527611', '0c19cefa-d53b-4af7-b521-0b582738335c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', '06c1b6c6-f705-4225-83f5-7dcbf5e66428', 'A1', '2028-01-08', 49, 49, 1.0000, NULL, '2027-01-08 04:37:03.926073+00'),
	('c978b3e0-7033-4a94-ac4c-74592d8f6e39', '0c19cefa-d53b-4af7-b521-0b582738335c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', '3309a38e-8231-40c4-a574-71ea4ac4aa24', 'LATE', '2099-06-30', 40, 0, 1.0000, NULL, '2027-01-08 04:37:04.612024+00'),
	('2444a70a-76f6-486c-9ab2-531c7876ce6b', '0c19cefa-d53b-4af7-b521-0b582738335c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', '3309a38e-8231-40c4-a574-71ea4ac4aa24', 'EARLY', '2098-06-30', 9, 6, 1.0000, NULL, '2027-01-08 04:37:04.605834+00'),
	('efe13d74-c1a1-473f-894c-3fd090c6f7a0', '0c19cefa-d53b-4af7-b521-0b582738335c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 'fe8dfa7f-02ea-45ab-942e-fca883679759', 'D1', '2099-06-30', 12, 0, 1.1000, 'b618cd0e-291b-494e-9212-4bc97bb82e0a', '2027-01-08 04:37:04.702045+00'),
	('235a0e84-ca41-4331-b686-d41db46a181c', '0c19cefa-d53b-4af7-b521-0b582738335c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 'fe8dfa7f-02ea-45ab-942e-fca883679759', 'Z1', '2099-06-30', 26, 0, 1.0000, NULL, '2027-01-08 04:37:04.618828+00');
INSERT INTO public.sale_allocations (sale_id, batch_id, product_id, qty, returned_qty, cost_price) VALUES
	('e2e4ae36-6d9e-43c2-840f-974024fc52c1', '88e60d64-467f-4ad1-9ad2-7ae5af527611', '06c1b6c6-f705-4225-83f5-7dcbf5e66428', 2, 1, 1.0000),
	('d719dd49-30d7-4a12-9901-1824bf730a5d', '2444a70a-76f6-486c-9ab2-531c7876ce6b', '3309a38e-8231-40c4-a574-71ea4ac4aa24', 10, 6, 1.0000);
INSERT INTO public.sale_lines (sale_id, "position", product_id, name, qty, unit_price, tax_rate, discount, tax, total, cost, scanned_lots) VALUES
	('e2e4ae36-6d9e-43c2-840f-974024fc52c1', 0, '06c1b6c6-f705-4225-83f5-7dcbf5e66428', 'Paracetamol 500 mg', 2, 2.40, 0, 0.00, 0.00, 4.80, 2, '{}'),
	('d719dd49-30d7-4a12-9901-1824bf730a5d', 0, '3309a38e-8231-40c4-a574-71ea4ac4aa24', 'Ibuprofen 200 mg', 10, 4.05, 0, 0.00, 0.00, 40.50, 10, '{}');
INSERT INTO public.sign_in_codes (email_hash, code_hash, tries_left, expires_at) VALUES
	('\x09b1993e46227d3960376fad932382d5e5982c89db96fc4d3054dbd56c842add', '\xf18e1798dd8abc753da6182dc76375bc6b667592900264a1ad7cd79f5dd3a857', 5, '2027-01-08 04:47:04.463902+00');
INSERT INTO public.snapshot_views (order_id, membership_id, profile_id, at) VALUES
	('91743e28-da43-4fa4-97ac-892ba044ccc4', 'b3f4210e-4295-4b4a-b40d-d49be45362ec', 'a80b10ce-2750-465d-837f-500f99ee735b', '2027-01-08 04:37:04.131021+00');
INSERT INTO public.snapshots (order_id, profile_id, content, shared_at) VALUES
	('a45241a3-8170-4e12-8643-86a928bc6bba', 'a80b10ce-2750-465d-837f-500f99ee735b', '{"allergies":null,"medicines":[{"name":"Amlodipine","strength":"5 mg","dose":null,"unit":"tablet","unitsPerDose":1,"schedule":"daily","times":["08:00"],"weekdays":[],"everyDays":null}],"results":{"bp":null,"egfr":null,"acr":null}}', '2027-01-08 04:37:04.395026+00');
INSERT INTO public.stock_alerts (profile_id, branch_id, product_id, created_at) VALUES
	('a80b10ce-2750-465d-837f-500f99ee735b', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 'b2cbdde4-5c7a-45dd-8264-9998f5357b42', '2027-01-08 04:37:04.444882+00');
INSERT INTO public.stock_levels (branch_id, product_id, reorder_level, open_qty, use_ceiling, use_days) VALUES
	('e01e488b-b5c1-4c7b-926f-f447e35199b5', '06c1b6c6-f705-4225-83f5-7dcbf5e66428', 5, 0, 0, 1),
	('87e20dbc-0acc-4722-aba3-81f939a4fb21', '06c1b6c6-f705-4225-83f5-7dcbf5e66428', 5, 0, 0, 1),
	('7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', '06c1b6c6-f705-4225-83f5-7dcbf5e66428', 5, 0, 'Infinity', 1),
	('7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 'b2cbdde4-5c7a-45dd-8264-9998f5357b42', 5, 0, 0, 1),
	('e01e488b-b5c1-4c7b-926f-f447e35199b5', 'b2cbdde4-5c7a-45dd-8264-9998f5357b42', 5, 0, 0, 1),
	('87e20dbc-0acc-4722-aba3-81f939a4fb21', 'b2cbdde4-5c7a-45dd-8264-9998f5357b42', 5, 0, 0, 1),
	('e01e488b-b5c1-4c7b-926f-f447e35199b5', '3309a38e-8231-40c4-a574-71ea4ac4aa24', 5, 0, 0, 1),
	('87e20dbc-0acc-4722-aba3-81f939a4fb21', '3309a38e-8231-40c4-a574-71ea4ac4aa24', 5, 0, 0, 1),
	('e01e488b-b5c1-4c7b-926f-f447e35199b5', 'fe8dfa7f-02ea-45ab-942e-fca883679759', 5, 0, 0, 1),
	('87e20dbc-0acc-4722-aba3-81f939a4fb21', 'fe8dfa7f-02ea-45ab-942e-fca883679759', 5, 0, 0, 1),
	('7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', '3309a38e-8231-40c4-a574-71ea4ac4aa24', 5, 43, 'Infinity', 1),
	('7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 'fe8dfa7f-02ea-45ab-942e-fca883679759', 5, 38, 'Infinity', 1),
	('7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', '103e62d1-3619-4717-8e73-e987ffbb2fa0', 5, 0, 0, 1),
	('e01e488b-b5c1-4c7b-926f-f447e35199b5', '103e62d1-3619-4717-8e73-e987ffbb2fa0', 5, 0, 0, 1),
	('87e20dbc-0acc-4722-aba3-81f939a4fb21', '103e62d1-3619-4717-8e73-e987ffbb2fa0', 5, 0, 0, 1);
INSERT INTO public.stock_moves (id, batch_id, branch_id, product_id, delta, quarantine_delta, reason, kind, ref_id, note, membership_id, at) OVERRIDING SYSTEM VALUE VALUES
	(1, '88e60d64-467f-4ad1-9ad2-7ae5af527611', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', '06c1b6c6-f705-4225-83f5-7dcbf5e66428', 50, 0, 'receive', NULL, NULL, NULL, NULL, '2027-01-08 04:37:03.9393+00'),
	(2, '88e60d64-467f-4ad1-9ad2-7ae5af527611', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', '06c1b6c6-f705-4225-83f5-7dcbf5e66428', -2, 0, 'sale', NULL, '91743e28-da43-4fa4-97ac-892ba044ccc4', NULL, 'b3f4210e-4295-4b4a-b40d-d49be45362ec', '2027-01-08 04:37:04.183815+00'),
	(3, '88e60d64-467f-4ad1-9ad2-7ae5af527611', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', '06c1b6c6-f705-4225-83f5-7dcbf5e66428', 1, 1, 'return', NULL, 'cd22b693-32f5-4448-9948-9ee3181e1876', NULL, 'b3f4210e-4295-4b4a-b40d-d49be45362ec', '2027-01-08 04:37:04.223+00'),
	(4, '88e60d64-467f-4ad1-9ad2-7ae5af527611', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', '06c1b6c6-f705-4225-83f5-7dcbf5e66428', -2, 0, 'sale', NULL, '284cc4da-668e-4ca9-8fa4-fde0b4a2702e', NULL, 'b3f4210e-4295-4b4a-b40d-d49be45362ec', '2027-01-08 04:37:04.299266+00'),
	(5, '88e60d64-467f-4ad1-9ad2-7ae5af527611', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', '06c1b6c6-f705-4225-83f5-7dcbf5e66428', 2, 0, 'return', NULL, '284cc4da-668e-4ca9-8fa4-fde0b4a2702e', NULL, 'b3f4210e-4295-4b4a-b40d-d49be45362ec', '2027-01-08 04:37:04.317899+00'),
	(6, '88e60d64-467f-4ad1-9ad2-7ae5af527611', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', '06c1b6c6-f705-4225-83f5-7dcbf5e66428', 0, 48, 'quarantine', NULL, '8800a0cb-00ea-4f45-bff2-b299ec1073c4', NULL, '705b46f5-250d-47dd-87c4-cb6970eee9b9', '2027-01-08 04:37:04.42164+00'),
	(7, '2444a70a-76f6-486c-9ab2-531c7876ce6b', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', '3309a38e-8231-40c4-a574-71ea4ac4aa24', 13, 0, 'receive', NULL, NULL, NULL, NULL, '2027-01-08 04:37:04.609271+00'),
	(8, 'c978b3e0-7033-4a94-ac4c-74592d8f6e39', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', '3309a38e-8231-40c4-a574-71ea4ac4aa24', 40, 0, 'receive', NULL, NULL, NULL, NULL, '2027-01-08 04:37:04.614829+00'),
	(9, '235a0e84-ca41-4331-b686-d41db46a181c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 'fe8dfa7f-02ea-45ab-942e-fca883679759', 30, 0, 'receive', NULL, NULL, NULL, NULL, '2027-01-08 04:37:04.621868+00'),
	(10, '2444a70a-76f6-486c-9ab2-531c7876ce6b', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', '3309a38e-8231-40c4-a574-71ea4ac4aa24', -10, 0, 'sale', NULL, 'd719dd49-30d7-4a12-9901-1824bf730a5d', NULL, 'fc0ae81d-2627-478d-96cb-e353c75b2b65', '2027-01-08 04:37:04.640102+00'),
	(11, '2444a70a-76f6-486c-9ab2-531c7876ce6b', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', '3309a38e-8231-40c4-a574-71ea4ac4aa24', 6, 6, 'return', NULL, '0b733d87-5bfe-4e72-a111-1a88cfb5c0e1', NULL, 'b3f4210e-4295-4b4a-b40d-d49be45362ec', '2027-01-08 04:37:04.643+00'),
	(12, 'efe13d74-c1a1-473f-894c-3fd090c6f7a0', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 'fe8dfa7f-02ea-45ab-942e-fca883679759', 12, 0, 'receive', NULL, '34577c47-b266-4965-b020-4a68b7277384', NULL, 'd902314e-f534-42ef-be84-c52d18df8735', '2027-01-08 04:37:04.707664+00'),
	(13, '235a0e84-ca41-4331-b686-d41db46a181c', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 'fe8dfa7f-02ea-45ab-942e-fca883679759', -4, 0, 'transfer', NULL, '813791bf-df34-4773-90e3-3fc6bb345cb7', NULL, '9610e715-56f3-4ffc-b38d-7739aedec691', '2027-01-08 04:37:04.72969+00');
INSERT INTO public.stocktakes (id, branch_id, number, status, opened_by, opened_at, closed_by, closed_at) VALUES
	('05ce48d9-be4f-4cd3-8b88-eb563cb5a011', '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 1, 'open', '9610e715-56f3-4ffc-b38d-7739aedec691', '2027-01-08 04:37:05.439183+00', NULL, NULL);
INSERT INTO public.stocktake_lines (stocktake_id, product_id, batch_no, expiry, expected_qty, counted_qty, cost_price) VALUES
	('05ce48d9-be4f-4cd3-8b88-eb563cb5a011', 'fe8dfa7f-02ea-45ab-942e-fca883679759', 'Z1', '2099-06-30', 26, 24, 1.0000);
INSERT INTO public.supplies (id, profile_id, order_id, ordered_product_id, product_id, units, medicine_id, added_units, dismissed, at) VALUES
	('04345796-4980-4e84-a169-330be48c44a8', 'a80b10ce-2750-465d-837f-500f99ee735b', '91743e28-da43-4fa4-97ac-892ba044ccc4', '06c1b6c6-f705-4225-83f5-7dcbf5e66428', '06c1b6c6-f705-4225-83f5-7dcbf5e66428', 40, '135fa4ab-e9eb-4183-9901-8cddf4919b5f', 40, false, '2027-01-08 04:37:04.19614+00');
INSERT INTO public.thread_members (thread_id, profile_id, read_number) VALUES
	('8ccdafe5-503b-4816-96d2-a55e9d5c8660', 'a80b10ce-2750-465d-837f-500f99ee735b', 1),
	('abd242b9-1805-4941-9023-908ef8a01855', '6647cb1d-6f1b-4daf-a104-b1ab09f8dfff', 0),
	('abd242b9-1805-4941-9023-908ef8a01855', '3e521e84-cfab-421e-80a8-023c3b2fe4d4', 1),
	('bb3a64a8-ac86-4ec1-8ac4-5a59aedd1ddf', '6647cb1d-6f1b-4daf-a104-b1ab09f8dfff', 0),
	('bb3a64a8-ac86-4ec1-8ac4-5a59aedd1ddf', '3e521e84-cfab-421e-80a8-023c3b2fe4d4', 1);
INSERT INTO public.tills (branch_id, last_receipt_no, closed_through, opening_float) VALUES
	('7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 2, NULL, 50.00),
	('e01e488b-b5c1-4c7b-926f-f447e35199b5', 0, '2027-01-08', 0);
INSERT INTO public.transfers (id, tenant_id, number, from_branch_id, to_branch_id, status, note, sent_by, sent_at, closed_by, closed_at) VALUES
	('813791bf-df34-4773-90e3-3fc6bb345cb7', '0c19cefa-d53b-4af7-b521-0b582738335c', 1, '7acfefc4-28b5-4e4f-afaf-852dcbd3ba2f', 'e01e488b-b5c1-4c7b-926f-f447e35199b5', 'sent', NULL, '9610e715-56f3-4ffc-b38d-7739aedec691', '2027-01-08 04:37:04.731102+00', NULL, NULL);
INSERT INTO public.transfer_lines (transfer_id, batch_id, qty, received_qty) VALUES
	('813791bf-df34-4773-90e3-3fc6bb345cb7', '235a0e84-ca41-4331-b686-d41db46a181c', 4, NULL);
INSERT INTO public.used_ids (id, fingerprint) VALUES
	('6c49f8d7-6025-4f24-89d0-3c6432ba303a', '\xb45f79201593b70089002ea30b6f8f0308a5944d951b9259407b067a270f5e66'),
	('135fa4ab-e9eb-4183-9901-8cddf4919b5f', '\x0d09a357e59b4a71cc1c8b405f21818d9730dc64385b8bd9e6dcadf423b5722b'),
	('d1a9b6aa-2faf-4e4b-92a7-a2a9d25d9a66', '\x8cbac57b882f61ff11dc6c3f3ea08f05d534c5b5cf29c281e4bedd7145bc9d84'),
	('91743e28-da43-4fa4-97ac-892ba044ccc4', '\x3f7b8b714e34bc7e250b9d1b6fce8b89375be11b780b9aedf2adcdeac11009fa'),
	('5319768b-798c-4589-9ed5-51fc14b56a13', '\x97708474d34fd7515b796e2edd54768c1be78d26b1e575a92c82d6bf5718fd50'),
	('207d8b57-cc1a-495f-901a-8577a0d8979e', '\xbd84516e43955bdcb9733ce3db2f90a0646f4b2d4dea5b44e3f9a5fa449915f2'),
	('efe384e2-66ff-4412-8188-39db34cabc49', '\x39776bb1aa0da432bbc0d38a0c91efce99600b1c479f82d6e578302eb2276afb'),
	('e2e4ae36-6d9e-43c2-840f-974024fc52c1', '\x8f15f580ce7e6ff0464d871f0812207fda02bdb1a9416a90aa24af31fd0bbe33'),
	('cd22b693-32f5-4448-9948-9ee3181e1876', '\x140dab35b81b43961fb8ed546ac279042c37b56cc0dd872e3256b9c1fd6fb635'),
	('284cc4da-668e-4ca9-8fa4-fde0b4a2702e', '\x977bb9c7a0b8008d2d955050d5f57581ac744a584f88772906eab5b73efbc095'),
	('302ecb42-be7b-4b89-a62c-397b5fa7e94a', '\xa55b9fbce554867d0e9dd93f7bea7167ac9e86532cf8b04351fa28bc13823536'),
	('a45241a3-8170-4e12-8643-86a928bc6bba', '\xb3c4d27f78a1f79bbfc39d8de5e6e73c94d0462cf1bb615a3b8b68f5f393b690'),
	('26c9ee3e-fb73-4acc-bd11-2860bc734c2c', '\xf2484ad1cc424e6228ecfe96b6ed70e9ad2d3b00fa99b48fa08d6b0c7f23bcad'),
	('cec6650e-e0c8-428d-96d1-6271bd02f909', '\x4ae0d065cf8ef4d4897b2675c82fffbe4cc22b43bd4155311f5434096d8ec752'),
	('8800a0cb-00ea-4f45-bff2-b299ec1073c4', '\x82a8fe17bf86badfafeb4bdc792be606210d8ca156879f59f5a54de2c30d0dc1'),
	('3b4254e7-00b7-4717-b8d8-97e228decd38', '\x7c271002907bbc341868d370c63ed4e7eb81ceba3bdfc0e74b01a090b477bace'),
	('d719dd49-30d7-4a12-9901-1824bf730a5d', '\xd23dc43f09e220fc0385342b64efcfd4f2df98f413645d53552616acff92fbc7'),
	('0b733d87-5bfe-4e72-a111-1a88cfb5c0e1', '\xfe05f17c056bbf35290b1229ae236e53c30e2b01512d2a389fda74b93b6d6b79'),
	('56648bcc-500e-4d72-81d1-37e79b7e3c4e', '\xa9b3b868a7319de05484f70b8fcbae5e6fe7ddb99d2680520491691fb258d46d'),
	('55b1e9d8-51d2-4583-90e9-3006da709e6c', '\x917b3d32e8113290b98f34c50c5e3c52c6c90906d39d6435d748a51456846960'),
	('b618cd0e-291b-494e-9212-4bc97bb82e0a', '\x45a19cb850244ad189059a673ff4b7033d0f1cfd90ce8b4971f3c0a1670d79ed'),
	('34577c47-b266-4965-b020-4a68b7277384', '\xe3cb503fac02be3ab65dd151cdc97cb5b1b3c7da24b7265c8c4fe4d208ded8f7'),
	('20102b93-f529-48af-a01d-66268db2505d', '\xf4bf850d21f91d63fdca53b4c6032ffc9ee5fbdf0e63ed0ad63cfdd44318eb5e'),
	('73f0a33f-2c96-403c-826a-bd603c39a06e', '\xf8ed67f68772b517cd919fe19c3816958073dcf0aaefe28a9eb0b0595fa01819'),
	('efbeeaa0-07c5-496f-b38f-29a50c7d353c', '\x701a18ddefa828f5e3763e815b5286291b1f67d9a2b8660bced4dfff4a4d7f9e'),
	('813791bf-df34-4773-90e3-3fc6bb345cb7', '\x31bea0034f9ddfa7a8e3e02bbf1e7aab22618277ca25106ceaeaef08f3f297ba'),
	('37f15d16-dd7f-4d7e-b1df-ea5a7251c26f', '\x0f89eef4b812a05a267017fa04169d5b50928601c07d5b98f589b099aa8f082b'),
	('0d163030-de02-4301-976a-cc81d6986815', '\x4aafda747cbde4c64fda760a97416e91021a560c49112cc728ff497e7e44bbba'),
	('8e9ac131-604f-4cfb-a5d0-8d00f36b45e7', '\x3acb3c3ce8e7525449d247d3be07ed6a8833f444327ed984120ff0f2b5e1f13e'),
	('84921715-710d-4521-aa55-f8a202febcc8', '\xe0bf417a51550df3c022ed99bb863a49bb5689fbe08c9f329d4a44d6d12897e7'),
	('0168a5fa-275b-425a-a6a4-8f65f7054efc', '\x72120ac1d167b340f736acaf42e34f4549964a2acc7707471547a85e61375617'),
	('6d34075e-7931-45bc-b580-9dcd75b861b4', '\x9b14e484de7e0f6e159928c99295f35253e4454a5c504362ed387fa8698324cf'),
	('d96a8271-7c63-48dc-a512-a3e1be63f562', '\x50d1efb965941c59e296aec2ea35855c9fc8ab3f795a79bb3c443acfc7c30505'),
	('6461a6b9-754e-47c2-b636-be0b6e78feb6', '\x1123b17ea27b20c48a9f710a047adc9479fe4382fa6bcd6ffc51f70708759134'),
	('e7290a06-8b3d-4862-bb9c-bb3183679758', '\xecb19ab232fe94af2c11ab388f89271b00e6d3dd91f0fe1ca25bc60be43fb941'),
	('abd242b9-1805-4941-9023-908ef8a01855', '\x1640701935f0a587949aece21214e0fb13071a6d2cdaff6c5900722df74420bd'),
	('c4f34283-5aa1-4576-90e8-0f48070258a7', '\x37e103347fb5eb6b5dfe6beaa4133957cbda19194221ba7db7df210077a5d86d'),
	('bb3a64a8-ac86-4ec1-8ac4-5a59aedd1ddf', '\x9d6c066e1354b169d13a96dd214f6c0d2b7da711094e028b44ac72bed0ed45ca'),
	('df0f138f-6e9a-4c5c-ac41-eb3bbae0d682', '\xbe6457d2e0270a81e5d9f0949c5e6dbb9c7fb768c15cf5c08073f740a8b2fd96'),
	('05ce48d9-be4f-4cd3-8b88-eb563cb5a011', '\xdcd0d942af980a8692a843f816fe7c35579d768e27c1e1a06d983865db46f1ee'),
	('b989f495-3621-4e36-a115-98af35c6f098', '\x53831abc82db2dbb4ba3f7178b86db69d8d11a68061671cb6210416589862deb');
SELECT pg_catalog.setval('public.stock_moves_id_seq', 13, true);
ALTER TABLE public.branches ENABLE TRIGGER USER;
ALTER TABLE public.products ENABLE TRIGGER USER;
