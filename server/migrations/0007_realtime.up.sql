-- Events on their way to one socket. NOTIFY carries only the row's id, because any database user
-- can LISTEN and a payload must be under 8,000 bytes. Delivery deletes the row.
CREATE UNLOGGED TABLE socket_events (
    id         uuid PRIMARY KEY,
    event      bytea NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE FUNCTION notify_session_revoked() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('realtime', json_build_object(
        'kind', 'session_revoked', 'userIds', ARRAY[OLD.user_id], 'sessionId', OLD.id)::text);
    RETURN NULL;
END
$$;

CREATE TRIGGER notify_session_revoked AFTER DELETE ON sessions
    FOR EACH ROW EXECUTE FUNCTION notify_session_revoked();
