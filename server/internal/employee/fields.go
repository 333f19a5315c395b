// Package employee manages the directory of employees, with their status and PIN history.
package employee

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/go-playground/validator/v10"
	"golang.org/x/text/unicode/norm"
)

const maxNameLength = 100

// NameRule states what IsValidName requires, as a continuation of the field's name.
const NameRule = "must have 1–100 characters, all of them readable"

var (
	codePattern    = regexp.MustCompile(`^[A-Za-z0-9]{1,20}$`)
	fieldValidator = validator.New()
)

// NormaliseText composes accents and reduces each run of white space to one space, so that text
// which looks the same compares equal.
func NormaliseText(text string) string {
	return norm.NFC.String(strings.Join(strings.Fields(text), " "))
}

// IsValidCode reports whether code is 1–20 ASCII letters and digits.
func IsValidCode(code string) bool {
	return codePattern.MatchString(code)
}

// IsValidName reports whether name has 1–100 characters and none is unreadable.
func IsValidName(name string) bool {
	return name != "" && utf8.RuneCountInString(name) <= maxNameLength && !strings.ContainsFunc(name, isUnreadable)
}

// IsValidEmail reports whether email is empty or one e-mail address.
func IsValidEmail(email string) bool {
	return fieldValidator.Var(email, "omitempty,max=254,email") == nil && !strings.ContainsFunc(email, isUnreadable)
}

// isUnreadable matches control characters, and the replacement character that a program leaves
// where it has lost a letter.
func isUnreadable(character rune) bool {
	return unicode.IsControl(character) || character == unicode.ReplacementChar
}
