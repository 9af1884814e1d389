-- +goose Up
CREATE TABLE users (
    id                  uuid PRIMARY KEY,
    email               text NOT NULL UNIQUE,
    display_name        text NOT NULL,
    slime_color         integer NOT NULL CHECK (slime_color BETWEEN 0 AND 9),
    locale              text NOT NULL,
    time_zone           text NOT NULL,
    country_code        text,
    feed_visible        boolean NOT NULL,
    alert_permission    boolean NOT NULL,
    alert_turn_finished boolean NOT NULL,
    alert_kudos         boolean NOT NULL,
    alert_nudge         boolean NOT NULL,
    has_activity        boolean NOT NULL,
    created_at          timestamptz NOT NULL
);

-- +goose Down
DROP TABLE users;
