-- +goose Up
-- Raw events detect duplicates and appear in the data export. No screen reads them.
-- device_id has no foreign key, which would cost a lookup per event: a device is only deleted
-- together with its user.
CREATE TABLE activity_events (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id         uuid NOT NULL,
    device_id  uuid NOT NULL,
    session_id text NOT NULL,
    tool       text NOT NULL,
    kind       text NOT NULL,
    reason     text NOT NULL,
    project    text NOT NULL,
    language   text NOT NULL,
    files      integer NOT NULL,
    at         timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX activity_events_at ON activity_events (at);

-- The minutes that are already counted, kept for as long as a late event can fall into them.
CREATE TABLE active_minutes (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    minute     timestamptz NOT NULL,
    session_id text NOT NULL,
    tool       text NOT NULL,
    project    text NOT NULL,
    PRIMARY KEY (user_id, minute, session_id, tool, project)
);

CREATE TABLE daily_stats (
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    date         date NOT NULL,
    minutes      integer NOT NULL,
    commits      integer NOT NULL,
    tests_passed integer NOT NULL,
    tests_failed integer NOT NULL,
    edits        integer NOT NULL,
    files        bigint NOT NULL,
    by_tool      jsonb NOT NULL,
    by_language  jsonb NOT NULL,
    by_project   jsonb NOT NULL,
    hourly       jsonb NOT NULL,
    PRIMARY KEY (user_id, date)
);

-- Each row is a maximal range of consecutive dates that met the streak goal.
CREATE TABLE streak_runs (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    start_date date NOT NULL,
    end_date   date NOT NULL CHECK (end_date >= start_date),
    PRIMARY KEY (user_id, end_date) INCLUDE (start_date)
);

CREATE TABLE lifetime_totals (
    user_id        uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    minutes        bigint NOT NULL,
    commits        bigint NOT NULL,
    tests_passed   bigint NOT NULL,
    best_streak    integer NOT NULL,
    -- Sets, as objects whose values are all true, so that || is their union.
    tools          jsonb NOT NULL,
    languages      jsonb NOT NULL,
    last_active_at timestamptz
);

-- +goose Down
DROP TABLE lifetime_totals, streak_runs, daily_stats, active_minutes, activity_events;
