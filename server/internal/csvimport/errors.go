package csvimport

import "daymark/server/internal/apperror"

// The limits of one import.
const (
	MaxRowCount  = 2000
	MaxFileBytes = 5 << 20
)

// The reasons for which a whole file is refused.
var (
	ErrFileTooLarge = apperror.New(apperror.TooLarge, "import_file_too_large",
		"The file is larger than the limit of 5 MB")
	ErrNotUTF8 = apperror.New(apperror.Invalid, "import_not_utf8",
		`The file is not CSV text in UTF-8. Save it as "CSV UTF-8" and try again`)
	ErrEmpty = apperror.New(apperror.Invalid, "import_empty",
		"The file has no employee rows")
	ErrCodeColumnMissing = apperror.New(apperror.Invalid, "import_code_column_missing",
		`The file has no "code" column. Its header row must name the columns code, name, email and site`)
	ErrNameColumnMissing = apperror.New(apperror.Invalid, "import_name_column_missing",
		`The file has no "name" column. Its header row must name the columns code, name, email and site`)
	ErrDuplicateColumn = apperror.New(apperror.Invalid, "import_duplicate_column",
		"The file has two columns with the same header")
	ErrUnclosedQuote = apperror.New(apperror.Invalid, "import_unclosed_quote",
		"The file has an unclosed quote")
	ErrTooManyRows = apperror.New(apperror.Invalid, "import_too_many_rows",
		"The file has more than the limit of 2,000 rows. Split it into smaller files")
)

// ErrAlreadyCommitted answers a commit that repeats a batch id.
var ErrAlreadyCommitted = apperror.New(apperror.Conflict, "import_already_committed",
	"This import was already committed. Issue its PINs again to read them")
