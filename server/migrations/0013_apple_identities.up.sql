CREATE TABLE apple_nonces (
    nonce      text PRIMARY KEY,
    expires_at timestamptz NOT NULL
);

CREATE TABLE apple_identities (
    subject                 text PRIMARY KEY,
    user_id                 uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    encrypted_refresh_token bytea NOT NULL
);
CREATE INDEX ON apple_identities (user_id);

-- Has no reference to users: a pending revocation must outlive the erasure of its account.
CREATE TABLE apple_revocations (
    subject_hash            bytea PRIMARY KEY,
    encrypted_refresh_token bytea NOT NULL,
    requested_at            timestamptz NOT NULL,
    next_attempt_at         timestamptz NOT NULL
);
