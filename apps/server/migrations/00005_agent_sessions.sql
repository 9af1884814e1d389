-- +goose Up
CREATE TABLE agent_sessions (
    user_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id             text NOT NULL,
    device_id      uuid NOT NULL,
    tool           text NOT NULL,
    project        text NOT NULL,
    -- The state that the newest event set. Timeouts are applied on read.
    state          text NOT NULL CHECK (state IN ('active', 'waiting', 'ended')),
    reason         text NOT NULL CHECK ((reason <> '') = (state = 'waiting')),
    started_at     timestamptz NOT NULL,
    last_event_at  timestamptz NOT NULL,
    active_minutes integer NOT NULL,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX agent_sessions_user_id_last_event_at ON agent_sessions (user_id, last_event_at);

-- +goose Down
DROP TABLE agent_sessions;
