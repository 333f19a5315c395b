-- +goose Up
CREATE TABLE pairing_codes (
    id         uuid PRIMARY KEY,
    org_id     uuid NOT NULL,
    site_id    uuid NOT NULL,
    -- Unique across organisations, because a phone sends nothing else. Expired rows are deleted.
    code       text NOT NULL UNIQUE CHECK (code ~ '^[0-9]{6}$'),
    name       text NOT NULL CHECK (name <> ''),
    expires_at timestamptz NOT NULL,
    used_at    timestamptz,
    CONSTRAINT pairing_codes_site_fkey FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id)
);

CREATE TABLE devices (
    id                   uuid PRIMARY KEY,
    org_id               uuid NOT NULL,
    site_id              uuid NOT NULL,
    pairing_code_id      uuid NOT NULL,
    name                 text NOT NULL CHECK (name <> ''),
    device_uid           text NOT NULL,
    model                text NOT NULL,
    status               text NOT NULL CHECK (status IN ('pairing', 'active', 'disabled', 'revoked')),
    -- Kept after revocation, so that the token is answered with 403 and not 401.
    token_hash           text NOT NULL UNIQUE,
    is_pin_key_pending   boolean NOT NULL DEFAULT false,
    created_at           timestamptz NOT NULL,
    last_seen_at         timestamptz,
    last_lockout_at      timestamptz,
    -- The station's report in its last heartbeat.
    queued_mark_count    integer NOT NULL DEFAULT 0,
    set_aside_mark_count integer NOT NULL DEFAULT 0,
    set_aside_marks      jsonb,
    clock_skew_seconds   bigint,
    battery_percent      integer,
    app_version          text,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, site_id) REFERENCES sites (org_id, id)
);

-- Each status that a station has had, apart from the current one.
CREATE TABLE device_past_statuses (
    id          bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    org_id      uuid NOT NULL,
    device_id   uuid NOT NULL,
    status      text NOT NULL,
    valid_until timestamptz NOT NULL,
    FOREIGN KEY (org_id, device_id) REFERENCES devices (org_id, id)
);

CREATE INDEX device_past_statuses_lookup_idx ON device_past_statuses (device_id, valid_until, id);

CREATE TABLE lockouts (
    id          uuid NOT NULL,
    org_id      uuid NOT NULL,
    device_id   uuid NOT NULL,
    -- Null for an unknown code. The code is not stored: it may be a PIN typed at the wrong step.
    employee_id uuid,
    locked_at   timestamptz NOT NULL,
    PRIMARY KEY (device_id, id),
    FOREIGN KEY (org_id, device_id) REFERENCES devices (org_id, id),
    CONSTRAINT lockouts_employee_fkey FOREIGN KEY (org_id, employee_id) REFERENCES employees (org_id, id)
);

-- +goose Down
DROP TABLE lockouts;
DROP TABLE device_past_statuses;
DROP TABLE devices;
DROP TABLE pairing_codes;
