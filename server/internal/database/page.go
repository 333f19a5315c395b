package database

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"strings"

	"gorm.io/gorm"

	"daymark/server/internal/apperror"
)

const defaultPageLimit = 100

// ErrInvalidCursor reports a cursor that the list did not issue.
var ErrInvalidCursor = apperror.NewInvalidField("cursor", "must be the nextCursor of an earlier page")

// PageRequest holds the optional cursor and limit parameters of a list operation.
type PageRequest struct {
	Cursor *string
	Limit  *int
}

// GetLimit returns the requested limit, or the default.
func (r PageRequest) GetLimit() int {
	if r.Limit == nil {
		return defaultPageLimit
	}
	return *r.Limit
}

// Page is one page of a list. NextCursor is nil on the last page.
type Page[T any] struct {
	Items      []T
	NextCursor *string
}

// Keyset defines the order of a list.
type Keyset[T any] struct {
	// Columns are non-null and together unique, such as {"name", "id"}.
	Columns    []string
	Descending bool
	// GetValues returns a row's values of Columns as PostgreSQL parses them; times in RFC3339Nano.
	GetValues func(row T) []string
}

// FindPage orders query by keyset and returns the page that request asks for.
func FindPage[T any](query *gorm.DB, request PageRequest, keyset Keyset[T]) (Page[T], error) {
	comparison, direction := ">", " ASC"
	if keyset.Descending {
		comparison, direction = "<", " DESC"
	}
	if request.Cursor != nil {
		values, err := DecodeCursor[[]string](*request.Cursor)
		if err != nil || len(values) != len(keyset.Columns) {
			return Page[T]{}, ErrInvalidCursor
		}
		query = query.Where(fmt.Sprintf("(%s) %s ?", strings.Join(keyset.Columns, ", "), comparison), values)
	}
	for _, column := range keyset.Columns {
		query = query.Order(column + direction)
	}

	limit := request.GetLimit()
	rows := []T{}
	if err := query.Limit(limit + 1).Find(&rows).Error; err != nil {
		if request.Cursor != nil && hasClass(err, classDataException) {
			return Page[T]{}, ErrInvalidCursor
		}
		return Page[T]{}, fmt.Errorf("find page: %w", err)
	}
	if len(rows) <= limit {
		return Page[T]{Items: rows}, nil
	}
	nextCursor, err := EncodeCursor(keyset.GetValues(rows[limit-1]))
	return Page[T]{Items: rows[:limit], NextCursor: &nextCursor}, err
}

// EncodeCursor returns position as an opaque, URL-safe cursor.
func EncodeCursor(position any) (string, error) {
	encoded, err := json.Marshal(position)
	if err != nil {
		return "", fmt.Errorf("encode cursor: %w", err)
	}
	return base64.RawURLEncoding.EncodeToString(encoded), nil
}

// DecodeCursor reverses EncodeCursor, or returns ErrInvalidCursor.
func DecodeCursor[T any](cursor string) (T, error) {
	var position T
	decoded, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || json.Unmarshal(decoded, &position) != nil {
		return position, ErrInvalidCursor
	}
	return position, nil
}
