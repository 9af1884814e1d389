-- +goose Up
-- The primary key binds a purchase to one account, until that account is deleted.
CREATE TABLE subscriptions (
    platform       text NOT NULL,
    purchase_token text NOT NULL,
    user_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    plan_id        text NOT NULL,
    is_active      boolean NOT NULL,
    expires_at     timestamptz NOT NULL,
    will_renew     boolean NOT NULL,
    is_sandbox     boolean NOT NULL,
    verified_at    timestamptz NOT NULL,
    refresh_at     timestamptz,
    PRIMARY KEY (platform, purchase_token)
);
CREATE INDEX subscriptions_user_id ON subscriptions (user_id);
CREATE INDEX subscriptions_refresh_at ON subscriptions (refresh_at);

-- +goose Down
DROP TABLE subscriptions;
