-- +goose Up
-- The outbox. A row stays until its handler succeeds, so Redis holds nothing that can be lost.
CREATE TABLE jobs (
    id            uuid PRIMARY KEY,
    kind          text NOT NULL,
    payload       jsonb NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    run_at        timestamptz NOT NULL,
    -- Until then the job is in Redis or running, and is not relayed again.
    leased_until  timestamptz,
    is_running    boolean NOT NULL DEFAULT false,
    last_error    text,
    failed_at     timestamptz,
    created_at    timestamptz NOT NULL
);

CREATE INDEX jobs_run_at_idx ON jobs (run_at) WHERE failed_at IS NULL;

CREATE TABLE job_schedules (
    name        text PRIMARY KEY,
    next_run_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE job_schedules;
DROP TABLE jobs;
