-- +goose Up
-- energy has no index, so that ingest's update of it touches none. The scheduled tick scans instead.
CREATE TABLE gardens (
    user_id              uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    energy               bigint NOT NULL CHECK (energy >= 0),
    energy_debt          integer NOT NULL CHECK (energy_debt >= 0),
    seed_count           integer NOT NULL CHECK (seed_count >= 0),
    harvest_count        integer NOT NULL,
    plant_count          integer NOT NULL,
    focus                text NOT NULL,
    next_action_kind     text NOT NULL,
    next_action_cost     integer NOT NULL,
    random_seed          bigint NOT NULL,
    selection_count      bigint NOT NULL,
    last_tick_at         timestamptz NOT NULL,
    -- What the next POST /garden/tick reports.
    summary_started_at           timestamptz NOT NULL,
    summary_previous_plant_count integer NOT NULL,
    summary_energy_earned        bigint NOT NULL,
    summary_report               jsonb NOT NULL,
    -- With neither a seed nor a plant, a garden would have no action available.
    CHECK (seed_count + plant_count > 0)
);

-- Every plot of every open area. plant_kind and decor_item_id are empty strings when absent.
CREATE TABLE plots (
    user_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    plot_id        integer NOT NULL CHECK (plot_id >= 0),
    plant_kind     text NOT NULL,
    plant_number   integer NOT NULL,
    stage          integer NOT NULL CHECK (stage BETWEEN 0 AND 4),
    watering_count integer NOT NULL,
    is_harvestable boolean NOT NULL,
    decor_item_id  text NOT NULL,
    is_free_copy   boolean NOT NULL,
    PRIMARY KEY (user_id, plot_id),
    CHECK (plant_kind = '' OR decor_item_id = '')
);

-- +goose Down
DROP TABLE plots, gardens;
