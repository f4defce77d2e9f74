-- A person's name as words, without case, accents or marks.
CREATE FUNCTION name_words(name text) RETURNS text[] LANGUAGE plpgsql IMMUTABLE STRICT
SET search_path FROM CURRENT AS $body$
BEGIN
  RETURN array_remove(regexp_split_to_array(left(folded(name), 120), '[[:space:][:punct:]]+'), '');
END $body$;

-- The same, closed up where people write a name either way: O'Connor, Mei-Ling, De la Cruz.
CREATE FUNCTION closed_name_words(name text) RETURNS text[] LANGUAGE plpgsql IMMUTABLE STRICT
SET search_path FROM CURRENT AS $body$
BEGIN
  RETURN name_words(regexp_replace(
    folded(name), $marks$[-'`]|\m([dlno]|ma?c|d[aeiu]|l[ae]|[ae]l|v[ao]n|de[lnr])\s+$marks$, '\1', 'g'));
END $body$;

-- Both kinds of word, with a space on each side of every one.
CREATE FUNCTION all_name_words(name text) RETURNS text LANGUAGE sql IMMUTABLE
RETURN ' ' || array_to_string(name_words(name) || nullif(closed_name_words(name), name_words(name)), ' ') || ' ';

CREATE TABLE patients (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tenant_id uuid NOT NULL REFERENCES tenants,
  profile_id uuid REFERENCES profiles ON DELETE SET NULL,
  full_name text NOT NULL,
  dob date,
  sex text CHECK (sex IN ('female', 'male', 'other')),
  phone text,
  phone_digits text COLLATE "C",
  address text,
  language text,
  allergies text[],
  notes text,
  version int NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL DEFAULT now(),
  words text COLLATE "C" GENERATED ALWAYS AS (all_name_words(full_name)) STORED,
  CHECK ((phone IS NULL) = (phone_digits IS NULL))
);
CREATE UNIQUE INDEX ON patients (profile_id, tenant_id) WHERE profile_id IS NOT NULL;
CREATE INDEX ON patients (tenant_id, words, id);
CREATE INDEX ON patients (tenant_id, dob);
CREATE INDEX ON patients (tenant_id, phone_digits, words, id);
CREATE INDEX ON patients (tenant_id, reverse(phone_digits), words, id);

-- A search walks this key in order and stops when its page is full, however common the name.
CREATE TABLE patient_words (
  tenant_id uuid,
  word text COLLATE "C",
  words text COLLATE "C",
  patient_id uuid REFERENCES patients ON DELETE CASCADE,
  PRIMARY KEY (tenant_id, word, words, patient_id)
);
CREATE INDEX ON patient_words (patient_id);

CREATE FUNCTION index_patient_words() RETURNS trigger LANGUAGE plpgsql AS $body$
BEGIN
  IF TG_OP = 'UPDATE' THEN
    DELETE FROM patient_words WHERE patient_id = NEW.id;
  END IF;
  INSERT INTO patient_words
  SELECT DISTINCT NEW.tenant_id, word, NEW.words, NEW.id FROM string_to_table(trim(NEW.words), ' ') word;
  RETURN NULL;
END $body$;
CREATE TRIGGER index_words AFTER INSERT OR UPDATE OF full_name ON patients
  FOR EACH ROW EXECUTE FUNCTION index_patient_words();

CREATE TABLE merged_patients (
  id uuid PRIMARY KEY,
  patient_id uuid NOT NULL REFERENCES patients ON DELETE CASCADE
);
CREATE INDEX ON merged_patients (patient_id);

ALTER TABLE sales ADD patient_id uuid REFERENCES patients;
CREATE INDEX ON sales (patient_id, at, id) WHERE patient_id IS NOT NULL;

ALTER TABLE orders ADD patient_id uuid REFERENCES patients;
CREATE INDEX ON orders (patient_id) WHERE patient_id IS NOT NULL;
