-- +goose Up
ALTER TABLE gardens ADD COLUMN energy_debt integer NOT NULL DEFAULT 0 CHECK (energy_debt >= 0);

-- +goose Down
ALTER TABLE gardens DROP COLUMN energy_debt;
