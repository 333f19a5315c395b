// Package changefeed pages through the rows of a table that changed since a cursor.
//
// Paging by time or by a sequence skips a row whose transaction commits after a later one's. So each
// row stores the transaction that last wrote it in change_xid, and a cursor holds a PostgreSQL
// snapshot. One pass returns the rows whose transactions committed between two snapshots. A row
// that is written during a pass belongs to the next one, and no pass waits for an open transaction.
package changefeed

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/database"
)

const defaultLimit = 1000

// Page is a part of the feed. NextCursor is never empty, so that a client can always resume.
type Page[T any] struct {
	Items      []T
	NextCursor string
	// HasMore is false once the client has every change committed before the request.
	HasMore bool
}

// position is the decoded form of a cursor.
type position struct {
	// DatabaseID identifies the cluster and database that issued the cursor. A restored dump has another.
	DatabaseID string `json:"databaseId"`
	// Since is the snapshot whose rows the client has. It is empty during the first pass.
	Since string `json:"since,omitempty"`
	// Until is the snapshot that ends the pass. It is empty between passes.
	Until string `json:"until,omitempty"`
	// LastXID and LastID identify the last row returned in the pass.
	LastXID uint64    `json:"lastXid,omitempty"`
	LastID  uuid.UUID `json:"lastId,omitzero"`
}

type changedRow[T any] struct {
	Row     T         `gorm:"embedded"`
	FeedXID uint64    `gorm:"column:feed_xid"`
	FeedID  uuid.UUID `gorm:"column:feed_id"`
}

// ReadPage returns a page of the organisation's rows of table that changed since the cursor, or of all
// its rows without a cursor. The table needs the columns org_id, id and change_xid.
func ReadPage[T any](db *gorm.DB, table string, orgID uuid.UUID, request database.PageRequest) (Page[T], error) {
	current, err := resumePass(db, request.Cursor)
	if err != nil {
		return Page[T]{}, err
	}

	query := selectRestOfPass(db.Table(table).Where("org_id = ?", orgID), current).
		Select("*, change_xid::text::bigint AS feed_xid, id AS feed_id")
	limit := defaultLimit
	if request.Limit != nil {
		limit = *request.Limit
	}
	var rows []changedRow[T]
	if err := query.Order("change_xid, id").Limit(limit + 1).Find(&rows).Error; err != nil {
		return Page[T]{}, fmt.Errorf("read changes of %s: %w", table, err)
	}

	isPassUnfinished := len(rows) > limit
	// A pass that began in an earlier request ends at an old snapshot, so a new pass must follow it.
	page := Page[T]{HasMore: isPassUnfinished || current.LastID != uuid.Nil}
	next := position{DatabaseID: current.DatabaseID, Since: current.Until}
	if isPassUnfinished {
		rows = rows[:limit]
		next = current
		next.LastXID, next.LastID = rows[limit-1].FeedXID, rows[limit-1].FeedID
	}
	page.Items = make([]T, len(rows))
	for index, row := range rows {
		page.Items[index] = row.Row
	}
	page.NextCursor, err = database.EncodeCursor(next)
	return page, err
}

// selectRestOfPass restricts query to the rows of the pass that follow current. It sets one lower
// bound on change_xid, from which the index scan starts.
func selectRestOfPass(query *gorm.DB, current position) *gorm.DB {
	if current.LastID != uuid.Nil {
		query = query.Where("(change_xid, id) > (?::text::xid8, ?)", fmt.Sprint(current.LastXID), current.LastID)
	} else if current.Since != "" {
		query = query.Where("change_xid >= pg_snapshot_xmin(?::text::pg_snapshot)", current.Since)
	}
	// The first pass has no upper bound: rows restored from a dump carry another cluster's transaction ids.
	if current.Since == "" {
		return query
	}
	return query.Where(`NOT pg_visible_in_snapshot(change_xid, ?::text::pg_snapshot)
		AND pg_visible_in_snapshot(change_xid, ?::text::pg_snapshot)`, current.Since, current.Until)
}

// resumePass returns the position to read from, and starts a pass if the cursor is between two.
func resumePass(db *gorm.DB, cursor *string) (position, error) {
	current, err := decodeCursor(cursor)
	if err != nil {
		return position{}, err
	}

	var state struct {
		Snapshot     string
		DatabaseID   string
		IsFromFuture bool
	}
	err = db.Raw(`SELECT snapshot::text, coalesce(greatest(
			pg_snapshot_xmax(nullif(?, '')::pg_snapshot), pg_snapshot_xmax(nullif(?, '')::pg_snapshot)
		) > pg_snapshot_xmax(snapshot), false) AS is_from_future,
		(SELECT system_identifier || ':' || oid FROM pg_control_system(), pg_database WHERE datname = current_database()) AS database_id
		FROM pg_current_snapshot() AS snapshot`, current.Since, current.Until).Scan(&state).Error
	if database.IsDataException(err) {
		return position{}, database.ErrInvalidCursor
	}
	if err != nil {
		return position{}, fmt.Errorf("read current snapshot: %w", err)
	}

	// A cursor from another database, or ahead of this one, was issued before a restore, so the feed starts again.
	if current.DatabaseID != state.DatabaseID || state.IsFromFuture {
		return position{DatabaseID: state.DatabaseID, Until: state.Snapshot}, nil
	}
	if current.Until == "" {
		current.Until = state.Snapshot
	}
	return current, nil
}

func decodeCursor(cursor *string) (position, error) {
	if cursor == nil {
		return position{}, nil
	}
	decoded, err := database.DecodeCursor[position](*cursor)
	if err != nil || decoded.Since+decoded.Until == "" {
		return position{}, database.ErrInvalidCursor
	}
	return decoded, nil
}
