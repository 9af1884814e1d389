-- +goose Up
CREATE TABLE push_tokens (
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    auth_session_id uuid NOT NULL REFERENCES auth_sessions ON DELETE CASCADE,
    token           text NOT NULL UNIQUE,
    platform        text NOT NULL,
    is_sandbox      boolean NOT NULL,
    registered_at   timestamptz NOT NULL,
    UNIQUE (auth_session_id, platform)
);
CREATE INDEX push_tokens_user_id ON push_tokens (user_id);

-- The outbox of pushes. An agent session has one row, which each wait overwrites and which keeps
-- last_sent_at for the rate limit. The row of a kudos or nudge is deleted once it is sent.
CREATE TABLE alerts (
    id                  uuid PRIMARY KEY,
    user_id             uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind                text NOT NULL CHECK (kind IN ('permission', 'turn_finished', 'kudos', 'nudge')),
    agent_session_id    text,
    sender_id           uuid REFERENCES users ON DELETE CASCADE,
    team_id             uuid,
    team_name           text NOT NULL,
    occurred_at         timestamptz NOT NULL,
    -- NULL once the alert is sent or canceled.
    due_at              timestamptz,
    last_sent_at        timestamptz,
    attempt_count       integer NOT NULL,
    -- The ids of the push tokens that a retry skips.
    completed_token_ids jsonb,
    UNIQUE (user_id, agent_session_id),
    FOREIGN KEY (user_id, agent_session_id) REFERENCES agent_sessions ON DELETE CASCADE,
    CHECK ((agent_session_id IS NULL) <> (sender_id IS NULL))
);
CREATE INDEX alerts_due_at ON alerts (due_at) WHERE due_at IS NOT NULL;
CREATE INDEX alerts_sender_id ON alerts (sender_id) WHERE sender_id IS NOT NULL;

-- +goose Down
DROP TABLE alerts, push_tokens;
