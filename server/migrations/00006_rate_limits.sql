-- +goose Up
CREATE TABLE rate_limits (
    -- The hash of the rule's name and its subject, such as an address or an API key's id.
    key_hash      text PRIMARY KEY,
    attempt_times timestamptz[] NOT NULL,
    expires_at    timestamptz NOT NULL
);

-- +goose Down
DROP TABLE rate_limits;
