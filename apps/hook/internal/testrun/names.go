package testrun

import (
	"path"
	"slices"
	"strings"
	"unicode"
)

const shellScriptExtensions wordList = ".sh .bash .ps1 .bat .cmd"

// isTestName reports whether a script or target of this name runs tests.
func isTestName(name string) bool {
	if slices.ContainsFunc(splitWords(name), nonTestNameWords.contains) {
		return false
	}
	for segment := range strings.SplitSeq(name, ":") {
		words := splitWords(segment)
		if len(words) > 0 && (testNameWords.contains(words[0]) || testNameWords.contains(words[len(words)-1])) {
			return true
		}
	}
	return testScriptNames.contains(name)
}

// isTestScriptFile reports whether word is the path of a project's own test script.
func isTestScriptFile(word string) bool {
	fileName := getBaseName(word)
	extension := path.Ext(fileName)
	if extension == "" {
		// `bin/test` is a script, but `test` and `/usr/bin/test` evaluate a condition.
		return fileName != word && !path.IsAbs(word) && isTestName(fileName)
	}
	if shellScriptExtensions.contains(extension) {
		return isTestName(strings.TrimSuffix(fileName, extension))
	}
	return fileName == "runtests.py" || strings.HasSuffix(fileName, "_test.rb")
}

// splitWords splits name into lower-case words at punctuation and at camelCase boundaries.
func splitWords(name string) []string {
	var spaced strings.Builder
	var previous rune
	for _, current := range name {
		if unicode.IsLower(previous) && unicode.IsUpper(current) {
			spaced.WriteByte(' ')
		}
		spaced.WriteRune(unicode.ToLower(current))
		previous = current
	}
	return strings.FieldsFunc(spaced.String(), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
}
