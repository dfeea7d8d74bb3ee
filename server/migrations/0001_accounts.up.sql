CREATE TABLE users (
    id                    uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Null after a deletion request, so that the address can open a new account.
    email                 text UNIQUE,
    role                  text NOT NULL DEFAULT 'patient' CHECK (role IN ('patient', 'midwife')),
    display_name          text CHECK (char_length(display_name) BETWEEN 1 AND 60),
    birth_year            integer CHECK (birth_year >= 1900),
    country               text CHECK (country ~ '^[A-Z]{2}$'),
    consent_at            timestamptz,
    advice_opened_at      timestamptz,
    quiz_points           integer NOT NULL DEFAULT 0 CHECK (quiz_points >= 0),
    sync_version          bigint NOT NULL DEFAULT 0,
    created_at            timestamptz NOT NULL,
    deletion_requested_at timestamptz
);

CREATE TABLE sessions (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at   timestamptz NOT NULL,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE sign_in_codes (
    email         text PRIMARY KEY,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE rate_limits (
    key_hash       bytea PRIMARY KEY,
    request_count  integer NOT NULL,
    window_ends_at timestamptz NOT NULL
);
