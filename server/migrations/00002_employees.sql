-- +goose Up
CREATE TABLE employees (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations (id),
    site_id uuid NOT NULL,
    code text NOT NULL CHECK (code ~ '^[A-Za-z0-9]{1,20}$'),
    name text NOT NULL CHECK (name <> ''),
    email text,
    -- Lower-case hex of SHA-256(pinProof).
    pin_hash text NOT NULL,
    photo_ref text,
    status text NOT NULL CHECK (status IN ('pending', 'active', 'inactive', 'rejected')),
    -- The latest non-voided mark, so that Live and the roster do not read the marks table.
    last_mark_id uuid,
    last_mark_at timestamptz,
    last_mark_type text CHECK (last_mark_type IN ('in', 'out')),
    last_work_date date,
    last_shift_started_at timestamptz,
    -- The transaction that last wrote the row. Stations page their roster by it. It has no index,
    -- so that the update made by each mark stays a heap-only tuple update.
    change_xid xid8 NOT NULL DEFAULT pg_current_xact_id(),
    created_at timestamptz NOT NULL,
    UNIQUE (org_id, id),
    CONSTRAINT employees_site_fkey FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id)
) WITH (fillfactor = 80);

-- The C collation keeps lower() independent of the database's locale.
CREATE UNIQUE INDEX employees_code_key ON employees (org_id, lower(code COLLATE "C"));
CREATE INDEX employees_name_idx ON employees (org_id, name, id);

-- +goose StatementBegin
CREATE FUNCTION set_change_xid() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.change_xid := pg_current_xact_id();
    RETURN NEW;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER employees_change_xid BEFORE UPDATE ON employees
    FOR EACH ROW EXECUTE FUNCTION set_change_xid();

-- Each status and PIN that an employee has had, apart from the current pair.
CREATE TABLE employee_past_states (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    org_id uuid NOT NULL,
    employee_id uuid NOT NULL,
    status text NOT NULL,
    pin_hash text NOT NULL,
    valid_until timestamptz NOT NULL,
    FOREIGN KEY (org_id, employee_id) REFERENCES employees (org_id, id)
);

CREATE INDEX employee_past_states_lookup_idx ON employee_past_states (employee_id, valid_until, id);

-- +goose Down
DROP TABLE employee_past_states;
DROP TABLE employees;
DROP FUNCTION set_change_xid;
