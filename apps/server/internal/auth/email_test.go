package auth_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/auth"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func TestParseEmailCanonicalizesTypedAddresses(t *testing.T) {
	for _, input := range []string{"a+b@example.com", " A+B@Example.com\n", "ａ＋ｂ＠ｅｘａｍｐｌｅ．ｃｏｍ", "\u200ba+b@example.com\u00a0"} {
		actual, err := auth.ParseEmail(input)

		require.NoError(t, err, input)
		assert.Equal(t, "a+b@example.com", actual)
	}
}

func TestParseEmailRefusesAnythingButOneAddress(t *testing.T) {
	for _, input := range []string{
		"", "alice", "alice@", "alice@example", "alice@example.", "a lice@example.com", "alice@[192.0.2.1]",
		"Alice <alice@example.com>", "a@example.com,b@example.com", "a@example.com\r\nBcc: b@example.com",
		strings.Repeat("a", 250) + "@example.com",
	} {
		_, err := auth.ParseEmail(input)

		assert.True(t, apperror.HasCode(err, openapi.ErrorCodeInvalidEmail), input)
	}
}
