-- +goose Up
CREATE TABLE apple_identities (
    subject       text PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    refresh_token text NOT NULL
);
CREATE INDEX apple_identities_user_id ON apple_identities (user_id);

-- One App Store transaction or one Google Play purchase token.
CREATE TABLE purchases (
    store           text NOT NULL,
    id              text NOT NULL,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    subscription_id text NOT NULL,
    plan            text NOT NULL,
    expires_at      timestamptz NOT NULL,
    is_revoked      boolean NOT NULL,
    is_replaced     boolean NOT NULL DEFAULT false,
    reported_at     timestamptz NOT NULL,
    check_at        timestamptz,
    PRIMARY KEY (store, id)
);
CREATE INDEX purchases_user_id ON purchases (user_id);
CREATE INDEX purchases_subscription_id ON purchases (store, subscription_id);
CREATE INDEX purchases_check_at ON purchases (check_at) WHERE check_at IS NOT NULL;
CREATE INDEX users_plan_expires_at ON users (plan_expires_at) WHERE plan_expires_at IS NOT NULL;

-- What remains to be done outside PostgreSQL for an account whose rows are gone.
CREATE TABLE account_deletions (
    id                   uuid PRIMARY KEY,
    apple_refresh_tokens text[] NOT NULL,
    deleted_at           timestamptz NOT NULL
);

-- +goose Down
DROP INDEX users_plan_expires_at;
DROP TABLE account_deletions, purchases, apple_identities;
