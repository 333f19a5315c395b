package database

import (
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"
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
	classSystemError           = "58"
	codeReadOnlyTransaction    = "25006"
)

var (
	// connectionErrors end a statement whose connection has failed. database/sql returns ErrTxDone
	// after it has rolled back a transaction whose context expired.
	connectionErrors = []error{driver.ErrBadConn, sql.ErrConnDone, sql.ErrTxDone, io.ErrUnexpectedEOF}
	transientStates  = []string{
		classConnectionException, classTransactionRollback, classInsufficientResources,
		classOperatorIntervention, classSystemError, codeReadOnlyTransaction,
	}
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
// restart, a failover, a full disk or a deadlock.
func IsTransient(err error) bool {
	var connectError *pgconn.ConnectError
	var networkError net.Error
	return errors.As(err, &connectError) || errors.As(err, &networkError) || pgconn.SafeToRetry(err) ||
		slices.ContainsFunc(connectionErrors, func(target error) bool { return errors.Is(err, target) }) ||
		slices.ContainsFunc(transientStates, func(state string) bool { return hasClass(err, state) })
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
