-- +goose Up
-- An address without an account gets a row too, so that both take the same path and the same time.
-- The code is derived from id and TOKEN_SECRET, and is never stored.
CREATE TABLE password_resets (
    email         text PRIMARY KEY,
    id            uuid NOT NULL UNIQUE,
    language      text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

-- +goose Down
DROP TABLE password_resets;
