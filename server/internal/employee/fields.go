// Package employee manages the directory of employees, with their status and PIN history.
package employee

import (
	"regexp"
	"unicode/utf8"

	"github.com/go-playground/validator/v10"

	"daymark/server/internal/usertext"
)

const maxNameLength = 100

// NameRule states what IsValidName requires, as a continuation of the field's name.
const NameRule = "must have 1–100 characters, all of them readable"

var (
	codePattern    = regexp.MustCompile(`^[A-Za-z0-9]{1,20}$`)
	fieldValidator = validator.New()
)

// IsValidCode reports whether code is 1–20 ASCII letters and digits.
func IsValidCode(code string) bool {
	return codePattern.MatchString(code)
}

// IsValidName reports whether name has 1–100 characters and none is unreadable.
func IsValidName(name string) bool {
	return name != "" && utf8.RuneCountInString(name) <= maxNameLength && usertext.IsReadable(name)
}

// IsValidEmail reports whether email is empty or one e-mail address.
func IsValidEmail(email string) bool {
	return fieldValidator.Var(email, "omitempty,max=254,email") == nil && usertext.IsReadable(email)
}
