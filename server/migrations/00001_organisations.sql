-- +goose Up
CREATE TABLE organisations (
    id                    uuid PRIMARY KEY,
    name                  text NOT NULL CHECK (name <> ''),
    time_zone             text NOT NULL,
    employee_mode_allowed boolean NOT NULL DEFAULT false,
    overnight_enabled     boolean NOT NULL DEFAULT false,
    join_code             text NOT NULL UNIQUE,
    created_at            timestamptz NOT NULL
);

CREATE TABLE sites (
    id         uuid PRIMARY KEY,
    org_id     uuid NOT NULL REFERENCES organisations (id),
    name       text NOT NULL CHECK (name <> ''),
    created_at timestamptz NOT NULL,
    UNIQUE (org_id, id)
);

-- An import matches sites by name in any letter case, so names are unique in the same way.
CREATE UNIQUE INDEX sites_name_key ON sites (org_id, lower(name));

-- +goose Down
DROP TABLE sites;
DROP TABLE organisations;
