-- Who is in a call now, and through which socket.
CREATE TABLE call_participants (
    appointment_id uuid NOT NULL REFERENCES appointments ON DELETE CASCADE,
    user_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    socket_id      uuid NOT NULL,
    PRIMARY KEY (appointment_id, user_id)
);
CREATE INDEX ON call_participants (user_id);

-- The call_window_opened events already sent, so that each replica's job does not repeat them.
CREATE TABLE call_announcements (
    appointment_id uuid NOT NULL REFERENCES appointments ON DELETE CASCADE,
    starts_at      timestamptz NOT NULL,
    PRIMARY KEY (appointment_id, starts_at)
);

CREATE INDEX appointments_booked_video_idx ON appointments (starts_at) WHERE status = 'booked' AND mode = 'video';
