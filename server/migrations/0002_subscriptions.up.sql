CREATE TABLE subscriptions (
    user_id          uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    platform         text NOT NULL CHECK (platform IN ('android', 'ios')),
    purchase_id      text NOT NULL,
    receipt          text NOT NULL,
    product_id       text NOT NULL,
    status           text NOT NULL CHECK (status IN ('active', 'grace', 'expired')),
    expires_at       timestamptz NOT NULL,
    last_verified_at timestamptz NOT NULL,
    CONSTRAINT subscriptions_purchase_key UNIQUE (platform, purchase_id)
);
