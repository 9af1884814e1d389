package i18n

import (
	"encoding/json"
	"io/fs"
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func listMessageIDs(t *testing.T, path string) []string {
	t.Helper()
	content, err := messageFiles.ReadFile(path)
	require.NoError(t, err)
	var messages map[string]any
	require.NoError(t, json.Unmarshal(content, &messages))
	return slices.Sorted(maps.Keys(messages))
}

func TestEveryMessageIsTranslated(t *testing.T) {
	paths, err := fs.Glob(messageFiles, "messages/*.en.json")
	require.NoError(t, err)
	require.NotEmpty(t, paths)

	for _, path := range paths {
		for _, suffix := range []string{".ko.json", ".ja.json"} {
			assert.Equal(t, listMessageIDs(t, path), listMessageIDs(t, strings.TrimSuffix(path, ".en.json")+suffix))
		}
	}
}

func TestParamsStayLiteralText(t *testing.T) {
	actual := Translate(openapi.LocaleEn, "auth.signInCode.subject", Params{"Code": "<b>{{.Code}}"})

	assert.Equal(t, "<b>{{.Code}} is your Mossbit code", actual)
}
