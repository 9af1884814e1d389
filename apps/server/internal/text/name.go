// Package text normalizes the names and codes that people type.
package text

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// NameRule is the length range of one kind of name, in characters.
type NameRule struct {
	MinLength int
	MaxLength int
	// ErrorCode is reported for a name outside the range.
	ErrorCode openapi.ErrorCode
}

// Parse normalizes input and checks its length.
func (r NameRule) Parse(input string) (string, error) {
	name := NormalizeName(input)
	if length := utf8.RuneCountInString(name); length < r.MinLength || length > r.MaxLength {
		return "", apperror.New(r.ErrorCode,
			"invalid name length %d: expected %d-%d characters", length, r.MinLength, r.MaxLength)
	}
	return name, nil
}

// ParsePublic is Parse for a name that other users see. It also refuses offensive names.
func (r NameRule) ParsePublic(input string) (string, error) {
	name, err := r.Parse(input)
	if err != nil {
		return "", err
	}
	if isOffensive(name) {
		return "", apperror.New(openapi.ErrorCodeNameNotAllowed, "name contains an offensive term")
	}
	return name, nil
}

// NormalizeName returns input in NFC, trimmed, with single spaces between words and without
// control characters. A name with no visible character becomes empty.
func NormalizeName(input string) string {
	name := strings.Join(strings.Fields(strings.Map(dropControlCharacter, input)), " ")
	if !strings.ContainsFunc(name, isVisible) {
		return ""
	}
	return norm.NFC.String(name)
}

// Truncate returns at most the first maxLength characters of value.
func Truncate(value string, maxLength int) string {
	if utf8.RuneCountInString(value) <= maxLength {
		return value
	}
	return string([]rune(value)[:maxLength])
}

// dropControlCharacter keeps the joiners, which emoji and several scripts need.
func dropControlCharacter(r rune) rune {
	const zeroWidthSpace, byteOrderMark = '\u200b', '\ufeff'
	isControl := unicode.In(r, unicode.Cc, unicode.Bidi_Control) && !unicode.IsSpace(r)
	if isControl || r == zeroWidthSpace || r == byteOrderMark {
		return -1
	}
	return r
}

func isVisible(r rune) bool {
	return !unicode.In(r, unicode.Z, unicode.Cf, unicode.Mn, unicode.Other_Default_Ignorable_Code_Point)
}
