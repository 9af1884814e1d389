package text

import (
	"crypto/rand"
	"math/big"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// Alphabets for GenerateCode.
const (
	DigitAlphabet = "0123456789"
	// UnambiguousAlphabet leaves out 0, O, 1 and I.
	UnambiguousAlphabet = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
)

// GenerateCode returns length cryptographically random characters of alphabet.
func GenerateCode(alphabet string, length int) string {
	code := make([]byte, length)
	for i := range code {
		// rand.Reader never returns an error.
		index, _ := rand.Int(rand.Reader, big.NewInt(int64(len(alphabet))))
		code[i] = alphabet[index.Int64()]
	}
	return string(code)
}

// NormalizeCode removes the differences between a typed code and the generated one:
// case, spaces, hyphens and full-width forms.
func NormalizeCode(input string) string {
	// A Japanese keyboard enters the prolonged sound mark for the hyphen key.
	const prolongedSoundMark = 'ー'
	return strings.Map(func(r rune) rune {
		if unicode.In(r, unicode.White_Space, unicode.Dash, unicode.Cf) || r == prolongedSoundMark {
			return -1
		}
		return unicode.ToUpper(r)
	}, norm.NFKC.String(input))
}
