-- +goose Up
CREATE TABLE api_keys (
    id           uuid PRIMARY KEY,
    org_id       uuid NOT NULL REFERENCES organisations (id),
    -- The first characters of the key, by which an administrator recognises it.
    prefix       text NOT NULL,
    hash         text NOT NULL UNIQUE,
    label        text NOT NULL CHECK (label <> ''),
    created_at   timestamptz NOT NULL,
    last_used_at timestamptz,
    revoked_at   timestamptz
);

CREATE INDEX api_keys_list_idx ON api_keys (org_id, created_at, id);

-- +goose Down
DROP TABLE api_keys;
