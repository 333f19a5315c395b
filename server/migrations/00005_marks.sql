-- +goose Up
CREATE TABLE marks (
    id                 uuid PRIMARY KEY,
    org_id             uuid NOT NULL,
    employee_id        uuid NOT NULL,
    site_id            uuid NOT NULL,
    type               text NOT NULL CHECK (type IN ('in', 'out')),
    reported_type      text NOT NULL CHECK (reported_type IN ('in', 'out')),
    type_fixed         boolean NOT NULL DEFAULT false,
    at                 timestamptz NOT NULL,
    received_at        timestamptz NOT NULL,
    work_date          date NOT NULL,
    shift_started_at   timestamptz NOT NULL,
    source             text NOT NULL CHECK (source IN ('station', 'employee', 'admin')),
    device_id          uuid,
    photo_ref          text,
    face_count         integer NOT NULL,
    offline            boolean NOT NULL DEFAULT false,
    voided             boolean NOT NULL DEFAULT false,
    -- A device id for a station's mark, otherwise a user id.
    created_by         uuid NOT NULL,
    reason             text,
    corrected_by       uuid,
    corrected_at       timestamptz,
    late_sync          boolean NOT NULL DEFAULT false,
    unverified_time    boolean NOT NULL DEFAULT false,
    type_changed       boolean NOT NULL DEFAULT false,
    clock_skew_seconds bigint,
    review_cause       text,
    needs_review       boolean NOT NULL DEFAULT false,
    -- The transaction that last wrote the row, which orders the change feed.
    change_xid         xid8 NOT NULL DEFAULT pg_current_xact_id(),
    CHECK ((source = 'station') = (device_id IS NOT NULL)),
    FOREIGN KEY (org_id, employee_id) REFERENCES employees (org_id, id),
    FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id),
    FOREIGN KEY (org_id, device_id) REFERENCES devices (org_id, id),
    FOREIGN KEY (org_id, corrected_by) REFERENCES users (org_id, id)
);

CREATE INDEX marks_employee_at_idx ON marks (employee_id, at);
CREATE INDEX marks_org_at_idx ON marks (org_id, at, id);
CREATE INDEX marks_change_idx ON marks (org_id, change_xid, id);
CREATE INDEX marks_review_idx ON marks (org_id, work_date) WHERE needs_review;
CREATE INDEX marks_photo_idx ON marks (org_id, received_at) WHERE photo_ref IS NOT NULL;
-- Without it, the foreign key reads all of an organisation's marks for each deleted user.
CREATE INDEX marks_corrected_by_idx ON marks (corrected_by) WHERE corrected_by IS NOT NULL;

-- The change feed carries no photos, so deleting one does not repeat its mark there.
CREATE TRIGGER marks_change_xid BEFORE UPDATE ON marks
    FOR EACH ROW WHEN (OLD.photo_ref IS NOT DISTINCT FROM NEW.photo_ref) EXECUTE FUNCTION set_change_xid();

-- One row per employee and work date with a non-voided mark. Rows are derived from marks in the
-- transaction that changes them, so that every reader of hours reads the same result.
CREATE TABLE work_days (
    org_id            uuid NOT NULL,
    employee_id       uuid NOT NULL,
    work_date         date NOT NULL,
    site_id           uuid NOT NULL,
    first_in          timestamptz,
    last_out          timestamptz,
    first_mark_at     timestamptz NOT NULL,
    last_mark_at      timestamptz NOT NULL,
    worked_seconds    integer NOT NULL,
    worked_hundredths integer NOT NULL,
    intervals         jsonb NOT NULL,
    missing_out_count integer NOT NULL,
    missing_in        boolean NOT NULL,
    long_interval     boolean NOT NULL,
    ambiguous_pairs   boolean NOT NULL,
    ends_with_in      boolean NOT NULL,
    closable_until    timestamptz,
    needs_review      boolean NOT NULL,
    -- Hides the day from review only until its open IN becomes a missing OUT.
    accepted_while_in boolean NOT NULL DEFAULT false,
    PRIMARY KEY (employee_id, work_date),
    FOREIGN KEY (org_id, employee_id) REFERENCES employees (org_id, id)
);

CREATE INDEX work_days_org_date_idx ON work_days (org_id, work_date);
CREATE INDEX work_days_review_idx ON work_days (org_id, work_date) WHERE needs_review;

CREATE TABLE corrections (
    id               uuid PRIMARY KEY,
    org_id           uuid NOT NULL,
    employee_id      uuid NOT NULL,
    action           text NOT NULL CHECK (action IN ('add', 'void', 'change_time', 'accept')),
    mark_id          uuid NOT NULL REFERENCES marks (id),
    replaced_mark_id uuid REFERENCES marks (id),
    reason           text CHECK (reason <> ''),
    created_by       uuid NOT NULL,
    created_at       timestamptz NOT NULL,
    CHECK (reason IS NOT NULL OR action = 'accept'),
    CHECK ((action = 'change_time') = (replaced_mark_id IS NOT NULL)),
    FOREIGN KEY (org_id, employee_id) REFERENCES employees (org_id, id),
    FOREIGN KEY (org_id, created_by) REFERENCES users (org_id, id)
);

CREATE INDEX corrections_org_idx ON corrections (org_id, created_at, id);
-- Without these, the foreign keys read every correction for each mark of an erased organisation.
CREATE INDEX corrections_mark_idx ON corrections (mark_id);
CREATE INDEX corrections_replaced_mark_idx ON corrections (replaced_mark_id) WHERE replaced_mark_id IS NOT NULL;

-- +goose Down
DROP TABLE corrections;
DROP TABLE work_days;
DROP TABLE marks;
