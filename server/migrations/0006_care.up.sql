CREATE TABLE centres (
    id        uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name      text NOT NULL,
    address   text NOT NULL,
    city      text NOT NULL,
    -- An IANA name; AT TIME ZONE raises an error for an unknown one.
    time_zone text NOT NULL CHECK (time_zone LIKE '%/%' AND (timestamptz 'epoch' AT TIME ZONE time_zone) IS NOT NULL),
    lat       double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng       double precision NOT NULL CHECK (lng BETWEEN -180 AND 180)
);

CREATE TABLE slots (
    id                  uuid PRIMARY KEY,
    midwife_id          uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    mode                text NOT NULL CHECK (mode IN ('video', 'centre')),
    centre_id           uuid REFERENCES centres,
    starts_at           timestamptz NOT NULL,
    duration_min        integer NOT NULL DEFAULT 30 CHECK (duration_min > 0),
    status              text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'held', 'booked')),
    held_until          timestamptz,
    held_appointment_id uuid,
    CHECK ((mode = 'centre') = (centre_id IS NOT NULL)),
    CHECK (num_nonnulls(held_until, held_appointment_id) = CASE status WHEN 'held' THEN 2 ELSE 0 END)
);
CREATE INDEX ON slots (midwife_id, starts_at);
CREATE INDEX ON slots (starts_at) WHERE status <> 'booked';
CREATE INDEX ON slots (held_until) WHERE held_until IS NOT NULL;

-- The time, mode and centre are copied from the slot, which can be removed later.
CREATE TABLE appointments (
    id               uuid PRIMARY KEY,
    slot_id          uuid REFERENCES slots ON DELETE SET NULL,
    patient_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- No cascade: a deleted midwife's row is anonymized, so that her patients keep their records.
    midwife_id       uuid NOT NULL REFERENCES users,
    mode             text NOT NULL CHECK (mode IN ('video', 'centre')),
    centre_id        uuid REFERENCES centres,
    starts_at        timestamptz NOT NULL,
    duration_min     integer NOT NULL DEFAULT 30 CHECK (duration_min > 0),
    reason           text NOT NULL CHECK (char_length(reason) <= 300),
    status           text NOT NULL DEFAULT 'booked' CHECK (status IN ('booked', 'cancelled', 'completed', 'no_show')),
    cancelled_by     text CHECK (cancelled_by IN ('patient', 'midwife')),
    call_channel     text UNIQUE,
    note             text CHECK (char_length(note) BETWEEN 1 AND 4000),
    needs_no_imaging boolean NOT NULL DEFAULT false,
    created_at       timestamptz NOT NULL,
    CHECK ((mode = 'centre') = (centre_id IS NOT NULL)),
    CHECK ((mode = 'video') = (call_channel IS NOT NULL))
);
CREATE INDEX ON appointments (patient_id, starts_at);
CREATE INDEX ON appointments (midwife_id, starts_at);
CREATE INDEX ON appointments (slot_id);
CREATE UNIQUE INDEX appointments_live_slot_key ON appointments (slot_id) WHERE status <> 'cancelled';

CREATE TABLE referrals (
    id                 uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    appointment_id     uuid NOT NULL UNIQUE REFERENCES appointments ON DELETE CASCADE,
    patient_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    specialty          text NOT NULL CHECK (char_length(specialty) BETWEEN 1 AND 100),
    text               text NOT NULL CHECK (char_length(text) <= 2000),
    -- The follow-up plan as the midwife saved it. The patient owns the exams created from it.
    planned_exam_types text[] NOT NULL DEFAULT '{}' CHECK (planned_exam_types <@ '{ultrasound,mri,other}'),
    created_at         timestamptz NOT NULL
);
CREATE INDEX ON referrals (patient_id);

CREATE TABLE exams (
    id          uuid PRIMARY KEY,
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    referral_id uuid REFERENCES referrals ON DELETE SET NULL,
    type        text NOT NULL CHECK (type IN ('ultrasound', 'mri', 'other')),
    status      text NOT NULL CHECK (status IN ('planned', 'done', 'reviewed')),
    date        date,
    place       text CHECK (char_length(place) <= 120),
    result_note text CHECK (char_length(result_note) <= 2000),
    created_at  timestamptz NOT NULL
);
CREATE INDEX ON exams (user_id, created_at DESC);
CREATE INDEX ON exams (referral_id);

-- The outbox of booking mail: a row is written with the change and deleted on delivery.
CREATE TABLE booking_notices (
    id              bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind            text NOT NULL CHECK (kind IN ('booked', 'rescheduled', 'cancelled')),
    created_at      timestamptz NOT NULL,
    next_attempt_at timestamptz NOT NULL
);

-- The access rule for a patient's record. The 12-month limit also applies to an appointment that
-- was never given an outcome, which would otherwise grant access forever.
-- PL/pgSQL caches its plan, whereas a nested SQL function is planned again for every row.
CREATE FUNCTION can_read_patient(reader_id uuid, subject_id uuid, read_at timestamptz) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN EXISTS (
        SELECT FROM appointments a JOIN users u ON u.id = a.patient_id
        WHERE a.midwife_id = reader_id AND a.patient_id = subject_id AND u.deletion_requested_at IS NULL
          AND a.status IN ('booked', 'completed') AND a.starts_at >= read_at - interval '12 months');
END $$;

-- The API's Patient object, with birthYear and latestResult only while can_read_patient holds.
CREATE FUNCTION build_patient_json(reader_id uuid, subject_id uuid, read_at timestamptz) RETURNS jsonb
LANGUAGE sql STABLE
RETURN (
    SELECT jsonb_build_object('id', u.id, 'displayName', coalesce(u.display_name, 'Patient'))
        || CASE WHEN can_read_patient(reader_id, subject_id, read_at) THEN jsonb_build_object(
            'birthYear', u.birth_year,
            'latestResult', (
                SELECT jsonb_build_object('kind', s.kind, 'score', s.score, 'band', s.band, 'submittedAt', s.submitted_at)
                FROM submissions s WHERE s.user_id = u.id AND s.status = 'submitted'
                ORDER BY s.submitted_at DESC, s.kind LIMIT 1))
        ELSE '{}' END
    FROM users u WHERE u.id = subject_id);

-- The API's Referral object; null for a null referral_id.
CREATE FUNCTION build_referral_json(referral_id uuid) RETURNS jsonb
LANGUAGE sql STABLE STRICT
RETURN (
    SELECT jsonb_build_object('id', r.id, 'appointmentId', r.appointment_id, 'specialty', r.specialty,
        'text', r.text, 'createdAt', r.created_at)
    FROM referrals r WHERE r.id = referral_id);
