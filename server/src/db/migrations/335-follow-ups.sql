CREATE TABLE follow_up_outcomes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tenant_id uuid NOT NULL REFERENCES tenants,
  patient_id uuid NOT NULL REFERENCES patients ON DELETE CASCADE,
  membership_id uuid NOT NULL REFERENCES memberships,
  outcome text NOT NULL,
  note text,
  keys text[] NOT NULL,
  at timestamptz NOT NULL,
  hidden_until timestamptz NOT NULL
);
CREATE INDEX ON follow_up_outcomes (patient_id, at, id);

CREATE TABLE program_months (
  branch_id uuid REFERENCES branches,
  program text,
  month date,
  enrolled int NOT NULL,
  sharing int NOT NULL,
  at_target int NOT NULL,
  overdue int NOT NULL,
  PRIMARY KEY (branch_id, program, month)
);

-- These three tables have no foreign keys, so that working out the list never waits for a write or holds one up.
CREATE TABLE follow_up_checks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tenant_id uuid NOT NULL,
  patient_id uuid NOT NULL,
  due_at timestamptz NOT NULL DEFAULT 'epoch'
);
CREATE INDEX ON follow_up_checks (tenant_id, due_at);
CREATE INDEX ON follow_up_checks (due_at);
CREATE INDEX ON follow_up_checks (patient_id);

CREATE TABLE follow_up_reasons (
  patient_id uuid,
  key text,
  tenant_id uuid NOT NULL,
  branch_id uuid,
  consent_id uuid,
  reason text NOT NULL,
  rank int NOT NULL,
  place double precision NOT NULL,
  facts jsonb NOT NULL,
  PRIMARY KEY (patient_id, key)
);
CREATE INDEX ON follow_up_reasons (tenant_id, rank, place, patient_id);

CREATE TABLE program_standings (
  patient_id uuid,
  enrollment_id uuid,
  branch_id uuid NOT NULL,
  at_target boolean NOT NULL,
  overdue boolean NOT NULL,
  PRIMARY KEY (patient_id, enrollment_id)
);
CREATE INDEX ON program_standings (enrollment_id);

-- Each write that can change a patient's reasons leaves a check that is due at once.

CREATE FUNCTION check_own_patient() RETURNS trigger LANGUAGE plpgsql AS $body$
BEGIN
  INSERT INTO follow_up_checks (tenant_id, patient_id)
  SELECT DISTINCT coalesce(NEW.tenant_id, OLD.tenant_id), id
  FROM unnest(ARRAY[OLD.patient_id, NEW.patient_id]) id WHERE id IS NOT NULL;
  RETURN NULL;
END $body$;
CREATE TRIGGER check_follow_up AFTER INSERT OR UPDATE OR DELETE ON filed_prescriptions
  FOR EACH ROW EXECUTE FUNCTION check_own_patient();
CREATE TRIGGER check_follow_up AFTER INSERT OR UPDATE OR DELETE ON follow_up_outcomes
  FOR EACH ROW EXECUTE FUNCTION check_own_patient();

CREATE FUNCTION check_patient_at_branch() RETURNS trigger LANGUAGE plpgsql AS $body$
BEGIN
  INSERT INTO follow_up_checks (tenant_id, patient_id)
  SELECT DISTINCT b.tenant_id, patient FROM branches b, unnest(ARRAY[OLD.patient_id, NEW.patient_id]) patient
  WHERE b.id = coalesce(NEW.branch_id, OLD.branch_id) AND patient IS NOT NULL;
  RETURN NULL;
END $body$;
CREATE TRIGGER check_follow_up AFTER INSERT OR UPDATE OR DELETE ON consents
  FOR EACH ROW EXECUTE FUNCTION check_patient_at_branch();
CREATE TRIGGER check_follow_up AFTER UPDATE OF status, status_at ON orders
  FOR EACH ROW WHEN (NEW.patient_id IS NOT NULL) EXECUTE FUNCTION check_patient_at_branch();
CREATE TRIGGER check_follow_up AFTER UPDATE ON sales
  FOR EACH ROW WHEN (NEW.patient_id IS NOT NULL AND NEW.order_id IS NOT NULL) EXECUTE FUNCTION check_patient_at_branch();

CREATE FUNCTION check_patient_of_line() RETURNS trigger LANGUAGE plpgsql AS $body$
BEGIN
  INSERT INTO follow_up_checks (tenant_id, patient_id)
  SELECT p.tenant_id, p.patient_id FROM prescription_items i JOIN filed_prescriptions p ON p.id = i.prescription_id
  WHERE i.id IN (OLD.prescription_item_id, NEW.prescription_item_id);
  RETURN NULL;
END $body$;
CREATE TRIGGER check_follow_up AFTER INSERT ON order_lines
  FOR EACH ROW WHEN (NEW.prescription_item_id IS NOT NULL) EXECUTE FUNCTION check_patient_of_line();
CREATE TRIGGER check_follow_up_again AFTER UPDATE ON order_lines
  FOR EACH ROW WHEN (coalesce(NEW.prescription_item_id, OLD.prescription_item_id) IS NOT NULL)
  EXECUTE FUNCTION check_patient_of_line();

CREATE FUNCTION check_sharing_people() RETURNS trigger LANGUAGE plpgsql AS $body$
BEGIN
  INSERT INTO follow_up_checks (tenant_id, patient_id)
  SELECT p.tenant_id, p.id FROM patients p
  WHERE p.profile_id = ANY(ARRAY(SELECT DISTINCT profile_id FROM changed))
    AND EXISTS (SELECT FROM consents WHERE patient_id = p.id AND subject = 'readings');
  RETURN NULL;
END $body$;
-- Any change to a reading counts its day again.
CREATE TRIGGER check_follow_up AFTER INSERT ON measurement_days
  REFERENCING NEW TABLE AS changed EXECUTE FUNCTION check_sharing_people();
CREATE TRIGGER check_follow_up_again AFTER DELETE ON measurement_days
  REFERENCING OLD TABLE AS changed EXECUTE FUNCTION check_sharing_people();
CREATE TRIGGER check_follow_up AFTER UPDATE ON enrollments
  REFERENCING NEW TABLE AS changed EXECUTE FUNCTION check_sharing_people();

INSERT INTO follow_up_checks (tenant_id, patient_id) SELECT DISTINCT tenant_id, patient_id FROM filed_prescriptions;
