-- A row whose purchase has moved to another account keeps its expired status, so that its user
-- can still read her history, but has no purchase_id or receipt.
ALTER TABLE subscriptions
    ALTER purchase_id DROP NOT NULL,
    ALTER receipt DROP NOT NULL,
    -- Null when the purchase can no longer recover.
    ADD next_check_at timestamptz;

UPDATE subscriptions SET next_check_at = last_verified_at;
CREATE INDEX ON subscriptions (next_check_at);
