-- Last write wins, and a tie goes to the incoming value. A null timestamp marks a field that was
-- never written (stored_at) or that the change omits (incoming_at).
CREATE FUNCTION select_latest_value(stored anyelement, stored_at timestamptz, incoming anyelement, incoming_at timestamptz)
RETURNS anyelement LANGUAGE sql IMMUTABLE AS $$
    SELECT CASE WHEN incoming_at >= coalesce(stored_at, '-infinity') THEN incoming ELSE stored END
$$;

-- A null value with a timestamp was cleared; without one, it was never logged.
CREATE TABLE cycle_days (
    user_id                    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    date                       date NOT NULL,
    sync_version               bigint NOT NULL,
    flow                       text CHECK (flow IN ('none', 'light', 'medium', 'heavy')),
    flow_updated_at            timestamptz,
    pain                       integer CHECK (pain BETWEEN 0 AND 10),
    pain_updated_at            timestamptz,
    symptoms                   text[] CHECK (cardinality(symptoms) <= 32),
    symptoms_updated_at        timestamptz,
    pain_locations             text[] CHECK (cardinality(pain_locations) <= 16),
    pain_locations_updated_at  timestamptz,
    activity_impact            text CHECK (activity_impact IN ('none', 'limited', 'missed')),
    activity_impact_updated_at timestamptz,
    note                       text CHECK (char_length(note) <= 2000),
    note_updated_at            timestamptz,
    PRIMARY KEY (user_id, date)
);
CREATE INDEX ON cycle_days (user_id, sync_version);

-- No constraint spans two fields: it would make the merge depend on the order of arrival.
CREATE TABLE treatments (
    id                       uuid PRIMARY KEY,
    user_id                  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    sync_version             bigint NOT NULL,
    name                     text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80),
    name_updated_at          timestamptz,
    dose                     text NOT NULL CHECK (char_length(dose) <= 60),
    dose_updated_at          timestamptz,
    schedule                 text NOT NULL CHECK (schedule IN ('daily', 'weekly', 'as_needed')),
    schedule_updated_at      timestamptz,
    active                   boolean NOT NULL,
    active_updated_at        timestamptz,
    start_date               date NOT NULL,
    start_date_updated_at    timestamptz,
    end_date                 date,
    end_date_updated_at      timestamptz,
    weekday                  integer CHECK (weekday BETWEEN 0 AND 6),
    weekday_updated_at       timestamptz,
    reminder_time            text CHECK (reminder_time ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'),
    reminder_time_updated_at timestamptz
);
CREATE INDEX ON treatments (user_id, sync_version);

CREATE TABLE treatment_logs (
    treatment_id uuid NOT NULL REFERENCES treatments ON DELETE CASCADE,
    date         date NOT NULL,
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    sync_version bigint NOT NULL,
    taken        boolean NOT NULL,
    -- The treatment's dose when it was logged.
    dose         text NOT NULL CHECK (char_length(dose) <= 60),
    updated_at   timestamptz NOT NULL,
    PRIMARY KEY (treatment_id, date)
);
CREATE INDEX ON treatment_logs (user_id, sync_version);
