-- +goose Up
CREATE TABLE mark_requests (
    id               uuid PRIMARY KEY,
    org_id           uuid NOT NULL,
    employee_id      uuid NOT NULL,
    type             text NOT NULL CHECK (type IN ('in', 'out')),
    at               timestamptz NOT NULL,
    work_date        date NOT NULL,
    reason           text NOT NULL CHECK (reason <> ''),
    status           text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected')),
    rejection_reason text,
    created_at       timestamptz NOT NULL,
    decided_by       uuid,
    decided_at       timestamptz,
    FOREIGN KEY (org_id, employee_id) REFERENCES employees (org_id, id),
    FOREIGN KEY (org_id, decided_by) REFERENCES users (org_id, id)
);

CREATE UNIQUE INDEX mark_requests_pending_key ON mark_requests (employee_id, at) WHERE status = 'pending';
CREATE INDEX mark_requests_employee_idx ON mark_requests (employee_id, work_date);
CREATE INDEX mark_requests_status_idx ON mark_requests (org_id, status, at, id);

-- +goose Down
DROP TABLE mark_requests;
