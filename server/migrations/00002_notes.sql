-- +goose Up
-- Every synced table has the primary key (user_id, id) and an index on (user_id, version).
-- The predicate of that index holds for every row. It restricts the index to queries that compare
-- version: with stale statistics, the planner would also use it to read and sort all rows of a user.
CREATE TABLE tombstones (
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id          uuid NOT NULL,
    version     bigint NOT NULL,
    record_type text NOT NULL,
    PRIMARY KEY (user_id, id, record_type)
);
CREATE INDEX tombstones_version ON tombstones (user_id, version) WHERE version IS NOT NULL;

-- A note of ordinary length stays inline and uncompressed, so that a save writes one row.
CREATE TABLE notes (
    user_id                  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id                       uuid NOT NULL,
    version                  bigint NOT NULL,
    date                     date NOT NULL,
    content_html             text NOT NULL,
    content_block_times      jsonb NOT NULL,
    content_writer_sequences jsonb NOT NULL,
    updated_at               timestamptz NOT NULL,
    processed_at             timestamptz,
    process_state            text NOT NULL CHECK (process_state IN ('idle', 'pending', 'done', 'failed')),
    PRIMARY KEY (user_id, id),
    UNIQUE (user_id, date)
) WITH (toast_tuple_target = 8160);
CREATE INDEX notes_version ON notes (user_id, version) WHERE version IS NOT NULL;
CREATE INDEX notes_unprocessed ON notes (date) WHERE process_state = 'idle';

-- +goose Down
DROP TABLE notes, tombstones;
