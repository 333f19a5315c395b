-- +goose Up
CREATE TABLE enrollments (
    id          uuid PRIMARY KEY,
    org_id      uuid NOT NULL,
    user_id     uuid NOT NULL,
    employee_id uuid NOT NULL,
    -- Null when the enrollment created its employee.
    match_field text CHECK (match_field IN ('email', 'code')),
    name        text NOT NULL,
    code        text NOT NULL,
    site_id     uuid NOT NULL,
    -- The hash of the entered PIN for employee_id.
    pin_hash    text NOT NULL,
    photo_ref   text NOT NULL,
    status      text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected')),
    created_at  timestamptz NOT NULL,
    decided_by  uuid,
    decided_at  timestamptz,
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id),
    FOREIGN KEY (org_id, employee_id) REFERENCES employees (org_id, id),
    FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id),
    FOREIGN KEY (org_id, decided_by) REFERENCES users (org_id, id)
);

CREATE UNIQUE INDEX enrollments_pending_user_key ON enrollments (user_id) WHERE status = 'pending';
CREATE INDEX enrollments_user_idx ON enrollments (user_id, id);
CREATE INDEX enrollments_pending_idx ON enrollments (org_id, id) WHERE status = 'pending';

-- +goose Down
DROP TABLE enrollments;
