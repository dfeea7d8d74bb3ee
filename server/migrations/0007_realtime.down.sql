DROP TRIGGER notify_session_revoked ON sessions;
DROP FUNCTION notify_session_revoked;
DROP TABLE socket_events;
