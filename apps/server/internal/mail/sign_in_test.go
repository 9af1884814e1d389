package mail_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/internal/mail"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func TestSignInMessageHasTheCodeAndItsLifetimeInBothParts(t *testing.T) {
	for locale, expectedLifetime := range map[openapi.Locale]string{"en": "10 minutes", "ko": "10분", "ja": "10分"} {
		message, err := mail.BuildSignInMessage("alice@example.com", "012345", 10*time.Minute, locale)

		require.NoError(t, err)
		assert.Contains(t, message.Subject, "012345")
		assert.Regexp(t, "(?s)012345.*"+expectedLifetime, message.Text)
		assert.Regexp(t, "(?s)012345.*"+expectedLifetime, message.HTML)
	}
}
