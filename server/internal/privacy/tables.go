package privacy

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// ownedTablesSQL lists the tables that have a column, each before the tables that it refers to.
// A table's depth is its longest chain of foreign keys.
const ownedTablesSQL = `
WITH RECURSIVE chains (table_oid, path) AS (
	SELECT oid, ARRAY[oid] FROM pg_class WHERE relkind = 'r' AND relnamespace = to_regnamespace(current_schema())
	UNION
	SELECT conrelid, path || conrelid FROM chains JOIN pg_constraint ON confrelid = table_oid WHERE conrelid <> ALL (path)
)
SELECT table_oid::regclass::text FROM chains JOIN pg_attribute ON attrelid = table_oid AND attname = ?
GROUP BY table_oid ORDER BY max(cardinality(path)) DESC, table_oid`

// deleteOwnedRows deletes the rows whose ownerColumn is ownerID from every table with that column.
// The tables come from the catalogue, so a new table needs no change here.
func deleteOwnedRows(db *gorm.DB, ownerColumn string, ownerID uuid.UUID) error {
	var tables []string
	if err := db.Raw(ownedTablesSQL, ownerColumn).Scan(&tables).Error; err != nil {
		return fmt.Errorf("list tables with column %s: %w", ownerColumn, err)
	}
	for _, table := range tables {
		statement := fmt.Sprintf("DELETE FROM %[1]s WHERE ctid = ANY (ARRAY(SELECT ctid FROM %[1]s WHERE %[2]s = ? LIMIT ?))", table, ownerColumn)
		for hasRows := true; hasRows; {
			result := db.Exec(statement, ownerID, batchSize)
			if result.Error != nil {
				return fmt.Errorf("delete from %s: %w", table, result.Error)
			}
			hasRows = result.RowsAffected > 0
		}
	}
	return nil
}
