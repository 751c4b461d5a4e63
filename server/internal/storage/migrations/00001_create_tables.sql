-- +goose Up
CREATE TABLE accounts (
    id            uuid        PRIMARY KEY,
    email         text        NOT NULL UNIQUE,
    password_hash text        NOT NULL,
    created_at    timestamptz NOT NULL
);

CREATE TABLE sessions (
    id         uuid        PRIMARY KEY,
    account_id uuid        NOT NULL REFERENCES accounts ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_account_id_index ON sessions (account_id);

CREATE TABLE reset_codes (
    account_id    uuid        PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    code_hash     bytea       NOT NULL,
    attempt_count integer     NOT NULL,
    expires_at    timestamptz NOT NULL
);

-- Counters also exist for emails without an account, so they have no foreign key.
CREATE TABLE rate_counters (
    email_hash    bytea       NOT NULL,
    limit_name    text        NOT NULL,
    request_count integer     NOT NULL,
    expires_at    timestamptz NOT NULL,
    PRIMARY KEY (email_hash, limit_name)
);

-- The snapshot is bytea because jsonb rejects \u0000 and does not preserve the uploaded bytes.
CREATE TABLE backups (
    account_id     uuid        PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    revision       uuid        NOT NULL,
    last_backup_at timestamptz NOT NULL,
    lesson_count   integer     NOT NULL,
    review_count   integer     NOT NULL,
    snapshot       bytea       NOT NULL
);

-- +goose Down
DROP TABLE backups, rate_counters, reset_codes, sessions, accounts;
