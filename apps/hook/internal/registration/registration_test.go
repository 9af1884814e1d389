package registration_test

import (
	"encoding/json"
	"io/fs"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/hook/internal/registration"
	"github.com/mossbit/mossbit/apps/hook/internal/testutil"
)

const (
	mossbitHandler = `{"command": "'/bin/mossbit' hook codex 2>/dev/null", "timeout": 3}`
	mossbitGroup   = `{"hooks": [` + mossbitHandler + `]}`
	userGroup      = `{"hooks": [{"command": "notify-send mossbit"}]}`
	cleanSettings  = "{\n  \"model\": \"opus\"\n}\n"
)

var editedSettings = map[string]string{
	"clean":              cleanSettings,
	"CRLF":               strings.ReplaceAll(cleanSettings, "\n", "\r\n"),
	"byte order mark":    "\uFEFF" + cleanSettings,
	"one line":           `{"z":1.0,"a":"\u00e9"}`,
	"empty object":       "{}\n",
	"trailing comma":     "{\n\t\"model\": \"opus\",\n}",
	"final line comment": cleanSettings + "// no newline",
	"comments":           "// top\n{\n  /* first */ \"model\": \"opus\" // last\n  // more\n}\n",
	"other hooks":        "{\n  \"hooks\": {\n    \"Stop\": [\n      " + userGroup + " // mine\n    ]\n  }\n}\n",
}

func createRegistration(t *testing.T, content string) registration.Registration {
	t.Helper()
	return registration.Registration{
		SettingsPath: testutil.WriteFile(t, t.TempDir()+"/settings.json", content),
		EventNames:   []string{"Stop"},
		Handler:      registration.Handler{Command: "'/bin/mossbit' hook codex 2>/dev/null", Timeout: 3},
	}
}

// editSettings calls Register or Unregister, and returns the content of the file.
func editSettings(t *testing.T, subject registration.Registration, edit func() (bool, error)) string {
	t.Helper()
	_, err := edit()
	require.NoError(t, err)
	return testutil.ReadFile(t, subject.SettingsPath)
}

func TestRegisterFollowsTheIndentationAndLineEndingsOfTheFile(t *testing.T) {
	subject := createRegistration(t, "\uFEFF{\r\n\t\"model\": \"opus\" // mine\r\n}\r\n")
	subject.Matchers = map[string]string{"Stop": "ask"}

	actual := editSettings(t, subject, subject.Register)

	assert.Equal(t, "\uFEFF"+strings.ReplaceAll(`{
	"model": "opus", // mine
	"hooks": {
		"Stop": [
			{
				"matcher": "ask",
				"hooks": [
					{
						"command": "'/bin/mossbit' hook codex 2>/dev/null",
						"timeout": 3
					}
				]
			}
		]
	}
}
`, "\n", "\r\n"), actual)
}

func TestUnregisterRestoresTheFileByteForByte(t *testing.T) {
	for name, content := range editedSettings {
		subject := createRegistration(t, content)
		require.Contains(t, editSettings(t, subject, subject.Register), "hook codex", name)

		assert.Equal(t, content, editSettings(t, subject, subject.Unregister), name)
	}
}

func TestRegisterTreatsABlankFileAsEmptySettings(t *testing.T) {
	subject := createRegistration(t, " \n")

	assert.JSONEq(t, `{"hooks": {"Stop": [`+mossbitGroup+`]}}`, editSettings(t, subject, subject.Register))
}

func TestRegisterUpdatesAnOldEntryInPlaceAndRemovesDuplicates(t *testing.T) {
	const oldGroup = `{"hooks": [{"command": "/old/mossbit hook claude_code"}]}`
	subject := createRegistration(t, `{"hooks": {"Stop": [`+oldGroup+`,`+userGroup+`,`+oldGroup+`]}}`)

	assert.JSONEq(t, `{"hooks": {"Stop": [`+mossbitGroup+`,`+userGroup+`]}}`, editSettings(t, subject, subject.Register))
}

func TestRegisterWritesTheUngroupedFormatWithItsVersion(t *testing.T) {
	subject := createRegistration(t, "")
	subject.IsUngrouped, subject.FormatVersion = true, 1

	assert.JSONEq(t, `{"version": 1, "hooks": {"Stop": [`+mossbitHandler+`]}}`, editSettings(t, subject, subject.Register))
	assert.JSONEq(t, `{"version": 1, "hooks": {}}`, editSettings(t, subject, subject.Unregister))
}

func TestRegisterKeepsThePermissionsOfTheFile(t *testing.T) {
	subject := createRegistration(t, cleanSettings)
	require.NoError(t, os.Chmod(subject.SettingsPath, 0o400))

	editSettings(t, subject, subject.Register)

	info, err := os.Stat(subject.SettingsPath)
	require.NoError(t, err)
	assert.Equal(t, fs.FileMode(0o400), info.Mode())
}

func TestRegisterCreatesTheTargetOfADanglingLink(t *testing.T) {
	subject, targetPath := createRegistration(t, ""), t.TempDir()+"/dotfiles.json"
	require.NoError(t, os.Remove(subject.SettingsPath))
	require.NoError(t, os.Symlink(targetPath, subject.SettingsPath))

	editSettings(t, subject, subject.Register)

	assert.Contains(t, testutil.ReadFile(t, targetPath), "hook codex")
}

func TestUnusableFileIsUntouchedAndItsLineIsNamed(t *testing.T) {
	for content, expected := range map[string]string{
		"{\n  \"a\": 1\n  \"b\": 2\n}":       "line 3",
		"[]":                                 "line 1: expected an object",
		"{\n\"hooks\": []}":                  `line 2: invalid "hooks": expected an object`,
		"{\"hooks\": {\n\n\"Stop\": \"x\"}}": `line 3: invalid "Stop": expected an array`,
		"\xff\xfe{\x00}\x00":                 "line 1: invalid encoding: expected UTF-8",
	} {
		subject := createRegistration(t, content)

		_, err := subject.Register()

		require.ErrorContains(t, err, subject.SettingsPath+": "+expected)
		assert.Equal(t, content, testutil.ReadFile(t, subject.SettingsPath))
	}
}

func TestUnregisterIgnoresAnUnparsableFileWithoutMossbitEntries(t *testing.T) {
	subject := createRegistration(t, "not JSON")

	assert.Equal(t, "not JSON", editSettings(t, subject, subject.Unregister))
}

func TestUnregisterKeepsAUserHandlerInTheSameGroup(t *testing.T) {
	subject := createRegistration(t, `{"hooks": {"Stop": [{"hooks": [`+mossbitHandler+`, {"command": "say"}]}]}}`)

	assert.JSONEq(t, `{"hooks": {"Stop": [{"hooks": [{"command": "say"}]}]}}`, editSettings(t, subject, subject.Unregister))
}

func TestUnregisterKeepsTheIndexesOfTrustedGroups(t *testing.T) {
	subject := createRegistration(t, `{"hooks": {"Stop": [`+mossbitGroup+`,`+userGroup+`]}}`)
	subject.IsTrustedByIndex = true

	assert.JSONEq(t, `{"hooks": {"Stop": [{"hooks": []},`+userGroup+`]}}`, editSettings(t, subject, subject.Unregister))
}

func FuzzRegister(f *testing.F) {
	for _, content := range editedSettings {
		f.Add(content)
	}
	f.Add(`{"hooks": {"Stop": [/* a */` + mossbitGroup + ` // b` + "\n," + userGroup + `,` + mossbitGroup + `,]}}`)
	f.Fuzz(func(t *testing.T, content string) {
		subject := createRegistration(t, content)
		if _, err := subject.Register(); err != nil {
			assert.Equal(t, content, testutil.ReadFile(t, subject.SettingsPath))
			return
		}
		registeredContent := testutil.ReadFile(t, subject.SettingsPath)
		assert.Equal(t, registeredContent, editSettings(t, subject, subject.Register))
		unregisteredContent := editSettings(t, subject, subject.Unregister)
		assert.Equal(t, unregisteredContent, editSettings(t, subject, subject.Unregister))
		if json.Valid([]byte(content)) {
			assert.True(t, json.Valid([]byte(registeredContent)), registeredContent)
			assert.True(t, json.Valid([]byte(unregisteredContent)), unregisteredContent)
		}
	})
}
