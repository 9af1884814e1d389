-- +goose Up
CREATE TABLE inventory_items (
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    item_id     text NOT NULL,
    item_type   text NOT NULL,
    equipped    boolean NOT NULL,
    is_new      boolean NOT NULL,
    unlocked_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, item_id)
);
CREATE UNIQUE INDEX inventory_items_equipped ON inventory_items (user_id, item_type) WHERE equipped;

-- +goose Down
DROP TABLE inventory_items;
