package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/internal/config"
)

var testFingerprint = strings.Repeat("AB:", 31) + "CD"

func parseWithSetting(name, value string) (config.Config, error) {
	variables := map[string]string{
		"PUBLIC_URL":    "https://api.example.com",
		"DATABASE_URL":  "postgres:///mossbit",
		"REDIS_URL":     "redis://redis.example.com",
		"JWT_SECRET":    strings.Repeat("s", 32),
		"SUPPORT_EMAIL": "support@example.com",

		"APNS_TEAM_ID":                  "ABCDE12345",
		"APP_STORE_BUNDLE_ID":           "app.mossbit",
		"APP_STORE_APP_ID":              "1234567890",
		"GOOGLE_PLAY_PACKAGE_NAME":      "app.mossbit",
		"GOOGLE_PLAY_CERT_FINGERPRINTS": testFingerprint,
	}
	variables[name] = value
	return config.Parse(variables)
}

func TestInvalidSettingIsNamed(t *testing.T) {
	for name, value := range map[string]string{
		"JWT_SECRET":             strings.Repeat("s", 31),
		"DATABASE_URL":           "",
		"PUBLIC_URL":             "api.example.com",
		"SUPPORT_EMAIL":          "support",
		"USER_EVENTS_PER_SECOND": "0",
		"APP_STORE_APP_ID":       "id1234567890",
		// The Play Console shows this SHA-1 length beside the SHA-256 fingerprint.
		"GOOGLE_PLAY_CERT_FINGERPRINTS": strings.Repeat("AB:", 19) + "CD",
	} {
		_, err := parseWithSetting(name, value)

		assert.ErrorContains(t, err, name)
	}
}

func TestTrailingSlashOfPublicURLIsRemoved(t *testing.T) {
	actual, err := parseWithSetting("PUBLIC_URL", "https://api.example.com/")

	require.NoError(t, err)
	assert.Equal(t, "https://api.example.com", actual.PublicURL)
}

func TestTrustedProxiesMayHaveSpacesAfterCommas(t *testing.T) {
	actual, err := parseWithSetting("TRUSTED_PROXIES", "10.0.0.0/8, 192.0.2.1")

	require.NoError(t, err)
	assert.Equal(t, []string{"10.0.0.0/8", "192.0.2.1"}, actual.TrustedProxies)
}

func TestFingerprintsMayBeLowercaseWithSpacesAfterCommas(t *testing.T) {
	actual, err := parseWithSetting("GOOGLE_PLAY_CERT_FINGERPRINTS", testFingerprint+", "+strings.ToLower(testFingerprint))

	require.NoError(t, err)
	assert.Equal(t, []string{testFingerprint, testFingerprint}, actual.Apps.CertificateFingerprints)
}
