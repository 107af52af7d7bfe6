-- +goose Up
CREATE TABLE meetings (
    user_id                uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    id                     uuid        NOT NULL,
    version                bigint      NOT NULL,
    field_times            jsonb       NOT NULL DEFAULT '{}',
    title                  text        NOT NULL,
    started_at             timestamptz NOT NULL,
    duration_sec           integer     NOT NULL DEFAULT 0,
    status                 text        NOT NULL,
    failure                text,
    progress               real        NOT NULL DEFAULT 0,
    has_begun_under_limit  boolean     NOT NULL DEFAULT false,
    audio_content_type     text        NOT NULL DEFAULT '',
    has_speech             boolean     NOT NULL DEFAULT false,
    summary                jsonb       NOT NULL DEFAULT '[]',
    agreements             jsonb       NOT NULL DEFAULT '[]',
    notes_html             text        NOT NULL DEFAULT '',
    notes_block_times      jsonb       NOT NULL DEFAULT '{}',
    notes_writer_sequences jsonb       NOT NULL DEFAULT '{}',
    PRIMARY KEY (user_id, id)
);
CREATE INDEX meetings_version ON meetings (user_id, version);
CREATE INDEX meetings_started_at ON meetings (user_id, started_at);

CREATE TABLE transcripts (
    user_id  uuid   NOT NULL REFERENCES users ON DELETE CASCADE,
    id       uuid   NOT NULL,
    version  bigint NOT NULL,
    segments jsonb  NOT NULL,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX transcripts_version ON transcripts (user_id, version);

CREATE TABLE documents (
    user_id       uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    id            uuid        NOT NULL,
    version       bigint      NOT NULL,
    field_times   jsonb       NOT NULL DEFAULT '{}',
    title         text        NOT NULL,
    kind          text        NOT NULL,
    text          text        NOT NULL DEFAULT '',
    file          jsonb,
    is_file_read  boolean     NOT NULL DEFAULT false,
    process_state text        NOT NULL,
    failure       text,
    created_at    timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX documents_version ON documents (user_id, version);

CREATE TABLE strokes (
    user_id     uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    id          uuid        NOT NULL,
    version     bigint      NOT NULL,
    document_id uuid        NOT NULL,
    tool        text        NOT NULL,
    color       text        NOT NULL,
    width       real        NOT NULL,
    points      json        NOT NULL,
    created_at  timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX strokes_version ON strokes (user_id, version);
CREATE INDEX strokes_document_id ON strokes (user_id, document_id);

-- +goose Down
DROP TABLE strokes, documents, transcripts, meetings;
