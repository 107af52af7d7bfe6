-- +goose Up
CREATE TABLE digests (
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id            uuid NOT NULL,
    version       bigint NOT NULL,
    from_date     date NOT NULL,
    to_date       date NOT NULL,
    process_state text NOT NULL,
    body          jsonb,
    created_at    timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX digests_version ON digests (user_id, version) WHERE version IS NOT NULL;

CREATE TABLE imports (
    user_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id             uuid NOT NULL,
    version        bigint NOT NULL,
    process_state  text NOT NULL,
    total_count    integer NOT NULL,
    imported_count integer NOT NULL,
    skipped_count  integer NOT NULL,
    skipped_files  jsonb NOT NULL,
    created_at     timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX imports_version ON imports (user_id, version) WHERE version IS NOT NULL;

CREATE TABLE monthly_usages (
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- YYYY-MM in the user's time zone.
    month           text NOT NULL,
    meeting_minutes integer NOT NULL,
    digests         integer NOT NULL,
    PRIMARY KEY (user_id, month)
);

CREATE TABLE pomodoro_sessions (
    user_id              uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    phase                text NOT NULL,
    ends_at              timestamptz,
    paused_remaining_sec integer,
    updated_at           timestamptz NOT NULL
);

-- +goose Down
DROP TABLE pomodoro_sessions, monthly_usages, imports, digests;
