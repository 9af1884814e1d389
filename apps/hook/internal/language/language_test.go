package language

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestDetectReturnsTheDisplayName(t *testing.T) {
	for filePath, expected := range map[string]string{
		"/shop/app.tsx":        "TypeScript",
		"/shop/types.d.ts":     "TypeScript",
		"/shop/app.jsx":        "JavaScript",
		"C:/shop/Program.CS":   "C#",
		"/shop/정원 メモ.md":       "Markdown",
		"/shop/Dockerfile":     "Dockerfile",
		"/shop/CMakeLists.txt": "CMake",
		"/shop/notes.txt":      "",
		"/shop.go/LICENSE":     "",
		"":                     "",
	} {
		assert.Equal(t, expected, Detect(filePath), filePath)
	}
}

func TestNoPatternBelongsToTwoLanguages(t *testing.T) {
	for _, language := range languages {
		for _, pattern := range language.patterns {
			assert.Equal(t, language.name, Detect(pattern), pattern)
		}
	}
}
