-- +goose Up
CREATE TABLE shifts (
    id         uuid PRIMARY KEY,
    org_id     uuid NOT NULL REFERENCES organisations (id),
    name       text NOT NULL CHECK (name <> ''),
    created_at timestamptz NOT NULL,
    -- A removed shift keeps the row, because past days refer to it.
    removed_at timestamptz,
    UNIQUE (org_id, id)
);

CREATE UNIQUE INDEX shifts_name_key ON shifts (org_id, lower(name)) WHERE removed_at IS NULL;

-- The times of a shift from one date until its next version, so that an edit leaves past days alone.
CREATE TABLE shift_versions (
    org_id        uuid NOT NULL,
    shift_id      uuid NOT NULL,
    from_date     date NOT NULL,
    -- Minutes after local midnight. An end before the start is on the next date.
    start_minute  smallint NOT NULL CHECK (start_minute BETWEEN 0 AND 1439),
    end_minute    smallint NOT NULL CHECK (end_minute BETWEEN 0 AND 1439 AND end_minute <> start_minute),
    -- ISO weekday numbers of the dates on which the shift starts.
    weekdays      jsonb NOT NULL CHECK (weekdays <@ '[1, 2, 3, 4, 5, 6, 7]' AND weekdays <> '[]'),
    grace_minutes smallint NOT NULL CHECK (grace_minutes >= 0),
    PRIMARY KEY (shift_id, from_date),
    FOREIGN KEY (org_id, shift_id) REFERENCES shifts (org_id, id)
);

-- The ranges of one employee never overlap. Both ends are included; a null to_date is open.
CREATE TABLE shift_assignments (
    org_id      uuid NOT NULL,
    employee_id uuid NOT NULL,
    shift_id    uuid NOT NULL,
    from_date   date NOT NULL,
    to_date     date CHECK (to_date >= from_date),
    PRIMARY KEY (employee_id, from_date),
    FOREIGN KEY (org_id, employee_id) REFERENCES employees (org_id, id),
    FOREIGN KEY (org_id, shift_id) REFERENCES shifts (org_id, id)
);

CREATE INDEX shift_assignments_shift_idx ON shift_assignments (org_id, shift_id, to_date);

-- +goose Down
DROP TABLE shift_assignments;
DROP TABLE shift_versions;
DROP TABLE shifts;
