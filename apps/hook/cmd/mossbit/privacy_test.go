//go:build unix

package main

import (
	"encoding/json"
	"path"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/hook/internal/agent"
	"github.com/mossbit/mossbit/apps/hook/internal/api"
	"github.com/mossbit/mossbit/apps/hook/internal/testutil"
)

const secret = "hunter2"

// injectSecrets puts the secret in every string of value, and in an extra member of every object.
// It keeps only the strings that select the kind of event.
func injectSecrets(name string, value any, projectDirectory string) any {
	switch value := value.(type) {
	case map[string]any:
		for memberName, member := range value {
			value[memberName] = injectSecrets(memberName, member, projectDirectory)
		}
		value[secret] = secret
	case []any:
		for index, element := range value {
			value[index] = injectSecrets(name, element, projectDirectory)
		}
	case string:
		text := strings.ReplaceAll(value, "/home/dev/projects/sample-app", projectDirectory)
		switch {
		case slices.Contains([]string{"hook_event_name", "tool_name", "failure_type"}, name):
			return text
		case path.IsAbs(text):
			return text + "/" + secret + "." + secret
		default:
			return text + " " + secret
		}
	}
	return value
}

func (c *computer) replayWithSecrets(tool api.Tool, projectDirectory string) {
	c.t.Helper()
	for _, line := range readRecordedPayloads(c.t, tool, "main") {
		var payload any
		require.NoError(c.t, json.Unmarshal([]byte(line), &payload))
		content, err := json.Marshal(injectSecrets("", payload, projectDirectory))
		require.NoError(c.t, err)
		c.runHook(tool, string(content))
		c.runHook(tool, strings.ReplaceAll(string(content), `"tool_name":"`, `"tool_name":"`+secret))
	}
}

func TestNoSecretInAnyPayloadFieldIsSent(t *testing.T) {
	c := createPairedComputer(t)
	c.environment = append(c.environment, "ANTHROPIC_API_KEY="+secret)
	shop := testutil.CreateRepository(t, c.home+"/"+secret+"/shop")
	testutil.RunGit(t, shop, "switch", "--create", secret)
	c.runHook(api.ToolClaudeCode, formatPromptPayload(shop))
	commitHash := testutil.CreateCommit(t, shop, secret)
	c.runHook(api.ToolClaudeCode, formatPromptPayload(shop))

	for _, tool := range agent.ListTools() {
		c.replayWithSecrets(tool.ID, shop)
	}

	sentKinds := map[api.EventKind]bool{}
	for _, event := range c.flushEvents() {
		sentKinds[event.Kind] = true
	}
	assert.Len(t, sentKinds, 9, "every kind of event must have been sent")
	requests := strings.Join(c.server.listIngestRequests(), "\n")
	for _, privateText := range []string{secret, commitHash[:12], "dev@example.test", "math.js", "Neil"} {
		assert.NotContains(t, requests, privateText)
	}
}

func TestExcludedDirectoryReportsNothingUntilItIsRemoved(t *testing.T) {
	c := createPairedComputer(t)
	testutil.CreateDirectory(t, c.home+"/shop")

	c.runMossbit("exclude", "shop/")
	c.sendPrompt()
	assert.Equal(t, "~/shop\n", c.runMossbit("exclude").stdout)
	assert.Empty(t, c.flushEvents())

	c.runMossbit("exclude", "--remove", "~/shop")
	c.sendPrompt()
	assert.Len(t, c.flushEvents(), 1)
}

func TestExcludeTakesSeveralDirectories(t *testing.T) {
	c := createComputer(t)

	c.runMossbit("exclude", testutil.CreateDirectory(t, c.home+"/shop"), testutil.CreateDirectory(t, c.home+"/blog"))

	assert.Equal(t, "~/shop\n~/blog\n", c.runMossbit("exclude").stdout)
}

func TestExclusionThatMatchesNoDirectoryIsMarked(t *testing.T) {
	c := createComputer(t)
	testutil.WriteFile(t, c.paths.DataFile("privacy.json"), `{"excludedDirectories": ["~/work/*"]}`)

	assert.Contains(t, c.runMossbit("status").stdout, "~/work/* (not found")
}

func TestAliasReplacesTheProjectNameUntilItIsRemoved(t *testing.T) {
	c := createPairedComputer(t)
	testutil.CreateDirectory(t, testutil.CreateRepository(t, c.home+"/shop")+"/src")

	c.runMossbit("alias", "./shop/src", " Day job ")
	c.sendPrompt()
	c.runMossbit("alias", "--remove", "shop")
	c.sendPrompt()

	assert.Equal(t, []string{"Day job", "shop"}, listProjects(c.flushEvents()))
}

func TestAliasForAProjectWithoutANameDoesNotStopRecording(t *testing.T) {
	c := createPairedComputer(t)
	testutil.CreateDirectory(t, c.home+"/empty/.git")

	c.runMossbit("alias", "./empty/.git", "Day job")
	c.sendPrompt()

	assert.Len(t, c.flushEvents(), 1)
}

func TestInvalidPrivacyCommandNamesTheCause(t *testing.T) {
	c := createComputer(t)

	for expected, arguments := range map[string][]string{
		"is not a directory":          {"exclude", "mistyped"},
		"is not in the list":          {"exclude", "--remove", "."},
		"expected 1 to 80 characters": {"alias", "shop", strings.Repeat("정", 81)},
		"put quotes around":           {"alias", "shop", "Day", "job"},
		"invalid PROJECT":             {"alias", " ", "Day job"},
		"has no alias":                {"alias", "--remove", "shop"},
	} {
		assert.Contains(t, c.runMossbit(arguments...).stderr, expected)
	}
}

func TestUnusablePrivacyFileStopsRecordingAndIsNamedByStatus(t *testing.T) {
	c := createPairedComputer(t)

	for expected, content := range map[string]string{
		`line 2`:                                `{"excludedDirectories": [`,
		`unknown field "excludeDirectories"`:    `{"excludeDirectories": ["/shop"]}`,
		`expected an absolute path`:             `{"excludedDirectories": ["shop"]}`,
		`unexpected string`:                     `{"excludedDirectories": "/shop"}`,
		`duplicate field "excludedDirectories"`: `{"excludedDirectories": ["~/shop"], "excludedDirectories": ["~/blog"]}`,
		`duplicate field "ExcludedDirectories"`: `{"excludedDirectories": ["~/shop"], "ExcludedDirectories": ["~/blog"]}`,
		`project "shop": invalid alias ""`:      `{"projectAliases": {"shop": null}}`,
		`expected no control characters`:        `{"projectAliases": {"shop": "\u001b[32mDay job"}}`,
		`expected its name, not a path`:         `{"projectAliases": {"~/shop": "Day job"}}`,
	} {
		testutil.WriteFile(t, c.paths.DataFile("privacy.json"), content)
		c.sendPrompt()

		assert.Empty(t, c.flushEvents(), content)
		assert.Regexp(t, `privacy.json: .*`+expected+`.*\n.*Nothing is recorded`, c.runMossbit("status").stdout)
	}
}
