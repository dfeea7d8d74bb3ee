CREATE TABLE record_accesses (
    id          uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    patient_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- No cascade: a deleted midwife's row is anonymized, so that her patients keep their logs.
    midwife_id  uuid NOT NULL REFERENCES users,
    resource    text NOT NULL CHECK (resource IN ('summary', 'attachment')),
    accessed_at timestamptz NOT NULL
);
CREATE INDEX ON record_accesses (patient_id, accessed_at DESC);
CREATE INDEX ON record_accesses (midwife_id);
