-- Null unless status is cancelled, and for a cancellation that precedes this column.
ALTER TABLE appointments ADD cancelled_at timestamptz;
