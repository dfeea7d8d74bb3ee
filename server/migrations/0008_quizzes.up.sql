-- An answer index is one digit in the API, hence at most 10 options.
CREATE FUNCTION is_valid_quiz_question(question jsonb) RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN CASE WHEN jsonb_typeof(question -> 'options') = 'array' AND (question -> 'correctIndex')::text ~ '^\d$' THEN
    has_text(question, 'text') AND has_text(question, 'explanation')
    AND jsonb_array_length(question -> 'options') BETWEEN 2 AND 10
    AND NOT question @? 'strict $.options[*] ? (@.type() != "string" || @ == "")'
    AND (question ->> 'correctIndex')::integer < jsonb_array_length(question -> 'options')
ELSE false END;

CREATE FUNCTION are_valid_quiz_questions(questions jsonb) RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN (SELECT count(*) BETWEEN 1 AND 100 AND bool_and(is_valid_quiz_question(q)) FROM jsonb_array_elements(questions) q);

CREATE TABLE quizzes (
    id          uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sort_order  integer NOT NULL DEFAULT 1000,
    topic       text NOT NULL CHECK (topic IN ('endometriosis', 'cycle', 'fertility', 'contraception')),
    questions   jsonb NOT NULL CHECK (are_valid_quiz_questions(questions)),
    -- Per correct answer.
    points      integer NOT NULL DEFAULT 10 CHECK (points BETWEEN 1 AND 1000),
    -- The API serves a quiz only while this is set.
    reviewed_at date
);

CREATE TABLE quiz_attempts (
    id            uuid PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    quiz_id       uuid NOT NULL REFERENCES quizzes,
    correct       integer NOT NULL,
    total         integer NOT NULL CHECK (total > 0),
    points_earned integer NOT NULL CHECK (points_earned >= 0),
    at            timestamptz NOT NULL,
    CHECK (correct BETWEEN 0 AND total)
);
CREATE INDEX ON quiz_attempts (user_id, quiz_id);

CREATE TABLE badges (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sort_order integer NOT NULL DEFAULT 1000,
    code       text NOT NULL UNIQUE,
    rule       jsonb NOT NULL CHECK (
        (rule ->> 'metric' IN ('attempt_count', 'topic_count', 'best_percent') AND (rule -> 'minimum')::text ~ '^\d{1,6}$') IS TRUE)
);

CREATE TABLE user_badges (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    badge_id   uuid NOT NULL REFERENCES badges,
    -- The attempt that earned it, so that a retried request reports the same new badges.
    attempt_id uuid NOT NULL REFERENCES quiz_attempts ON DELETE CASCADE,
    earned_at  timestamptz NOT NULL,
    PRIMARY KEY (user_id, badge_id)
);
CREATE INDEX ON user_badges (attempt_id);

GRANT SELECT, INSERT, UPDATE, DELETE ON quizzes, badges TO content_editor;
