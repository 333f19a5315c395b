-- +goose Up
-- One row for each erased organisation, with nothing that identifies it. It tells a database whose
-- organisations were all erased from one that never had any.
CREATE TABLE org_erasures (
    erased_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE org_erasures;
