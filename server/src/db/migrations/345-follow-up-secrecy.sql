-- A call's note may quote a reading, so it belongs to a branch as readings do.
ALTER TABLE follow_up_outcomes ADD branch_id uuid REFERENCES branches;
UPDATE follow_up_outcomes o SET
  branch_id = coalesce(
    (SELECT branch_id FROM memberships WHERE id = o.membership_id),
    (SELECT id FROM branches WHERE tenant_id = o.tenant_id ORDER BY name LIMIT 1)),
  keys = ARRAY(SELECT key FROM unnest(keys) key WHERE key ~ '^(late_repeat|prescription_ending):');
ALTER TABLE follow_up_outcomes ALTER branch_id SET NOT NULL;

CREATE TRIGGER check_follow_up AFTER INSERT OR UPDATE OR DELETE ON counter_readings
  FOR EACH ROW EXECUTE FUNCTION check_patient_at_branch();
INSERT INTO follow_up_checks (tenant_id, patient_id)
SELECT tenant_id, id FROM patients WHERE id IN (SELECT patient_id FROM counter_readings UNION SELECT patient_id FROM consents);

-- A check that is under way could write back what is deleted. The triggers that wait for it are deferred, so that
-- this lock is a transaction's last.
CREATE FUNCTION wait_for_follow_up_checks(tenant uuid) RETURNS void LANGUAGE sql AS $body$
  SELECT pg_advisory_xact_lock_shared(hashtext('ambervial.followUp'), hashtext(tenant::text))
$body$;

CREATE INDEX ON follow_up_reasons (consent_id) WHERE consent_id IS NOT NULL;
CREATE FUNCTION forget_shared_findings() RETURNS trigger LANGUAGE plpgsql AS $body$
BEGIN
  UPDATE follow_up_outcomes SET keys = ARRAY(SELECT key FROM unnest(keys) key WHERE key NOT LIKE '%@' || OLD.id)
  WHERE patient_id = OLD.patient_id;
  PERFORM wait_for_follow_up_checks(tenant_id) FROM branches WHERE id = OLD.branch_id;
  DELETE FROM follow_up_reasons WHERE consent_id = OLD.id;
  DELETE FROM program_standings WHERE enrollment_id = OLD.enrollment_id;
  RETURN NULL;
END $body$;
CREATE CONSTRAINT TRIGGER forget_follow_up AFTER DELETE ON consents INITIALLY DEFERRED
  FOR EACH ROW WHEN (OLD.subject = 'readings') EXECUTE FUNCTION forget_shared_findings();

CREATE FUNCTION forget_patient_findings() RETURNS trigger LANGUAGE plpgsql AS $body$
BEGIN
  PERFORM wait_for_follow_up_checks(OLD.tenant_id);
  DELETE FROM follow_up_reasons WHERE patient_id = OLD.id;
  DELETE FROM program_standings WHERE patient_id = OLD.id;
  DELETE FROM follow_up_checks WHERE patient_id = OLD.id;
  RETURN NULL;
END $body$;
CREATE CONSTRAINT TRIGGER forget_follow_up AFTER DELETE ON patients INITIALLY DEFERRED
  FOR EACH ROW EXECUTE FUNCTION forget_patient_findings();
