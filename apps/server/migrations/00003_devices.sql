-- +goose Up
CREATE TABLE pairing_tokens (
    token_hash bytea PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX pairing_tokens_user_id ON pairing_tokens (user_id);

CREATE TABLE devices (
    id           uuid PRIMARY KEY,
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name         text NOT NULL,
    os           text NOT NULL,
    token_hash   bytea NOT NULL UNIQUE,
    revoked      boolean NOT NULL,
    last_seen_at timestamptz NOT NULL,
    created_at   timestamptz NOT NULL
);
CREATE INDEX devices_user_id ON devices (user_id);

-- +goose Down
DROP TABLE devices, pairing_tokens;
