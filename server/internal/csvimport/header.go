package csvimport

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"daymark/server/internal/usertext"
)

type column int

const (
	codeColumn column = iota
	nameColumn
	firstNameColumn
	lastNameColumn
	emailColumn
	siteColumn
)

// headerAliases lists the normalized headers of each column. When a file has several, the earliest
// alias is used.
var headerAliases = map[column][]string{
	codeColumn: {
		"code", "employeecode", "employeeid", "employeenumber", "employeeno", "empcode", "empid",
		"empnumber", "empno", "staffcode", "staffid", "staffnumber", "staffno", "personnelnumber",
		"payrollid", "payrollnumber", "badgeid", "badgenumber", "badge", "codigo", "codigodeempleado",
		"numerodeempleado", "id",
	},
	nameColumn: {
		"fullname", "employeename", "nombrecompleto", "nombreyapellidos", "name", "staffname",
		"displayname", "nombre",
	},
	firstNameColumn: {"firstname", "givenname", "forename", "legalfirstname", "first"},
	lastNameColumn:  {"lastname", "surname", "familyname", "legallastname", "last", "apellidos", "apellido"},
	emailColumn: {
		"email", "workemail", "companyemail", "businessemail", "emailaddress", "workemailaddress",
		"employeeemail", "mail", "correo", "correoelectronico",
	},
	siteColumn: {
		"site", "sitename", "location", "worklocation", "locationname", "branch", "branchname",
		"workplace", "office", "store", "sede", "centro", "centrodetrabajo", "sucursal", "ubicacion",
	},
}

// header maps each recognised column to its index in a record.
type header struct {
	indexes   map[column]int
	cellCount int
	// duplicateTitle is the title of a recognised column that appears twice.
	duplicateTitle string
}

func parseHeader(cells []string) header {
	titles := make([]string, len(cells))
	for index, cell := range cells {
		titles[index] = normalizeTitle(cell)
	}
	parsed := header{indexes: map[column]int{}, cellCount: len(cells)}
	for column, aliases := range headerAliases {
		for _, alias := range aliases {
			index := slices.Index(titles, alias)
			if index < 0 {
				continue
			}
			parsed.indexes[column] = index
			if slices.Contains(titles[index+1:], alias) {
				parsed.duplicateTitle = usertext.Normalize(cells[index])
			}
			break
		}
	}
	return parsed
}

// normalizeTitle keeps only unaccented lower-case letters and digits: "Employee #" becomes
// "employeenumber", and "E-mail" becomes "email".
func normalizeTitle(title string) string {
	decomposed := norm.NFD.String(strings.ReplaceAll(title, "#", "number"))
	return strings.Map(func(character rune) rune {
		if isAlphanumeric(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, decomposed)
}

func (h header) hasColumn(column column) bool {
	_, found := h.indexes[column]
	return found
}

func (h header) hasName() bool {
	return h.hasColumn(nameColumn) || h.hasColumn(firstNameColumn) && h.hasColumn(lastNameColumn)
}

func (h header) getCell(cells []string, column column) string {
	index, found := h.indexes[column]
	if !found || index >= len(cells) {
		return ""
	}
	return usertext.Normalize(cells[index])
}

// getName joins a first and a last name. Beside a surname column, "Name" can hold either the first
// name or the full name.
func (h header) getName(cells []string) string {
	name, lastName := h.getCell(cells, nameColumn), h.getCell(cells, lastNameColumn)
	if name == "" {
		return strings.TrimSpace(h.getCell(cells, firstNameColumn) + " " + lastName)
	}
	if h.hasColumn(firstNameColumn) || lastName == "" || name != lastName && containsWords(name, lastName) {
		return name
	}
	return name + " " + lastName
}

// containsWords reports whether text has words in any letter case, and not as a part of longer words.
func containsWords(text, words string) bool {
	padWords := func(source string) string {
		isSeparator := func(character rune) bool { return !isAlphanumeric(character) }
		return " " + strings.Join(strings.FieldsFunc(strings.ToLower(source), isSeparator), " ") + " "
	}
	return strings.Contains(padWords(text), padWords(words))
}

// isRepeatedIn reports whether cells are the header again, as in two exports joined into one file.
func (h header) isRepeatedIn(cells []string) bool {
	return slices.Contains(headerAliases[codeColumn], normalizeTitle(h.getCell(cells, codeColumn))) &&
		parseHeader(cells).hasName()
}
