package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestLoadServiceKeepsSettingsWithoutAnEnvTag(t *testing.T) {
	type keySettings struct {
		TeamID string
		KeyID  string `env:"TEST_KEY_ID"`
	}
	type settings struct{ Key keySettings }
	t.Setenv("TEST_KEY_ID", "key")

	actual, err := loadService(func(s settings) (*settings, error) { return &s, nil }, settings{Key: keySettings{TeamID: "team"}})

	require.NoError(t, err)
	assert.Equal(t, keySettings{TeamID: "team", KeyID: "key"}, actual.Key)
}
