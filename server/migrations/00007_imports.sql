-- +goose Up
CREATE TABLE import_batches (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations (id),
    rows integer NOT NULL,
    accepted integer NOT NULL,
    rejected integer NOT NULL,
    -- An array of {row, message}.
    errors jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (org_id, id)
);

CREATE INDEX import_batches_created_idx ON import_batches (org_id, created_at, id);

CREATE TABLE imported_employees (
    org_id uuid NOT NULL,
    batch_id uuid NOT NULL,
    employee_id uuid NOT NULL,
    row_number integer NOT NULL,
    -- The hash of the temporary PIN. It differs from the employee's after a change or a reset.
    pin_hash text NOT NULL,
    PRIMARY KEY (batch_id, employee_id),
    FOREIGN KEY (org_id, batch_id) REFERENCES import_batches (org_id, id),
    FOREIGN KEY (org_id, employee_id) REFERENCES employees (org_id, id)
);

-- +goose Down
DROP TABLE imported_employees;
DROP TABLE import_batches;
