package database

import (
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"daymark/server/internal/apperror"
)

// SQLSTATE codes and classes.
const (
	classConnectionException   = "08"
	classDataException         = "22"
	codeForeignKeyViolation    = "23503"
	codeUniqueViolation        = "23505"
	classTransactionRollback   = "40"
	classInsufficientResources = "53"
	classOperatorIntervention  = "57"
)

// IsUniqueViolation reports whether err violates the named unique constraint or index.
func IsUniqueViolation(err error, constraint string) bool {
	return isViolation(err, codeUniqueViolation, constraint)
}

// IsForeignKeyViolation reports whether err violates the named foreign key.
func IsForeignKeyViolation(err error, constraint string) bool {
	return isViolation(err, codeForeignKeyViolation, constraint)
}

// IsDataException reports whether PostgreSQL refused a value, such as text that does not parse as its type.
func IsDataException(err error) bool {
	return hasClass(err, classDataException)
}

// IsTransient reports whether err is a database failure that a retry can outlast, such as a
// restart or a deadlock.
func IsTransient(err error) bool {
	var connectError *pgconn.ConnectError
	var networkError net.Error
	return errors.As(err, &connectError) || errors.As(err, &networkError) ||
		errors.Is(err, driver.ErrBadConn) || errors.Is(err, io.ErrUnexpectedEOF) ||
		hasClass(err, classConnectionException) || hasClass(err, classTransactionRollback) ||
		hasClass(err, classInsufficientResources) || hasClass(err, classOperatorIntervention)
}

// TranslateNotFound replaces gorm.ErrRecordNotFound with a 404 that names the resource, and
// returns any other value, nil included, unchanged.
func TranslateNotFound(err error, resource string) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return apperror.NewNotFound(resource)
	}
	return err
}

func isViolation(err error, code, constraint string) bool {
	var pgError *pgconn.PgError
	return errors.As(err, &pgError) && pgError.Code == code && pgError.ConstraintName == constraint
}

func hasClass(err error, class string) bool {
	var pgError *pgconn.PgError
	return errors.As(err, &pgError) && strings.HasPrefix(pgError.Code, class)
}
