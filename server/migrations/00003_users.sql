-- +goose Up
CREATE TABLE users (
    id            uuid PRIMARY KEY,
    org_id        uuid NOT NULL REFERENCES organisations (id),
    role          text NOT NULL CHECK (role IN ('admin', 'employee')),
    employee_id   uuid,
    email         text NOT NULL,
    password_hash text NOT NULL,
    created_at    timestamptz NOT NULL,
    -- A removed user keeps the row, because corrections name their author.
    removed_at    timestamptz,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, employee_id) REFERENCES employees (org_id, id)
);

CREATE UNIQUE INDEX users_email_key ON users (email) WHERE removed_at IS NULL;
CREATE UNIQUE INDEX users_employee_key ON users (employee_id) WHERE removed_at IS NULL;

CREATE TABLE sessions (
    id                  uuid PRIMARY KEY,
    org_id              uuid NOT NULL,
    user_id             uuid NOT NULL,
    token_hash          text NOT NULL,
    previous_token_hash text,
    created_at          timestamptz NOT NULL,
    expires_at          timestamptz NOT NULL,
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id)
);

CREATE INDEX sessions_user_id_idx ON sessions (user_id);

-- +goose Down
DROP TABLE sessions;
DROP TABLE users;
