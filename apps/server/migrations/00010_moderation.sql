-- +goose Up
CREATE TABLE blocks (
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE CHECK (blocked_user_id <> user_id),
    created_at      timestamptz NOT NULL,
    PRIMARY KEY (user_id, blocked_user_id)
);
CREATE INDEX blocks_blocked_user_id ON blocks (blocked_user_id);

CREATE TABLE abuse_reports (
    id               uuid PRIMARY KEY,
    user_id          uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    reported_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE CHECK (reported_user_id <> user_id),
    reason           text NOT NULL,
    created_at       timestamptz NOT NULL
);
CREATE INDEX abuse_reports_user_id_created_at ON abuse_reports (user_id, created_at);
CREATE INDEX abuse_reports_reported_user_id ON abuse_reports (reported_user_id);

-- +goose Down
DROP TABLE abuse_reports, blocks;
