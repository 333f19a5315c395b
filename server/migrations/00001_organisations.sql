-- +goose Up
CREATE TABLE organisations (
    id                    uuid PRIMARY KEY,
    name                  text NOT NULL CHECK (name <> ''),
    time_zone             text NOT NULL,
    employee_mode_allowed boolean NOT NULL DEFAULT false,
    overnight_enabled     boolean NOT NULL DEFAULT false,
    -- An ISO weekday.
    week_start_day        smallint NOT NULL DEFAULT 1 CHECK (week_start_day BETWEEN 1 AND 7),
    -- Hundredths of an hour in a week; 0 turns overtime off.
    overtime_threshold_hundredths integer NOT NULL DEFAULT 0 CHECK (overtime_threshold_hundredths >= 0),
    -- The latest date that a period lock has ever covered. A later mark needs no look-up of the locks.
    last_locked_date      date,
    -- 0 keeps the photos of marks indefinitely.
    photo_retention_days  integer NOT NULL DEFAULT 0 CHECK (photo_retention_days >= 0),
    -- Until then a requested deletion can be cancelled.
    deletion_due_at       timestamptz,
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
