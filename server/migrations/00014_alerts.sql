-- +goose Up
-- A period in which an active station sent no heartbeat.
CREATE TABLE station_outages (
    id           uuid PRIMARY KEY,
    org_id       uuid NOT NULL,
    device_id    uuid NOT NULL,
    last_seen_at timestamptz NOT NULL,
    detected_at  timestamptz NOT NULL,
    ended_at     timestamptz,
    FOREIGN KEY (org_id, device_id) REFERENCES devices (org_id, id)
);

CREATE UNIQUE INDEX station_outages_open_key ON station_outages (org_id, device_id) WHERE ended_at IS NULL;
CREATE INDEX lockouts_recent_idx ON lockouts (org_id, locked_at);

-- An organisation without a row has every alert off.
CREATE TABLE alert_settings (
    org_id         uuid PRIMARY KEY REFERENCES organisations (id),
    app_kinds      jsonb NOT NULL,
    email_kinds    jsonb NOT NULL,
    digest_hour    smallint NOT NULL CHECK (digest_hour BETWEEN 0 AND 23),
    language       text NOT NULL,
    last_mailed_at timestamptz
);

-- What has already been reported. The primary key is what raises each alert once.
CREATE TABLE alert_causes (
    org_id     uuid NOT NULL REFERENCES organisations (id),
    kind       text NOT NULL,
    key        text NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, kind, key)
);

CREATE TABLE alerts (
    id              uuid PRIMARY KEY,
    org_id          uuid NOT NULL REFERENCES organisations (id),
    -- Inserts hold the lock on alert_settings, so an organisation's alerts commit in this order.
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    kind            text NOT NULL,
    subject_count   integer NOT NULL,
    subjects        jsonb,
    digest          jsonb,
    is_in_app       boolean NOT NULL,
    is_mail_pending boolean NOT NULL,
    created_at      timestamptz NOT NULL
);

CREATE INDEX alerts_list_idx ON alerts (org_id, sequence_number) WHERE is_in_app;
CREATE INDEX alerts_mail_pending_idx ON alerts (org_id) WHERE is_mail_pending;

-- The newest alert that each administrator has read.
CREATE TABLE alert_reads (
    user_id         uuid PRIMARY KEY,
    org_id          uuid NOT NULL,
    sequence_number bigint NOT NULL,
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id)
);

-- +goose Down
DROP TABLE alert_reads;
DROP TABLE alerts;
DROP TABLE alert_causes;
DROP TABLE alert_settings;
DROP INDEX lockouts_recent_idx;
DROP TABLE station_outages;
