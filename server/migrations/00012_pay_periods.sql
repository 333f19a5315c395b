-- +goose Up
-- A lock is in force until unlocked_at is set. Locks in force never overlap.
CREATE TABLE period_locks (
    id            uuid PRIMARY KEY,
    org_id        uuid NOT NULL REFERENCES organisations (id),
    from_date     date NOT NULL,
    to_date       date NOT NULL CHECK (to_date >= from_date),
    locked_by     uuid NOT NULL,
    locked_at     timestamptz NOT NULL,
    unlocked_by   uuid,
    unlocked_at   timestamptz,
    unlock_reason text CHECK (unlock_reason <> ''),
    CHECK (num_nulls(unlocked_by, unlocked_at, unlock_reason) IN (0, 3)),
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, locked_by) REFERENCES users (org_id, id),
    FOREIGN KEY (org_id, unlocked_by) REFERENCES users (org_id, id)
);

-- The overtime of each locked day that has any, as it was when the lock was made. It would otherwise
-- follow the overtime settings and the unlocked days of the same week.
CREATE TABLE locked_overtime (
    org_id              uuid NOT NULL,
    lock_id             uuid NOT NULL,
    employee_id         uuid NOT NULL,
    work_date           date NOT NULL,
    overtime_hundredths integer NOT NULL CHECK (overtime_hundredths > 0),
    PRIMARY KEY (lock_id, employee_id, work_date),
    FOREIGN KEY (org_id, lock_id) REFERENCES period_locks (org_id, id),
    FOREIGN KEY (org_id, employee_id) REFERENCES employees (org_id, id)
);

-- +goose Down
DROP TABLE locked_overtime;
DROP TABLE period_locks;
