CREATE TABLE questionnaire_versions (
    id        uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    kind      text NOT NULL CHECK (kind IN ('wellness', 'risk')),
    version   integer NOT NULL CHECK (version > 0),
    questions jsonb NOT NULL CHECK (jsonb_typeof(questions) = 'array'),
    band_cuts jsonb NOT NULL DEFAULT '{"low": 35, "high": 65}',
    max_raw   integer NOT NULL CHECK (max_raw > 0),
    published boolean NOT NULL DEFAULT false,
    UNIQUE (kind, version)
);

CREATE FUNCTION has_text(document jsonb, member text) RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN coalesce(jsonb_typeof(document -> member) = 'string' AND btrim(document ->> member) <> '', false);

CREATE FUNCTION validate_question(question jsonb) RETURNS void
LANGUAGE plpgsql SET search_path FROM CURRENT AS $$
BEGIN
    IF NOT (has_text(question, 'id') AND has_text(question, 'section') AND has_text(question, 'text'))
        OR (question ? 'topic' AND NOT has_text(question, 'topic'))
        OR (question ? 'hint' AND NOT has_text(question, 'hint')) THEN
        RAISE 'question %: id, section and text, and any topic or hint, must be non-empty strings', question ->> 'id';
    END IF;
    IF (SELECT count(*) < 2 OR count(DISTINCT o ->> 'id') <> count(*)
        FROM jsonb_array_elements(question -> 'options') o) THEN
        RAISE 'question %: expected at least 2 options with unique ids', question ->> 'id';
    END IF;
    IF EXISTS (SELECT FROM jsonb_array_elements(question -> 'options') o
        WHERE NOT (has_text(o, 'id') AND has_text(o, 'label'))
           OR char_length(o ->> 'id') > 64
           OR coalesce((o -> 'weight')::text, '') !~ '^\d{1,4}$'
           OR o ->> 'flag' NOT IN ('presentation', 'warning')) THEN
        RAISE 'question %: each option needs an id of at most 64 characters, a label and an integer weight of 0 or more; flag is presentation or warning', question ->> 'id';
    END IF;
END $$;

CREATE FUNCTION validate_questionnaire_version() RETURNS trigger
LANGUAGE plpgsql SET search_path FROM CURRENT AS $$
DECLARE
    highest_weight_sum integer;
BEGIN
    PERFORM validate_question(q) FROM jsonb_array_elements(NEW.questions) q;
    IF (SELECT count(*) > 100 OR count(DISTINCT q ->> 'id') <> count(*) FROM jsonb_array_elements(NEW.questions) q) THEN
        RAISE 'expected at most 100 questions with unique ids';
    END IF;

    SELECT sum((SELECT max((o ->> 'weight')::integer) FROM jsonb_array_elements(q -> 'options') o))
    INTO highest_weight_sum
    FROM jsonb_array_elements(NEW.questions) q;
    IF highest_weight_sum IS DISTINCT FROM NEW.max_raw THEN
        RAISE 'max_raw is %, but the highest weights sum to %', NEW.max_raw, highest_weight_sum;
    END IF;

    IF concat(NEW.band_cuts -> 'low', ' ', NEW.band_cuts -> 'high') !~ '^\d+ \d+$'
        OR NOT NEW.band_cuts @@ '0 < $.low && $.low < $.high && $.high <= 100' THEN
        RAISE 'band_cuts % must be integers with 0 < low < high <= 100', NEW.band_cuts;
    END IF;
    RETURN NEW;
END $$;

CREATE FUNCTION reject_published_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE '% version % is published and cannot change; insert a new version', OLD.kind, OLD.version;
END $$;

CREATE TRIGGER freeze_published BEFORE UPDATE OR DELETE ON questionnaire_versions
    FOR EACH ROW WHEN (OLD.published) EXECUTE FUNCTION reject_published_change();
CREATE TRIGGER validate_on_publication BEFORE INSERT OR UPDATE ON questionnaire_versions
    FOR EACH ROW WHEN (NEW.published) EXECUTE FUNCTION validate_questionnaire_version();

CREATE TABLE submissions (
    id                uuid PRIMARY KEY,
    user_id           uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    version_id        uuid NOT NULL REFERENCES questionnaire_versions,
    -- Copied from the version so that an index can allow one draft per user and kind.
    kind              text NOT NULL CHECK (kind IN ('wellness', 'risk')),
    status            text NOT NULL CHECK (status IN ('draft', 'submitted')),
    answers           jsonb NOT NULL,
    -- Timestamps by question id, for last-write-wins merging of a draft.
    answer_updated_at jsonb NOT NULL DEFAULT '{}',
    raw_score         integer,
    score             integer CHECK (score BETWEEN 0 AND 100),
    band              text CHECK (band IN ('low', 'moderate', 'high')),
    submitted_at      timestamptz,
    CHECK (num_nulls(raw_score, score, band, submitted_at) = CASE status WHEN 'draft' THEN 4 ELSE 0 END)
);
CREATE INDEX ON submissions (user_id, submitted_at DESC);
CREATE UNIQUE INDEX submissions_draft_key ON submissions (user_id, kind) WHERE status = 'draft';

CREATE TABLE advice_items (
    id                   uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sort_order           integer NOT NULL DEFAULT 1000,
    bands                text[] NOT NULL CHECK (bands <@ '{low,moderate,high}'),
    trigger_question_ids text[] NOT NULL DEFAULT '{}',
    title                text NOT NULL,
    body                 text NOT NULL,
    learn_more_url       text NOT NULL CHECK (learn_more_url LIKE 'https://%'),
    reviewed_at          date
);

-- Roles are cluster-wide: an operator or another database's migration may have created it.
DO $$
BEGIN
    IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'content_editor') THEN
        CREATE ROLE content_editor NOLOGIN;
    END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN
    RAISE NOTICE 'role content_editor was created concurrently';
END $$;
GRANT SELECT, INSERT, UPDATE, DELETE ON questionnaire_versions, advice_items TO content_editor;
