-- +goose Up
-- The sums of the days before a user's newest active date, which would otherwise be added up on
-- each request. It is derived from daily_stats, and a missing row only makes that request slower.
CREATE TABLE activity_rollups (
    user_id          uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    date             date NOT NULL,
    streak           integer NOT NULL,
    best_streak      integer NOT NULL,
    short_period     json NOT NULL,
    long_period      json NOT NULL,
    calendar_minutes json NOT NULL
);

-- +goose Down
DROP TABLE activity_rollups;
