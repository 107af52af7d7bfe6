-- +goose Up
CREATE TABLE users (
    id              uuid PRIMARY KEY,
    email           text NOT NULL UNIQUE,
    -- Incremented by every write transaction. Not indexed, so that the update stays on its page.
    version         bigint NOT NULL DEFAULT 0,
    -- Replaced after a restore, which invalidates every sync cursor issued before it.
    sync_epoch      uuid NOT NULL DEFAULT gen_random_uuid(),
    time_zone       text NOT NULL DEFAULT 'UTC',
    plan            text NOT NULL DEFAULT 'free' CHECK (plan IN ('free', 'pro', 'unlimited')),
    plan_expires_at timestamptz,
    biometric_lock  boolean NOT NULL DEFAULT false,
    created_at      timestamptz NOT NULL DEFAULT now()
) WITH (fillfactor = 70);

CREATE TABLE sessions (
    id           uuid PRIMARY KEY,
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    device_name  text NOT NULL,
    created_at   timestamptz NOT NULL,
    last_seen_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id ON sessions (user_id);

-- Keyed by email, because the account does not exist before its first sign-in.
CREATE TABLE sign_in_codes (
    id            uuid PRIMARY KEY,
    email         text NOT NULL,
    token_hash    bytea NOT NULL UNIQUE,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    is_used       boolean NOT NULL DEFAULT false,
    created_at    timestamptz NOT NULL
);
CREATE INDEX sign_in_codes_email ON sign_in_codes (email, created_at);

-- A row exists from the commit that requests a job until the job has finished or failed.
CREATE TABLE jobs (
    user_id          uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind             text NOT NULL,
    record_id        uuid NOT NULL,
    queue            text NOT NULL,
    request_count    integer NOT NULL DEFAULT 1,
    attempt_count    integer NOT NULL DEFAULT 0,
    available_at     timestamptz NOT NULL DEFAULT now(),
    lease_id         uuid,
    lease_expires_at timestamptz,
    PRIMARY KEY (user_id, kind, record_id)
);

-- +goose Down
DROP TABLE jobs, sign_in_codes, sessions, users;
