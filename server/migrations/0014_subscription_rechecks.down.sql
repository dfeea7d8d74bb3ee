UPDATE subscriptions SET purchase_id = user_id, receipt = '' WHERE purchase_id IS NULL;
ALTER TABLE subscriptions
    ALTER purchase_id SET NOT NULL,
    ALTER receipt SET NOT NULL,
    DROP next_check_at;
