-- What version 0.1.0 stored for a small pharmacy and a customer of long standing, from pg_dump --data-only.
INSERT INTO public.attempts (key, points, expire) VALUES
	('invite:e659a5c1e8fc8750f3aa4a74934fc667d8ebc2e5fb0fbcb34a353d20f68883e2', 1, 1799456928038),
	('code:af86dddefd0af8e32bde33e70e76917a4314f619d8c4f937143386f1977b1212', 1, 1799374128054);
INSERT INTO public.tenants (id, name, country, currency, delivery_enabled, location_security, programs_enabled, discount_limit_percent, idle_lock_minutes, approved_at, approved_name, closed_at, created_at) VALUES
	('7171f603-59a1-45e7-93a2-1e9e444edf5a', 'Pharmacy b0388c33', 'US', 'USD', true, false, '{bp,kidney,workout}', 10, 10, '2027-01-08 01:08:47.265+00', NULL, NULL, '2027-01-08 01:08:47.269336+00');
INSERT INTO public.branches (id, tenant_id, name, address, phone, hours, time_zone, lat, lng, radius_m, delivery_radius_m, participating, created_at) VALUES
	('97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', '7171f603-59a1-45e7-93a2-1e9e444edf5a', 'High Street', '1 High Street', NULL, NULL, 'Europe/Paris', 51.5, -0.12, 150, 5000, true, '2027-01-08 01:08:47.272349+00'),
	('c117c4ed-48cd-41ea-9b76-cab97ea89516', '7171f603-59a1-45e7-93a2-1e9e444edf5a', 'Hillside', '1 High Street', NULL, NULL, 'Europe/Paris', 51.5, -0.12, 150, 5000, true, '2027-01-08 01:08:47.305384+00');
INSERT INTO public.profiles (id, email, password_hash, pin_hash, full_name, dob, sex, phone, allergies, language, units, glucose_unit, acr_unit, time_zone, home_branch_id, health_connect_on, deletion_requested_at, created_at) VALUES
	('9892c8fc-d4eb-47e0-8cac-8b729f343849', '21117085-5910-4e47-8991-3992a780c18a@example.test', NULL, NULL, 'Sam the pharmacist', NULL, NULL, NULL, NULL, 'en', 'metric', 'mmol/L', 'mg/g', 'UTC', NULL, false, NULL, '2027-01-08 01:08:47.278101+00'),
	('3805a3d8-5f59-4a0d-b9f2-b2682ed337ce', '884eb851-322d-40d5-bfd2-a9b49cff71fa@example.test', NULL, NULL, 'Sam the cashier', NULL, NULL, NULL, NULL, 'en', 'metric', 'mmol/L', 'mg/g', 'UTC', NULL, false, NULL, '2027-01-08 01:08:47.282448+00'),
	('c5f7e068-6543-4854-88b9-0715e30eb287', 'bb32e651-6103-4b4c-8e2b-3f7c56ca9cf6@example.test', NULL, NULL, 'Sam the inventory', NULL, NULL, NULL, NULL, 'en', 'metric', 'mmol/L', 'mg/g', 'UTC', NULL, false, NULL, '2027-01-08 01:08:47.285317+00'),
	('e3a78cdf-6aff-4b16-ae07-7e3766da0c12', 'df246ab9-e0a2-44cd-b3af-ee869041e37a@example.test', NULL, NULL, 'Sam the procurement', NULL, NULL, NULL, NULL, 'en', 'metric', 'mmol/L', 'mg/g', 'UTC', NULL, false, NULL, '2027-01-08 01:08:47.287566+00'),
	('0857695f-0b96-4e1d-96f2-4d2f413aafba', 'f0dc7088-f4ee-41a7-a175-418f7b4ddf8e@example.test', NULL, NULL, 'Sam the finance', NULL, NULL, NULL, NULL, 'en', 'metric', 'mmol/L', 'mg/g', 'UTC', NULL, false, NULL, '2027-01-08 01:08:47.28917+00'),
	('2686d853-7fce-44c5-994f-85f07473ea91', '84589aa0-ac01-4da8-bd6e-283ba375a9bb@example.test', NULL, NULL, 'Sam the admin', NULL, NULL, NULL, NULL, 'en', 'metric', 'mmol/L', 'mg/g', 'UTC', NULL, false, NULL, '2027-01-08 01:08:47.289775+00'),
	('a9750148-fe54-4002-afb4-c8d9b16090bb', '0335e524-89ea-4114-aade-ca08be6922bd@example.test', NULL, NULL, 'Zoë ebe83cd2', NULL, NULL, '+256 617906279', NULL, 'en', 'metric', 'mmol/L', 'mg/g', 'UTC', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', true, NULL, '2027-01-08 01:08:47.456238+00');
INSERT INTO public.memberships (id, profile_id, tenant_id, branch_id, role, staff_name, active, created_at) VALUES
	('ac30f7f3-95d9-4c0b-a9ba-7638e04abc6c', '9892c8fc-d4eb-47e0-8cac-8b729f343849', '7171f603-59a1-45e7-93a2-1e9e444edf5a', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', 'pharmacist', 'Sam the pharmacist', true, '2027-01-08 01:08:47.295708+00'),
	('2f247364-f0da-4717-bae9-460fe0d0292e', '3805a3d8-5f59-4a0d-b9f2-b2682ed337ce', '7171f603-59a1-45e7-93a2-1e9e444edf5a', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', 'cashier', 'Sam the cashier', true, '2027-01-08 01:08:47.29867+00'),
	('ef160969-f41e-4583-85af-49cd77cbe7e3', 'c5f7e068-6543-4854-88b9-0715e30eb287', '7171f603-59a1-45e7-93a2-1e9e444edf5a', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', 'inventory', 'Sam the inventory', true, '2027-01-08 01:08:47.299038+00'),
	('4e57d393-c0e8-4778-9011-3a7d6585dc86', 'e3a78cdf-6aff-4b16-ae07-7e3766da0c12', '7171f603-59a1-45e7-93a2-1e9e444edf5a', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', 'procurement', 'Sam the procurement', true, '2027-01-08 01:08:47.301494+00'),
	('6f7fdf6c-322c-4afb-bbef-de8c89b4aa31', '2686d853-7fce-44c5-994f-85f07473ea91', '7171f603-59a1-45e7-93a2-1e9e444edf5a', NULL, 'admin', 'Sam the admin', true, '2027-01-08 01:08:47.302719+00'),
	('01d14a12-2ec3-4cee-b4ed-bc6b2f0c7bcc', '0857695f-0b96-4e1d-96f2-4d2f413aafba', '7171f603-59a1-45e7-93a2-1e9e444edf5a', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', 'finance', 'Sam the finance', true, '2027-01-08 01:08:47.303651+00');
INSERT INTO public.audit_logs (id, tenant_id, branch_id, actor_id, action, entity, entity_id, details, at) VALUES
	('ad76ddec-4828-47fb-a0eb-d02014a2104c', '7171f603-59a1-45e7-93a2-1e9e444edf5a', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', 'ac30f7f3-95d9-4c0b-a9ba-7638e04abc6c', 'sale.prescriptionApproved', 'sale', 'a865f1f8-09fa-4e39-a91c-dea4e0f23ed2', '{"cashier": "Sam the pharmacist", "receiptNo": 1, "discountAmount": "0.00"}', '2027-01-08 01:08:47.394886+00'),
	('15d7293d-c4df-40f7-86de-f517c1a3a8e1', '7171f603-59a1-45e7-93a2-1e9e444edf5a', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', 'ac30f7f3-95d9-4c0b-a9ba-7638e04abc6c', 'sale.refunded', 'sale', 'a865f1f8-09fa-4e39-a91c-dea4e0f23ed2', '{"cashier": "Sam the pharmacist", "receiptNo": 1, "refundAmount": "2.40"}', '2027-01-08 01:08:47.430242+00'),
	('1fdb6a55-5165-4ec9-9b9b-703358c9f7d1', '7171f603-59a1-45e7-93a2-1e9e444edf5a', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', 'ac30f7f3-95d9-4c0b-a9ba-7638e04abc6c', 'sale.refunded', 'sale', 'a865f1f8-09fa-4e39-a91c-dea4e0f23ed2', '{"cashier": "Sam the pharmacist", "receiptNo": 1, "refundAmount": "2.40"}', '2027-01-08 01:08:47.451479+00'),
	('c24f9d97-f06a-446a-a79c-f48a657212db', '7171f603-59a1-45e7-93a2-1e9e444edf5a', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', 'ac30f7f3-95d9-4c0b-a9ba-7638e04abc6c', 'order.lineApproved', 'order', 'ba333a55-23e7-4276-8130-0728693a3a1d', '{"name": "Paracetamol 500 mg", "number": 1}', '2027-01-08 01:08:47.683541+00'),
	('70112243-ade9-4e63-85d1-29343d905b59', '7171f603-59a1-45e7-93a2-1e9e444edf5a', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', 'ac30f7f3-95d9-4c0b-a9ba-7638e04abc6c', 'order.dispatched', 'order', 'ba333a55-23e7-4276-8130-0728693a3a1d', '{"number": 1}', '2027-01-08 01:08:47.703553+00'),
	('7eaf5e61-acc4-4467-9642-215f0622da0f', '7171f603-59a1-45e7-93a2-1e9e444edf5a', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', 'ac30f7f3-95d9-4c0b-a9ba-7638e04abc6c', 'order.delivered', 'order', 'ba333a55-23e7-4276-8130-0728693a3a1d', '{"number": 1}', '2027-01-08 01:08:47.7271+00'),
	('9bac7808-2975-41fe-8eac-06d5fdcf9b0a', '7171f603-59a1-45e7-93a2-1e9e444edf5a', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', 'ac30f7f3-95d9-4c0b-a9ba-7638e04abc6c', 'sale.refunded', 'sale', '308c19eb-b487-4c0f-96e6-1f48040af37e', '{"cashier": "Sam the pharmacist", "receiptNo": 2, "refundAmount": "2.40"}', '2027-01-08 01:08:47.754583+00'),
	('501dfb6a-ae84-4b3b-96b1-8d2a3ba617c1', '7171f603-59a1-45e7-93a2-1e9e444edf5a', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', 'ac30f7f3-95d9-4c0b-a9ba-7638e04abc6c', 'order.lineApproved', 'order', 'd41bf5c3-40e1-4581-925a-531a928e7409', '{"name": "Paracetamol 500 mg", "number": 2}', '2027-01-08 01:08:47.825489+00'),
	('b45c30f2-1461-4b62-a59c-eb4eb68dc77a', '7171f603-59a1-45e7-93a2-1e9e444edf5a', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', 'ac30f7f3-95d9-4c0b-a9ba-7638e04abc6c', 'order.dispatched', 'order', 'd41bf5c3-40e1-4581-925a-531a928e7409', '{"number": 2}', '2027-01-08 01:08:47.846868+00'),
	('3f3257ef-ce32-4a16-90a1-8af488208831', '7171f603-59a1-45e7-93a2-1e9e444edf5a', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', 'ac30f7f3-95d9-4c0b-a9ba-7638e04abc6c', 'order.deliveryFailed', 'order', 'd41bf5c3-40e1-4581-925a-531a928e7409', '{"number": 2}', '2027-01-08 01:08:47.862655+00'),
	('a581e6fb-f55e-4735-9f3f-7456478c13c1', '7171f603-59a1-45e7-93a2-1e9e444edf5a', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', 'ac30f7f3-95d9-4c0b-a9ba-7638e04abc6c', 'order.lineApproved', 'order', 'e44e4b97-0ea4-48f6-b7f6-e9dca050678f', '{"name": "Paracetamol 500 mg", "number": 3}', '2027-01-08 01:08:47.944494+00'),
	('25b50203-5051-45f0-a9e8-575a370c6c12', '7171f603-59a1-45e7-93a2-1e9e444edf5a', NULL, '6f7fdf6c-322c-4afb-bbef-de8c89b4aa31', 'recall.started', 'recall', '742f4e80-27ca-490b-9820-e8316033e55e', '{"name": "Paracetamol 500 mg", "batchNo": "A1"}', '2027-01-08 01:08:48.013903+00'),
	('fff30b2f-f6c0-433b-a47f-45ff925d3f66', '7171f603-59a1-45e7-93a2-1e9e444edf5a', NULL, '6f7fdf6c-322c-4afb-bbef-de8c89b4aa31', 'invite.sent', 'invite', 'ae554bb6-0d87-4d9a-9f66-62b339e39346', '{"role": "cashier", "email": "0335e524-89ea-4114-aade-ca08be6922bd@example.test"}', '2027-01-08 01:08:48.045421+00');
INSERT INTO public.counters (tenant_id, series, value) VALUES
	('7171f603-59a1-45e7-93a2-1e9e444edf5a', 'order', 4);
INSERT INTO public.daily_payments (branch_id, date, till_date, method, taken, refunded) VALUES
	('97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', '2027-01-08', '2027-01-08', 'cash', 12.00, 4.80),
	('97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', '2027-01-08', '2027-01-08', 'mobile_money', 4.80, 2.40);
INSERT INTO public.daily_product_sales (branch_id, date, product_id, qty, total, tax, cost) VALUES
	('97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', '2027-01-08', '256f22ae-b87e-42a0-b62b-343f539939c2', 2, 4.80, 0.00, 2),
	('97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', '2027-01-08', '7686d743-23cf-42fa-85a4-d11b59e50eb5', 1, 2.40, 0.00, 1),
	('97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', '2027-01-08', '04eb59a7-f2fe-4c24-a6dd-89286d1f0e3d', 1, 2.40, 0.00, 1);
INSERT INTO public.daily_sales (branch_id, date, sale_count, discount, refunded, total, tax, cost) VALUES
	('97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', '2027-01-08', 2, 0.00, 7.20, 9.60, 0.00, 4);
INSERT INTO public.daily_stock_changes (id, branch_id, day_start, qty, value) VALUES
	('59dde6ae-9e99-47c0-9872-eb22a98ff874', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', '2027-01-08 00:00:00+00', 551, 551.0000);
INSERT INTO public.discarded_records (profile_id, external_id) VALUES
	('a9750148-fe54-4002-afb4-c8d9b16090bb', 'one');
INSERT INTO public.products (id, tenant_id, name, generic_name, form, strength, category, price, tax_rate, rx_required, sku, barcode, pack_size, order_multiple, archived, created_at) VALUES
	('7686d743-23cf-42fa-85a4-d11b59e50eb5', '7171f603-59a1-45e7-93a2-1e9e444edf5a', 'Paracetamol', NULL, 'Tablets', '500 mg', NULL, 2.40, 0, false, NULL, NULL, 20, 1, false, '2027-01-08 01:08:47.306927+00'),
	('256f22ae-b87e-42a0-b62b-343f539939c2', '7171f603-59a1-45e7-93a2-1e9e444edf5a', 'Amoxicilline', NULL, 'Gélules', '500 mg', NULL, 2.40, 0, true, NULL, NULL, 20, 1, false, '2027-01-08 01:08:47.310963+00'),
	('a8cd7faa-f54c-4b18-8faf-e917fac25ee3', '7171f603-59a1-45e7-93a2-1e9e444edf5a', 'Zinc', NULL, 'Tablets', '15 mg', NULL, 2.40, 0, false, NULL, NULL, 20, 1, false, '2027-01-08 01:08:47.31272+00'),
	('04eb59a7-f2fe-4c24-a6dd-89286d1f0e3d', '7171f603-59a1-45e7-93a2-1e9e444edf5a', 'Paracetamol', NULL, 'Tablets', '500 mg', NULL, 2.40, 0, true, NULL, NULL, 20, 1, false, '2027-01-08 01:08:47.459105+00'),
	('226c22ab-ccb2-41fa-98ee-2a60309ce641', '7171f603-59a1-45e7-93a2-1e9e444edf5a', 'Paracetamol', NULL, 'Tablets', '500 mg', NULL, 2.40, 0, false, NULL, NULL, 20, 1, false, '2027-01-08 01:08:48.028858+00');
INSERT INTO public.medicines (id, profile_id, product_id, name, strength, dose, unit, units_per_dose, stock_count, refill_threshold, active, schedule, times, weekdays, every_days, start_date, end_date, time_zone, schedule_from, carried_doses, unchecked_from, created_at) VALUES
	('cd2fadb0-0063-4619-bbad-edd3a8479005', 'a9750148-fe54-4002-afb4-c8d9b16090bb', '04eb59a7-f2fe-4c24-a6dd-89286d1f0e3d', 'Amlodipine', '5 mg', NULL, 'tablet', 1, 59, 5, true, 'daily', '{08:00}', '{}', NULL, '2027-01-05', NULL, 'UTC', '2027-01-05 01:08:47.511+00', '{}', '2027-01-05 01:08:47.511+00', '2027-01-05 01:08:47.511+00');
INSERT INTO public.dose_logs (id, profile_id, medicine_id, scheduled_at, status, logged_at, planned, units, deducted) VALUES
	('dae4e19e-dc4d-45b3-9751-0f9dac163c95', 'a9750148-fe54-4002-afb4-c8d9b16090bb', 'cd2fadb0-0063-4619-bbad-edd3a8479005', '2027-01-07 08:00:00+00', 'taken', '2027-01-08 01:08:47.531+00', true, 1, 1);
INSERT INTO public.enrollments (id, profile_id, program, targets, status, started_at) VALUES
	('e57013fe-aef8-4f31-ba04-4c3a6b291d40', 'a9750148-fe54-4002-afb4-c8d9b16090bb', 'bp', '{"systolic": 130, "diastolic": 80}', 'active', '2027-01-08 01:08:47.50564+00');
INSERT INTO public.invites (id, tenant_id, branch_id, role, email, code_hash, inviter_id, expires_at) VALUES
	('ae554bb6-0d87-4d9a-9f66-62b339e39346', '7171f603-59a1-45e7-93a2-1e9e444edf5a', NULL, 'cashier', '0335e524-89ea-4114-aade-ca08be6922bd@example.test', NULL, '6f7fdf6c-322c-4afb-bbef-de8c89b4aa31', '2027-01-15 01:08:48.043+00');
INSERT INTO public.measurement_days (profile_id, date, type, count, sum1, sum2, low, high) VALUES
	('a9750148-fe54-4002-afb4-c8d9b16090bb', '2027-01-08', 'weight', 1, 70, NULL, 70, 70);
INSERT INTO public.measurements (id, profile_id, type, value1, value2, unit, taken_at, source, external_id, synced_as, viewed) VALUES
	('4cf8909d-08b6-4ae3-a67a-eaa9a67e467b', 'a9750148-fe54-4002-afb4-c8d9b16090bb', 'weight', 70, NULL, 'kg', '2027-01-08 01:08:47.469+00', 'device', 'two', 'weight,2027-01-08T01:08:47.469Z,70,,kg', false);
INSERT INTO public.orders (id, tenant_id, branch_id, profile_id, number, status, version, fulfilment, delivery_lat, delivery_lng, delivery_note, total, created_at, submitted_at, status_at) VALUES
	('ba333a55-23e7-4276-8130-0728693a3a1d', '7171f603-59a1-45e7-93a2-1e9e444edf5a', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', 'a9750148-fe54-4002-afb4-c8d9b16090bb', 1, 'completed', 5, 'delivery', 51.501, -0.12, 'Zoë ebe83cd2, 0335e524-89ea-4114-aade-ca08be6922bd@example.test, +256 617906279', 4.80, '2027-01-08 01:08:47.5402+00', '2027-01-08 01:08:47.608+00', '2027-01-08 01:08:47.72582+00'),
	('d41bf5c3-40e1-4581-925a-531a928e7409', '7171f603-59a1-45e7-93a2-1e9e444edf5a', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', 'a9750148-fe54-4002-afb4-c8d9b16090bb', 2, 'cancelled', 5, 'delivery', 51.501, -0.12, 'Zoë ebe83cd2, 0335e524-89ea-4114-aade-ca08be6922bd@example.test, +256 617906279', 4.80, '2027-01-08 01:08:47.762648+00', '2027-01-08 01:08:47.807+00', '2027-01-08 01:08:47.861411+00'),
	('a4ac7ba8-3a0c-4735-bbc7-3eac8a61bbc2', '7171f603-59a1-45e7-93a2-1e9e444edf5a', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', 'a9750148-fe54-4002-afb4-c8d9b16090bb', NULL, 'draft', 1, 'delivery', 51.501, -0.12, 'Zoë ebe83cd2, 0335e524-89ea-4114-aade-ca08be6922bd@example.test, +256 617906279', 4.80, '2027-01-08 01:08:47.981902+00', NULL, '2027-01-08 01:08:47.981902+00'),
	('e44e4b97-0ea4-48f6-b7f6-e9dca050678f', '7171f603-59a1-45e7-93a2-1e9e444edf5a', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', 'a9750148-fe54-4002-afb4-c8d9b16090bb', 3, 'partially_available', 4, 'pickup', NULL, NULL, NULL, 0.00, '2027-01-08 01:08:47.872702+00', '2027-01-08 01:08:47.919+00', '2027-01-08 01:08:48.024174+00'),
	('86c7e423-ea59-45b7-87fc-229cf483a894', '7171f603-59a1-45e7-93a2-1e9e444edf5a', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', 'a9750148-fe54-4002-afb4-c8d9b16090bb', 4, 'in_review', 2, 'pickup', NULL, NULL, NULL, 7.20, '2027-01-08 01:08:48.204332+00', '2027-01-08 01:08:48.24+00', '2027-01-08 01:08:48.24144+00');
INSERT INTO public.threads (id, tenant_id, order_id, branch_id, subject, last_number, staff_read_number, active_at) VALUES
	('12b13093-272f-4cf9-ad7d-561872e5fa18', '7171f603-59a1-45e7-93a2-1e9e444edf5a', 'ba333a55-23e7-4276-8130-0728693a3a1d', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', NULL, 2, 2, '2027-01-08 01:08:47.669317+00');
INSERT INTO public.messages (id, thread_id, number, sender_id, from_staff, body, at) VALUES
	('554186b0-420f-4a74-954f-f04634f86b12', '12b13093-272f-4cf9-ad7d-561872e5fa18', 1, 'a9750148-fe54-4002-afb4-c8d9b16090bb', false, 'Zoë ebe83cd2, 0335e524-89ea-4114-aade-ca08be6922bd@example.test, +256 617906279', '2027-01-08 01:08:47.659325+00'),
	('f57176f0-22ee-4415-9764-a053f2c2baab', '12b13093-272f-4cf9-ad7d-561872e5fa18', 2, '9892c8fc-d4eb-47e0-8cac-8b729f343849', true, 'Zoë ebe83cd2, 0335e524-89ea-4114-aade-ca08be6922bd@example.test, +256 617906279', '2027-01-08 01:08:47.669364+00');
INSERT INTO public.monthly_product_sales (branch_id, date, product_id, qty, total, tax, cost) VALUES
	('97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', '2027-01-01', '256f22ae-b87e-42a0-b62b-343f539939c2', 2, 4.80, 0.00, 2),
	('97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', '2027-01-01', '7686d743-23cf-42fa-85a4-d11b59e50eb5', 1, 2.40, 0.00, 1),
	('97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', '2027-01-01', '04eb59a7-f2fe-4c24-a6dd-89286d1f0e3d', 1, 2.40, 0.00, 1);
INSERT INTO public.recalls (id, tenant_id, product_id, batch_no, reason, membership_id, at) VALUES
	('742f4e80-27ca-490b-9820-e8316033e55e', '7171f603-59a1-45e7-93a2-1e9e444edf5a', '04eb59a7-f2fe-4c24-a6dd-89286d1f0e3d', 'A1', 'Wrong label', '6f7fdf6c-322c-4afb-bbef-de8c89b4aa31', '2027-01-08 01:08:48.001774+00');
INSERT INTO public.notices (id, profile_id, kind, branch_id, product_id, recall_id, at, mailed_at, read_at, dismissed_at) VALUES
	('d439704f-18cd-4843-86c2-602294d787ea', 'a9750148-fe54-4002-afb4-c8d9b16090bb', 'recall', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', '04eb59a7-f2fe-4c24-a6dd-89286d1f0e3d', '742f4e80-27ca-490b-9820-e8316033e55e', '2027-01-08 01:08:48.01006+00', NULL, NULL, NULL);
INSERT INTO public.order_events (order_id, version, step, status, reason, membership_id, at) VALUES
	('ba333a55-23e7-4276-8130-0728693a3a1d', 2, 'submit', 'in_review', NULL, NULL, '2027-01-08 01:08:47.610567+00'),
	('ba333a55-23e7-4276-8130-0728693a3a1d', 3, 'review', 'ready', NULL, 'ac30f7f3-95d9-4c0b-a9ba-7638e04abc6c', '2027-01-08 01:08:47.687535+00'),
	('ba333a55-23e7-4276-8130-0728693a3a1d', 4, 'dispatch', 'out_for_delivery', NULL, 'ac30f7f3-95d9-4c0b-a9ba-7638e04abc6c', '2027-01-08 01:08:47.702876+00'),
	('ba333a55-23e7-4276-8130-0728693a3a1d', 5, 'deliver', 'completed', NULL, 'ac30f7f3-95d9-4c0b-a9ba-7638e04abc6c', '2027-01-08 01:08:47.72582+00'),
	('d41bf5c3-40e1-4581-925a-531a928e7409', 2, 'submit', 'in_review', NULL, NULL, '2027-01-08 01:08:47.809607+00'),
	('d41bf5c3-40e1-4581-925a-531a928e7409', 3, 'review', 'ready', NULL, 'ac30f7f3-95d9-4c0b-a9ba-7638e04abc6c', '2027-01-08 01:08:47.827789+00'),
	('d41bf5c3-40e1-4581-925a-531a928e7409', 4, 'dispatch', 'out_for_delivery', NULL, 'ac30f7f3-95d9-4c0b-a9ba-7638e04abc6c', '2027-01-08 01:08:47.846229+00'),
	('d41bf5c3-40e1-4581-925a-531a928e7409', 5, 'failDelivery', 'cancelled', 'Zoë ebe83cd2, 0335e524-89ea-4114-aade-ca08be6922bd@example.test, +256 617906279', 'ac30f7f3-95d9-4c0b-a9ba-7638e04abc6c', '2027-01-08 01:08:47.861411+00'),
	('e44e4b97-0ea4-48f6-b7f6-e9dca050678f', 2, 'submit', 'in_review', NULL, NULL, '2027-01-08 01:08:47.921734+00'),
	('e44e4b97-0ea4-48f6-b7f6-e9dca050678f', 3, 'review', 'ready', NULL, 'ac30f7f3-95d9-4c0b-a9ba-7638e04abc6c', '2027-01-08 01:08:47.947585+00'),
	('e44e4b97-0ea4-48f6-b7f6-e9dca050678f', 4, 'rework', 'partially_available', NULL, NULL, '2027-01-08 01:08:48.024174+00'),
	('86c7e423-ea59-45b7-87fc-229cf483a894', 2, 'submit', 'in_review', NULL, NULL, '2027-01-08 01:08:48.24144+00');
INSERT INTO public.order_lines (id, order_id, "position", product_id, name, unit_price, tax_rate, qty, available, review_status, review_note, reviewer_id, substitute_product_id, substitute_name, substitute_qty, substitute_unit_price, substitute_tax_rate) VALUES
	('8fe3a0b7-6f7f-4325-8b51-1473f47f0991', 'ba333a55-23e7-4276-8130-0728693a3a1d', 0, '04eb59a7-f2fe-4c24-a6dd-89286d1f0e3d', 'Paracetamol 500 mg', 2.40, 0, 2, NULL, 'approved', 'Zoë ebe83cd2, 0335e524-89ea-4114-aade-ca08be6922bd@example.test, +256 617906279', 'ac30f7f3-95d9-4c0b-a9ba-7638e04abc6c', NULL, NULL, NULL, NULL, NULL),
	('5f3fcf3f-d26f-4a01-a173-740ad8b6898d', 'd41bf5c3-40e1-4581-925a-531a928e7409', 0, '04eb59a7-f2fe-4c24-a6dd-89286d1f0e3d', 'Paracetamol 500 mg', 2.40, 0, 2, NULL, 'approved', NULL, 'ac30f7f3-95d9-4c0b-a9ba-7638e04abc6c', NULL, NULL, NULL, NULL, NULL),
	('58e0f4a0-efe0-4377-b076-7886f3847951', 'a4ac7ba8-3a0c-4735-bbc7-3eac8a61bbc2', 0, '04eb59a7-f2fe-4c24-a6dd-89286d1f0e3d', 'Paracetamol 500 mg', 2.40, 0, 2, NULL, 'pending', NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('aaf53547-b7fb-47eb-8ae6-6eee309c6e41', 'e44e4b97-0ea4-48f6-b7f6-e9dca050678f', 0, '04eb59a7-f2fe-4c24-a6dd-89286d1f0e3d', 'Paracetamol 500 mg', 2.40, 0, 2, 0, 'approved', NULL, 'ac30f7f3-95d9-4c0b-a9ba-7638e04abc6c', NULL, NULL, NULL, NULL, NULL),
	('ca374769-2a56-40bb-ba00-4f8a14767839', '86c7e423-ea59-45b7-87fc-229cf483a894', 0, '256f22ae-b87e-42a0-b62b-343f539939c2', 'Amoxicilline 500 mg', 2.40, 0, 1, NULL, 'pending', NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('7b4771ed-c076-4b1d-bed8-e761ee674139', '86c7e423-ea59-45b7-87fc-229cf483a894', 1, '7686d743-23cf-42fa-85a4-d11b59e50eb5', 'Paracetamol 500 mg', 2.40, 0, 2, NULL, 'not_needed', NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.sales (id, branch_id, receipt_no, cashier_id, customer_id, order_id, subtotal, discount, tax, total, cost, change, method, payment_ref, verified_location, prescription_ref, business_date, till_date, at) VALUES
	('a865f1f8-09fa-4e39-a91c-dea4e0f23ed2', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', 1, 'ac30f7f3-95d9-4c0b-a9ba-7638e04abc6c', NULL, NULL, 12.00, 0.00, 0.00, 12.00, 5, 999988.00, 'cash', NULL, false, 'RX-1', '2027-01-08', '2027-01-08', '2027-01-08 01:08:47.385+00'),
	('308c19eb-b487-4c0f-96e6-1f48040af37e', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', 2, 'ac30f7f3-95d9-4c0b-a9ba-7638e04abc6c', 'a9750148-fe54-4002-afb4-c8d9b16090bb', 'ba333a55-23e7-4276-8130-0728693a3a1d', 4.80, 0.00, 0.00, 4.80, 2, 0.00, 'mobile_money', '+256 617906279', false, NULL, '2027-01-08', '2027-01-08', '2027-01-08 01:08:47.733+00');
INSERT INTO public.payments (sale_id, "position", method, amount, payment_ref) VALUES
	('a865f1f8-09fa-4e39-a91c-dea4e0f23ed2', 0, 'cash', 12.00, NULL),
	('308c19eb-b487-4c0f-96e6-1f48040af37e', 0, 'mobile_money', 4.80, '+256 617906279');
INSERT INTO public.prescriptions (id, order_id, profile_id, image, width, height, created_at) VALUES
	('590664f3-a3de-4817-b688-5a38f3dc3386', 'ba333a55-23e7-4276-8130-0728693a3a1d', 'a9750148-fe54-4002-afb4-c8d9b16090bb', '\xffd8ffdb0043000503040404030504040405050506070c08070707070f0b0b090c110f1212110f111113161c1713141a1511111821181a1d1d1f1f1f13172224221e241c1e1f1effdb0043010505050706070e08080e1e1411141e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1effc00011080050003c03012200021101031101ffc4001500010100000000000000000000000000000008ffc40014100100000000000000000000000000000000ffc400160101010100000000000000000000000000000204ffc40014110100000000000000000000000000000000ffda000c03010002110311003f00b2006250000000000000000000000000000000000000000000000000000000003fffd9', 60, 80, '2027-01-08 01:08:47.586206+00'),
	('1c362547-d9b1-445b-a785-ce7524163c90', 'd41bf5c3-40e1-4581-925a-531a928e7409', 'a9750148-fe54-4002-afb4-c8d9b16090bb', '\xffd8ffdb0043000503040404030504040405050506070c08070707070f0b0b090c110f1212110f111113161c1713141a1511111821181a1d1d1f1f1f13172224221e241c1e1f1effdb0043010505050706070e08080e1e1411141e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1effc00011080050003c03012200021101031101ffc4001500010100000000000000000000000000000008ffc40014100100000000000000000000000000000000ffc400160101010100000000000000000000000000000204ffc40014110100000000000000000000000000000000ffda000c03010002110311003f00b2006250000000000000000000000000000000000000000000000000000000003fffd9', 60, 80, '2027-01-08 01:08:47.792143+00'),
	('6833682c-4a72-43ba-893d-307ff9844b8a', 'e44e4b97-0ea4-48f6-b7f6-e9dca050678f', 'a9750148-fe54-4002-afb4-c8d9b16090bb', '\xffd8ffdb0043000503040404030504040405050506070c08070707070f0b0b090c110f1212110f111113161c1713141a1511111821181a1d1d1f1f1f13172224221e241c1e1f1effdb0043010505050706070e08080e1e1411141e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1effc00011080050003c03012200021101031101ffc4001500010100000000000000000000000000000008ffc40014100100000000000000000000000000000000ffc400160101010100000000000000000000000000000204ffc40014110100000000000000000000000000000000ffda000c03010002110311003f00b2006250000000000000000000000000000000000000000000000000000000003fffd9', 60, 80, '2027-01-08 01:08:47.902137+00'),
	('2b99bd1f-fe24-408d-8062-182e119f0f7b', '86c7e423-ea59-45b7-87fc-229cf483a894', 'a9750148-fe54-4002-afb4-c8d9b16090bb', '\xffd8ffdb0043000503040404030504040405050506070c08070707070f0b0b090c110f1212110f111113161c1713141a1511111821181a1d1d1f1f1f13172224221e241c1e1f1effdb0043010505050706070e08080e1e1411141e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1effc00011080050003c03012200021101031101ffc4001500010100000000000000000000000000000008ffc40014100100000000000000000000000000000000ffc400160101010100000000000000000000000000000204ffc40014110100000000000000000000000000000000ffda000c03010002110311003f00b2006250000000000000000000000000000000000000000000000000000000003fffd9', 60, 80, '2027-01-08 01:08:48.229259+00');
INSERT INTO public.refunds (id, sale_id, branch_id, cashier_id, method, reason, tax, total, cost, business_date, till_date, at) VALUES
	('0d1784c8-189e-4bbe-b184-de6acd2c0f0f', 'a865f1f8-09fa-4e39-a91c-dea4e0f23ed2', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', 'ac30f7f3-95d9-4c0b-a9ba-7638e04abc6c', 'cash', 'Bought by mistake', 0.00, 2.40, 1, '2027-01-08', '2027-01-08', '2027-01-08 01:08:47.417+00'),
	('697bc2ca-c328-4df0-a9dc-88fbe012bdeb', 'a865f1f8-09fa-4e39-a91c-dea4e0f23ed2', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', 'ac30f7f3-95d9-4c0b-a9ba-7638e04abc6c', 'cash', 'Bought by mistake', 0.00, 2.40, 1, '2027-01-08', '2027-01-08', '2027-01-08 01:08:47.44+00'),
	('29c0505e-14b1-4a47-8546-81daa2f247bf', '308c19eb-b487-4c0f-96e6-1f48040af37e', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', 'ac30f7f3-95d9-4c0b-a9ba-7638e04abc6c', 'mobile_money', 'Zoë ebe83cd2, 0335e524-89ea-4114-aade-ca08be6922bd@example.test, +256 617906279', 0.00, 2.40, 1, '2027-01-08', '2027-01-08', '2027-01-08 01:08:47.744+00');
INSERT INTO public.refund_lines (refund_id, product_id, qty, tax, total, cost) VALUES
	('0d1784c8-189e-4bbe-b184-de6acd2c0f0f', '7686d743-23cf-42fa-85a4-d11b59e50eb5', 1, 0.00, 2.40, 1),
	('697bc2ca-c328-4df0-a9dc-88fbe012bdeb', '7686d743-23cf-42fa-85a4-d11b59e50eb5', 1, 0.00, 2.40, 1),
	('29c0505e-14b1-4a47-8546-81daa2f247bf', '04eb59a7-f2fe-4c24-a6dd-89286d1f0e3d', 1, 0.00, 2.40, 1);
INSERT INTO public.stock_batches (id, tenant_id, branch_id, product_id, batch_no, expiry, qty, quarantined_qty, cost_price, supplier_id, received_at) VALUES
	('a6b41b7a-ee6d-47d7-b8ae-50610faa3f18', '7171f603-59a1-45e7-93a2-1e9e444edf5a', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', '256f22ae-b87e-42a0-b62b-343f539939c2', 'A1', '2099-06-30', 3, 0, 1.0000, NULL, '2027-01-08 01:08:47.335457+00'),
	('851cc7d0-e668-4929-990f-367c6b122977', '7171f603-59a1-45e7-93a2-1e9e444edf5a', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', '7686d743-23cf-42fa-85a4-d11b59e50eb5', 'A1', '2099-06-30', 499, 2, 1.0000, NULL, '2027-01-08 01:08:47.31403+00'),
	('f583a365-d79d-4558-85cd-aa516b1fadda', '7171f603-59a1-45e7-93a2-1e9e444edf5a', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', '04eb59a7-f2fe-4c24-a6dd-89286d1f0e3d', 'A1', '2028-01-08', 49, 49, 1.0000, NULL, '2027-01-08 01:08:47.460528+00');
INSERT INTO public.sale_allocations (sale_id, batch_id, product_id, qty, returned_qty, cost_price) VALUES
	('a865f1f8-09fa-4e39-a91c-dea4e0f23ed2', 'a6b41b7a-ee6d-47d7-b8ae-50610faa3f18', '256f22ae-b87e-42a0-b62b-343f539939c2', 2, 0, 1.0000),
	('a865f1f8-09fa-4e39-a91c-dea4e0f23ed2', '851cc7d0-e668-4929-990f-367c6b122977', '7686d743-23cf-42fa-85a4-d11b59e50eb5', 3, 2, 1.0000),
	('308c19eb-b487-4c0f-96e6-1f48040af37e', 'f583a365-d79d-4558-85cd-aa516b1fadda', '04eb59a7-f2fe-4c24-a6dd-89286d1f0e3d', 2, 1, 1.0000);
INSERT INTO public.sale_lines (sale_id, "position", product_id, name, qty, unit_price, tax_rate, discount, tax, total, cost, scanned_lots) VALUES
	('a865f1f8-09fa-4e39-a91c-dea4e0f23ed2', 0, '7686d743-23cf-42fa-85a4-d11b59e50eb5', 'Paracetamol 500 mg', 3, 2.40, 0, 0.00, 0.00, 7.20, 3, '{}'),
	('a865f1f8-09fa-4e39-a91c-dea4e0f23ed2', 1, '256f22ae-b87e-42a0-b62b-343f539939c2', 'Amoxicilline 500 mg', 2, 2.40, 0, 0.00, 0.00, 4.80, 2, '{}'),
	('308c19eb-b487-4c0f-96e6-1f48040af37e', 0, '04eb59a7-f2fe-4c24-a6dd-89286d1f0e3d', 'Paracetamol 500 mg', 2, 2.40, 0, 0.00, 0.00, 4.80, 2, '{}');
INSERT INTO public.sign_in_codes (email_hash, code_hash, tries_left, expires_at) VALUES
	('\xed2bac1d59acd36a2002c864d4641b30bbb6af79629953b13b55362840c8e1ec', '\x20d2cc98e426406e2329129b3ee54f92a8a88f09fe89bb61e9e66a1a9e23fa42', 5, '2027-01-08 01:18:48.055832+00');
INSERT INTO public.snapshot_views (order_id, membership_id, profile_id, at) VALUES
	('ba333a55-23e7-4276-8130-0728693a3a1d', 'ac30f7f3-95d9-4c0b-a9ba-7638e04abc6c', 'a9750148-fe54-4002-afb4-c8d9b16090bb', '2027-01-08 01:08:47.642088+00');
INSERT INTO public.snapshots (order_id, profile_id, content, shared_at) VALUES
	('e44e4b97-0ea4-48f6-b7f6-e9dca050678f', 'a9750148-fe54-4002-afb4-c8d9b16090bb', '{"allergies":null,"medicines":[{"name":"Amlodipine","strength":"5 mg","dose":null,"unit":"tablet","unitsPerDose":1,"schedule":"daily","times":["08:00"],"weekdays":[],"everyDays":null}],"results":{"bp":null,"egfr":null,"acr":null}}', '2027-01-08 01:08:47.972474+00');
INSERT INTO public.stock_alerts (profile_id, branch_id, product_id, created_at) VALUES
	('a9750148-fe54-4002-afb4-c8d9b16090bb', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', '226c22ab-ccb2-41fa-98ee-2a60309ce641', '2027-01-08 01:08:48.034005+00');
INSERT INTO public.stock_levels (branch_id, product_id, reorder_level, open_qty) VALUES
	('97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', '256f22ae-b87e-42a0-b62b-343f539939c2', 5, 3),
	('97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', '7686d743-23cf-42fa-85a4-d11b59e50eb5', 5, 497),
	('97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', '04eb59a7-f2fe-4c24-a6dd-89286d1f0e3d', 5, 0);
INSERT INTO public.stock_moves (id, batch_id, branch_id, product_id, delta, quarantine_delta, reason, kind, ref_id, note, membership_id, at) OVERRIDING SYSTEM VALUE VALUES
	(1, '851cc7d0-e668-4929-990f-367c6b122977', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', '7686d743-23cf-42fa-85a4-d11b59e50eb5', 500, 0, 'receive', NULL, NULL, NULL, NULL, '2027-01-08 01:08:47.327366+00'),
	(2, 'a6b41b7a-ee6d-47d7-b8ae-50610faa3f18', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', '256f22ae-b87e-42a0-b62b-343f539939c2', 5, 0, 'receive', NULL, NULL, NULL, NULL, '2027-01-08 01:08:47.339855+00'),
	(3, '851cc7d0-e668-4929-990f-367c6b122977', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', '7686d743-23cf-42fa-85a4-d11b59e50eb5', -3, 0, 'sale', NULL, 'a865f1f8-09fa-4e39-a91c-dea4e0f23ed2', NULL, 'ac30f7f3-95d9-4c0b-a9ba-7638e04abc6c', '2027-01-08 01:08:47.383785+00'),
	(4, 'a6b41b7a-ee6d-47d7-b8ae-50610faa3f18', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', '256f22ae-b87e-42a0-b62b-343f539939c2', -2, 0, 'sale', NULL, 'a865f1f8-09fa-4e39-a91c-dea4e0f23ed2', NULL, 'ac30f7f3-95d9-4c0b-a9ba-7638e04abc6c', '2027-01-08 01:08:47.383871+00'),
	(5, '851cc7d0-e668-4929-990f-367c6b122977', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', '7686d743-23cf-42fa-85a4-d11b59e50eb5', 1, 1, 'return', NULL, '0d1784c8-189e-4bbe-b184-de6acd2c0f0f', NULL, 'ac30f7f3-95d9-4c0b-a9ba-7638e04abc6c', '2027-01-08 01:08:47.417+00'),
	(6, '851cc7d0-e668-4929-990f-367c6b122977', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', '7686d743-23cf-42fa-85a4-d11b59e50eb5', 1, 1, 'return', NULL, '697bc2ca-c328-4df0-a9dc-88fbe012bdeb', NULL, 'ac30f7f3-95d9-4c0b-a9ba-7638e04abc6c', '2027-01-08 01:08:47.44+00'),
	(7, 'f583a365-d79d-4558-85cd-aa516b1fadda', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', '04eb59a7-f2fe-4c24-a6dd-89286d1f0e3d', 50, 0, 'receive', NULL, NULL, NULL, NULL, '2027-01-08 01:08:47.465175+00'),
	(8, 'f583a365-d79d-4558-85cd-aa516b1fadda', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', '04eb59a7-f2fe-4c24-a6dd-89286d1f0e3d', -2, 0, 'sale', NULL, 'ba333a55-23e7-4276-8130-0728693a3a1d', NULL, 'ac30f7f3-95d9-4c0b-a9ba-7638e04abc6c', '2027-01-08 01:08:47.701793+00'),
	(9, 'f583a365-d79d-4558-85cd-aa516b1fadda', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', '04eb59a7-f2fe-4c24-a6dd-89286d1f0e3d', 1, 1, 'return', NULL, '29c0505e-14b1-4a47-8546-81daa2f247bf', NULL, 'ac30f7f3-95d9-4c0b-a9ba-7638e04abc6c', '2027-01-08 01:08:47.744+00'),
	(10, 'f583a365-d79d-4558-85cd-aa516b1fadda', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', '04eb59a7-f2fe-4c24-a6dd-89286d1f0e3d', -2, 0, 'sale', NULL, 'd41bf5c3-40e1-4581-925a-531a928e7409', NULL, 'ac30f7f3-95d9-4c0b-a9ba-7638e04abc6c', '2027-01-08 01:08:47.845095+00'),
	(11, 'f583a365-d79d-4558-85cd-aa516b1fadda', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', '04eb59a7-f2fe-4c24-a6dd-89286d1f0e3d', 2, 0, 'return', NULL, 'd41bf5c3-40e1-4581-925a-531a928e7409', NULL, 'ac30f7f3-95d9-4c0b-a9ba-7638e04abc6c', '2027-01-08 01:08:47.8607+00'),
	(12, 'f583a365-d79d-4558-85cd-aa516b1fadda', '97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', '04eb59a7-f2fe-4c24-a6dd-89286d1f0e3d', 0, 48, 'quarantine', NULL, '742f4e80-27ca-490b-9820-e8316033e55e', NULL, '6f7fdf6c-322c-4afb-bbef-de8c89b4aa31', '2027-01-08 01:08:48.007604+00');
INSERT INTO public.supplies (id, profile_id, order_id, ordered_product_id, product_id, units, medicine_id, added_units, dismissed, at) VALUES
	('a10e0746-0811-4015-8800-1a450bb88391', 'a9750148-fe54-4002-afb4-c8d9b16090bb', 'ba333a55-23e7-4276-8130-0728693a3a1d', '04eb59a7-f2fe-4c24-a6dd-89286d1f0e3d', '04eb59a7-f2fe-4c24-a6dd-89286d1f0e3d', 40, 'cd2fadb0-0063-4619-bbad-edd3a8479005', 40, false, '2027-01-08 01:08:47.720941+00');
INSERT INTO public.thread_members (thread_id, profile_id, read_number) VALUES
	('12b13093-272f-4cf9-ad7d-561872e5fa18', 'a9750148-fe54-4002-afb4-c8d9b16090bb', 1);
INSERT INTO public.tills (branch_id, last_receipt_no, closed_through, opening_float) VALUES
	('97bd1d86-fb54-4d4b-b5ea-a92ddeae8390', 2, NULL, 0);
INSERT INTO public.used_ids (id, fingerprint) VALUES
	('a865f1f8-09fa-4e39-a91c-dea4e0f23ed2', '\x9a83399567ad86e32a1b86a3d4cb45fb2406f0752beeea3f55cdff300a706600'),
	('0d1784c8-189e-4bbe-b184-de6acd2c0f0f', '\xd037bc36749d77f3fa9b56672ec0a41c63f0b83305f4f5b7f400f05354e3a763'),
	('697bc2ca-c328-4df0-a9dc-88fbe012bdeb', '\x28c0725bdd4eaee89622c18dcae56b6bbf1addbbef724811715063e4217ed234'),
	('e57013fe-aef8-4f31-ba04-4c3a6b291d40', '\x095dafea5643037cca1c297dcf8b10d8c7a6a7655a332a61e1c3b67ef3989224'),
	('cd2fadb0-0063-4619-bbad-edd3a8479005', '\xd5b58d65534a9e0ebabb4d921bde16707bb7c3b79d98137669af5827183ff6b4'),
	('dae4e19e-dc4d-45b3-9751-0f9dac163c95', '\x680d1da1dd98381f62794b3c6a9cef259dbe4b255598da15439c909cca7758ac'),
	('ba333a55-23e7-4276-8130-0728693a3a1d', '\x733fbff9e57f7399d1003241e14fa4670de7200c07c9dbc6ebf646a7a287723e'),
	('590664f3-a3de-4817-b688-5a38f3dc3386', '\xbe9d4e22e4a8015f4be491dc9a583f6fa6fb03dc93ddb6bd8c3047372ce8b4fe'),
	('554186b0-420f-4a74-954f-f04634f86b12', '\x1c6a6a47c1081304106773da2738b8be251e7336ed74a5e4ba0093c75604d3b5'),
	('f57176f0-22ee-4415-9764-a053f2c2baab', '\x54f9c6d7f75d900cbeb407e5f6f4460e5dc3a0e0c2e66d1873ff6b37538d2f3f'),
	('308c19eb-b487-4c0f-96e6-1f48040af37e', '\x66e445ffeeb41de267f0eddd27c4980ded3e6a413e5f092fd273e37434133c4f'),
	('29c0505e-14b1-4a47-8546-81daa2f247bf', '\xb0c5704d86911c371a3db7ca311dbca7320c071414d7528a54e55be02152a751'),
	('d41bf5c3-40e1-4581-925a-531a928e7409', '\x2bb81295fdef839fd4541f032af483a27fe045871ed7e227a773f3806d0bd07e'),
	('1c362547-d9b1-445b-a785-ce7524163c90', '\x7a5a8bedfd8911e505ac6da153905b9d848bd2f92e9989fe1b9c8143feda76c2'),
	('e44e4b97-0ea4-48f6-b7f6-e9dca050678f', '\xc816b4f8ed7645c1d786cb1db8f2fbc71e876e260c27c80ad5568aa7f6c77141'),
	('6833682c-4a72-43ba-893d-307ff9844b8a', '\x1e3618404936174dde23ef1f66f8953b16a6c2e722cf99e73f4f9ba9135e089e'),
	('a4ac7ba8-3a0c-4735-bbc7-3eac8a61bbc2', '\xdeab7f8724a455a7943f46deb682afce3397b5f0109df1fd1090c3ac82a7fabf'),
	('742f4e80-27ca-490b-9820-e8316033e55e', '\x27dcbc42008a61270b480908181aacb98f8e1ef83bec91b81491ba61997a06d1'),
	('ae554bb6-0d87-4d9a-9f66-62b339e39346', '\x85cdffb26651d68cc7739784e5c0ae543c0a3b2fdef933f4523ea2e14800a079'),
	('86c7e423-ea59-45b7-87fc-229cf483a894', '\x2db9fdd0bbef983d9d6fc69a5895e01a1c4f74631543b4bc26f1c227a26670ec'),
	('2b99bd1f-fe24-408d-8062-182e119f0f7b', '\x3fd84b954d8934e6c2582db66e1a34db1e91e0dab5f175c92d25f316fd03fcf4');
SELECT pg_catalog.setval('public.stock_moves_id_seq', 12, true);
