package text_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/text"
)

var nameRule = text.NameRule{MinLength: 1, MaxLength: 30, ErrorCode: openapi.ErrorCodeInvalidTeamName}

func TestNormalizedNameIsComposedWithoutExtraSpacesOrControlCharacters(t *testing.T) {
	for input, expected := range map[string]string{
		"\t Ada \n Lovelace \n": "Ada Lovelace",
		"山田\u3000太郎":            "山田 太郎",
		"Jose\u0301":            "José",
		"a\x00b\u202ec\u200bd":  "abcd",
		"👩\u200d💻":              "👩\u200d💻",
		"\u3164\u200d\u3164":    "",
	} {
		assert.Equal(t, expected, text.NormalizeName(input))
	}
}

func TestNormalizedCodeIgnoresCaseSeparatorsAndWidth(t *testing.T) {
	for _, input := range []string{"ABCD2345", " abcd-2345\n", "ａｂｃｄ　２３４５", "ABCDー2345", "AB\u00a0CD–23\u200b45"} {
		assert.Equal(t, "ABCD2345", text.NormalizeCode(input), input)
	}
}

func TestGeneratedCodeUsesTheWholeAlphabet(t *testing.T) {
	digits := []byte(text.GenerateCode(text.DigitAlphabet, 2000))

	slices.Sort(digits)

	assert.Equal(t, "0123456789", string(slices.Compact(digits)))
}

func TestOffensiveNamesAreRefused(t *testing.T) {
	for _, name := range []string{
		"shit", "SH1T happens", "TeamShit", "s.h.i.t", "ｓｈｉｔ", "shít", "shit99", "sh\u200dit",
		"motherfucker", "Nazis", "씨발놈", "お前死ね",
	} {
		_, err := nameRule.ParsePublic(name)

		assert.True(t, apperror.HasCode(err, openapi.ErrorCodeNameNotAllowed), name)
	}
}

func TestOrdinaryNamesThatContainAnOffensiveTermAreAllowed(t *testing.T) {
	for _, name := range []string{
		"Scunthorpe", "Yoshito Matsushita", "Nazir", "Hancock", "Dick Grune", "Cassandra", "Assembly Class",
		"Therapist", "Grape", "Penistone", "Spice", "Analytics", "Kike García", "Team A55", "시발점", "やさしね", "Shiitake",
	} {
		_, err := nameRule.ParsePublic(name)

		assert.NoError(t, err, name)
	}
}
