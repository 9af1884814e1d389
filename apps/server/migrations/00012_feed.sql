-- +goose Up
CREATE INDEX lifetime_totals_last_active_at ON lifetime_totals (last_active_at);

-- +goose Down
DROP INDEX lifetime_totals_last_active_at;
