-- +goose Up
CREATE TABLE webhooks (
    id          uuid PRIMARY KEY,
    org_id      uuid NOT NULL REFERENCES organisations (id),
    url         text NOT NULL,
    -- A JSON array of event names.
    events      jsonb NOT NULL CHECK (jsonb_array_length(events) > 0),
    is_enabled  boolean NOT NULL,
    -- The signing secret is derived from this and PIN_SECRET, and is never stored.
    secret_salt text NOT NULL,
    created_at  timestamptz NOT NULL,
    UNIQUE (org_id, id)
);

-- The outbox of each webhook while a row is pending, and its log afterwards.
CREATE TABLE webhook_deliveries (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sequence        bigint GENERATED ALWAYS AS IDENTITY,
    org_id          uuid NOT NULL,
    webhook_id      uuid NOT NULL,
    event           text NOT NULL,
    -- The mark, employee or device; the webhook itself for a test.
    resource_id     uuid NOT NULL,
    status          text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'delivered', 'failed')),
    attempt_count   integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL DEFAULT 'epoch',
    last_attempt_at timestamptz,
    response_status integer,
    failure         text,
    created_at      timestamptz NOT NULL DEFAULT now(),
    FOREIGN KEY (org_id, webhook_id) REFERENCES webhooks (org_id, id) ON DELETE CASCADE
);

CREATE INDEX webhook_deliveries_log_idx ON webhook_deliveries (webhook_id, sequence);
CREATE INDEX webhook_deliveries_due_idx ON webhook_deliveries (webhook_id, next_attempt_at, sequence)
    WHERE status = 'pending';
-- now() is constant in a transaction, so its several updates of one row make one delivery.
CREATE UNIQUE INDEX webhook_deliveries_cause_key ON webhook_deliveries (webhook_id, created_at, event, resource_id)
    WHERE status = 'pending';

-- A webhook has one job at a time, so a slow receiver occupies one worker.
CREATE UNIQUE INDEX jobs_webhook_key ON jobs (payload) WHERE kind = 'webhook:deliver' AND failed_at IS NULL;

-- +goose StatementBegin
CREATE FUNCTION record_webhook_event(event_org_id uuid, event_name text, event_resource_id uuid)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO webhook_deliveries (org_id, webhook_id, event, resource_id)
    SELECT org_id, id, event_name, event_resource_id FROM webhooks
    WHERE org_id = event_org_id AND is_enabled AND events ? event_name
    -- The lock skips a webhook that is being deleted, whose foreign key would fail the cause.
    FOR KEY SHARE
    ON CONFLICT DO NOTHING;
END
$$;

CREATE FUNCTION record_row_event() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM record_webhook_event(NEW.org_id, TG_ARGV[0], NEW.id);
    RETURN NULL;
END
$$;
-- +goose StatementEnd

-- Triggers cover every write path and add no round trip to a mark.
CREATE TRIGGER marks_created_event AFTER INSERT ON marks
    FOR EACH ROW EXECUTE FUNCTION record_row_event('mark.created');

CREATE TRIGGER marks_voided_event AFTER UPDATE ON marks
    FOR EACH ROW WHEN (NEW.voided AND NOT OLD.voided)
    EXECUTE FUNCTION record_row_event('mark.voided');

CREATE TRIGGER marks_updated_event AFTER UPDATE ON marks
    FOR EACH ROW WHEN (NOT NEW.voided AND (OLD.voided OR OLD.type <> NEW.type OR OLD.work_date <> NEW.work_date))
    EXECUTE FUNCTION record_row_event('mark.updated');

CREATE TRIGGER employees_created_event AFTER INSERT ON employees
    FOR EACH ROW EXECUTE FUNCTION record_row_event('employee.created');

CREATE TRIGGER employees_updated_event AFTER UPDATE OF code, name, email, site_id, photo_ref, status ON employees
    FOR EACH ROW WHEN (
        (OLD.code, OLD.name, OLD.email, OLD.site_id, OLD.photo_ref, OLD.status) IS DISTINCT FROM
        (NEW.code, NEW.name, NEW.email, NEW.site_id, NEW.photo_ref, NEW.status))
    EXECUTE FUNCTION record_row_event('employee.updated');

CREATE TRIGGER devices_paired_event AFTER INSERT ON devices
    FOR EACH ROW EXECUTE FUNCTION record_row_event('station.status_changed');

CREATE TRIGGER devices_status_event AFTER UPDATE OF status ON devices
    FOR EACH ROW WHEN (OLD.status <> NEW.status)
    EXECUTE FUNCTION record_row_event('station.status_changed');

-- +goose Down
DROP FUNCTION record_row_event CASCADE;
DROP FUNCTION record_webhook_event;
DROP INDEX jobs_webhook_key;
DROP TABLE webhook_deliveries;
DROP TABLE webhooks;
