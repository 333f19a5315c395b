// Package usertext holds the rules that the names of employees and sites share.
package usertext

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// Normalize composes accents, trims the zero-width characters that come with pasted text, and reduces
// each run of white space to one space, so that text which looks the same compares equal.
func Normalize(text string) string {
	trimmed := strings.TrimFunc(text, func(character rune) bool {
		return unicode.IsSpace(character) || unicode.Is(unicode.Cf, character)
	})
	return norm.NFC.String(strings.Join(strings.Fields(trimmed), " "))
}

// IsReadable is false for text with a control character, or with the replacement character that a
// program leaves where it has lost a letter.
func IsReadable(text string) bool {
	return !strings.ContainsFunc(text, func(character rune) bool {
		return unicode.IsControl(character) || character == unicode.ReplacementChar
	})
}
