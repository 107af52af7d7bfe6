-- +goose Up
-- A deleted task keeps its row, so that it can be restored and extraction does not recreate it.
CREATE TABLE tasks (
    user_id          uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id               uuid NOT NULL,
    version          bigint NOT NULL,
    title            text NOT NULL,
    due_date         date,
    urgency          text NOT NULL,
    project_id       uuid,
    person_ids       jsonb NOT NULL,
    completed_at     timestamptz,
    source_type      text NOT NULL,
    source_id        uuid,
    source_date      date,
    source_block_id  text,
    source_offset_ms integer,
    source_text      text,
    extracted_title  text NOT NULL,
    is_checkbox      boolean NOT NULL,
    is_dismissed     boolean NOT NULL,
    field_times      jsonb NOT NULL,
    created_at       timestamptz NOT NULL,
    deleted_at       timestamptz,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX tasks_version ON tasks (user_id, version) WHERE version IS NOT NULL;
CREATE INDEX tasks_source ON tasks (user_id, source_id) WHERE source_id IS NOT NULL;
CREATE INDEX tasks_completed_at ON tasks (user_id, completed_at) WHERE completed_at IS NOT NULL;
CREATE INDEX tasks_project ON tasks (user_id, project_id) WHERE project_id IS NOT NULL;
CREATE INDEX tasks_people ON tasks USING gin (person_ids jsonb_path_ops) WHERE person_ids <> '[]';

-- A deleted entity keeps its row, so that extraction does not recreate it and a merged id resolves.
CREATE TABLE entities (
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id           uuid NOT NULL,
    version      bigint NOT NULL,
    kind         text NOT NULL,
    name         text NOT NULL,
    aliases      jsonb NOT NULL,
    merged_ids   jsonb NOT NULL,
    distinct_ids jsonb NOT NULL,
    survivor_id  uuid,
    field_times  jsonb NOT NULL,
    created_at   timestamptz NOT NULL,
    deleted_at   timestamptz,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX entities_version ON entities (user_id, version) WHERE version IS NOT NULL;

-- The folded words of each name and alias. Extraction loads only the entities that a text can name.
CREATE TABLE entity_words (
    user_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    word      text COLLATE "C" NOT NULL,
    entity_id uuid NOT NULL,
    PRIMARY KEY (user_id, word, entity_id)
);
CREATE INDEX entity_words_entity ON entity_words (user_id, entity_id);

CREATE TABLE mentions (
    user_id          uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id               uuid NOT NULL,
    version          bigint NOT NULL,
    entity_id        uuid NOT NULL,
    source_type      text NOT NULL,
    source_id        uuid NOT NULL,
    source_date      date NOT NULL,
    source_block_id  text,
    source_offset_ms integer,
    matched_text     text NOT NULL,
    snippet          text NOT NULL,
    occurred_at      timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX mentions_version ON mentions (user_id, version) WHERE version IS NOT NULL;
CREATE INDEX mentions_entity ON mentions (user_id, entity_id, id);
CREATE INDEX mentions_source ON mentions (user_id, source_id);
CREATE INDEX mentions_source_date ON mentions (user_id, source_date);

-- +goose Down
DROP TABLE mentions, entity_words, entities, tasks;
