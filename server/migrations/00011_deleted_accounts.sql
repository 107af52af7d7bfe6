-- +goose Up
-- Tells a deleted account's devices to remove their copy. A missing row in users cannot: an
-- account that is newer than a restored backup has none either, and its devices hold its only data.
CREATE TABLE deleted_accounts (
    user_id_sha256 bytea PRIMARY KEY
);

-- +goose Down
DROP TABLE deleted_accounts;
