package testrun

import (
	"path"
	"slices"
	"strings"
)

const programExtensions wordList = ".exe .cmd .bat .ps1 .js .mjs .cjs .py .phar"

// wordList is a space-separated set of words.
type wordList string

func (l wordList) contains(word string) bool {
	for candidate := range strings.FieldsSeq(string(l)) {
		if candidate == word {
			return true
		}
	}
	return false
}

// isTestCommand reports whether words[0] itself runs tests with the arguments that follow it.
func isTestCommand(words []string) bool {
	arguments := words[1:]
	program, isKnown := findProgram(words[0])
	if !isKnown {
		return isTestScriptFile(words[0]) && !program.hasNonRunArgument(arguments)
	}
	for _, subcommand := range program.testSubcommands {
		if rest, isMatch := program.cutSubcommand(arguments, subcommand); isMatch {
			return !program.hasNonRunArgument(arguments) && !program.hasNonRunArgument(rest)
		}
	}
	selectsTests := program.hasTestFlag(arguments) || program.hasTestScript(arguments) || program.hasTestTarget(arguments)
	return selectsTests && !program.hasNonRunArgument(arguments)
}

// unwrapCommand returns the command that the wrapper in words[0] runs, or nil if there is none.
func unwrapCommand(words []string) []string {
	arguments := words[1:]
	program, _ := findProgram(words[0])
	for _, subcommand := range program.wrapperSubcommands {
		wrapped, isMatch := program.cutSubcommand(arguments, subcommand)
		if isMatch && !program.hasNonRunArgument(arguments[:len(arguments)-len(wrapped)]) {
			return wrapped
		}
	}
	return nil
}

// findInlineScript returns the script of `bash -lc SCRIPT`, `pwsh -Command SCRIPT` or `cmd /c SCRIPT`.
func findInlineScript(words []string) (script string, isFound bool) {
	if !shellNames.contains(getProgramName(words[0])) {
		return "", false
	}
	for index, word := range words {
		isShortFlagGroup := strings.HasPrefix(word, "-") && !strings.HasPrefix(word, "--")
		if isShortFlagGroup && strings.HasSuffix(word, "c") || wordList("-command /c").contains(strings.ToLower(word)) {
			return strings.Join(words[index+1:], " "), true
		}
	}
	return "", false
}

func findProgram(word string) (program, bool) {
	name := getProgramName(word)
	for _, candidate := range programs {
		if candidate.names.contains(name) {
			return candidate, true
		}
	}
	return program{}, false
}

// getProgramName strips the directory, extension and version: `.venv\bin\python3.13.exe` is `python`.
func getProgramName(word string) string {
	name := strings.ToLower(getBaseName(word))
	if extension := path.Ext(name); programExtensions.contains(extension) {
		name = strings.TrimSuffix(name, extension)
	}
	name, _, _ = strings.Cut(name, "@")
	if unversioned := strings.TrimRight(name, "0123456789.-"); len(unversioned) > 1 {
		return unversioned
	}
	return name
}

func getBaseName(word string) string {
	return word[strings.LastIndexAny(word, `/\`)+1:]
}

// cutSubcommand returns arguments from the first operand after subcommand.
func (p program) cutSubcommand(arguments []string, subcommand string) (rest []string, isMatch bool) {
	for expected := range strings.FieldsSeq(subcommand) {
		if !isOption(expected) {
			arguments = p.skipOptions(arguments)
		}
		if len(arguments) == 0 || expected != "*" && expected != arguments[0] {
			return nil, false
		}
		arguments = arguments[1:]
	}
	return p.skipOptions(arguments), true
}

// skipOptions returns arguments from the first operand.
func (p program) skipOptions(arguments []string) []string {
	for len(arguments) > 0 && isOption(arguments[0]) {
		if len(arguments) > 1 && p.valueFlags.contains(arguments[0]) {
			arguments = arguments[1:]
		}
		arguments = arguments[1:]
	}
	return arguments
}

// isOption reports whether argument is a flag, a toolchain (+nightly) or a variable assignment.
func isOption(argument string) bool {
	return strings.HasPrefix(argument, "-") || strings.HasPrefix(argument, "+") || strings.Contains(argument, "=")
}

func (p program) hasTestFlag(arguments []string) bool {
	options := arguments[:len(arguments)-len(p.skipOptions(arguments))]
	return slices.ContainsFunc(options, p.testFlags.contains)
}

func (p program) hasTestScript(arguments []string) bool {
	return slices.ContainsFunc(p.scriptSubcommands, func(subcommand string) bool {
		rest, _ := p.cutSubcommand(arguments, subcommand)
		if len(rest) == 0 || strings.ContainsAny(rest[0], `./\`) {
			return false
		}
		_, isProgram := findProgram(rest[0])
		return !isProgram && isTestName(rest[0])
	})
}

func (p program) hasTestTarget(arguments []string) bool {
	if !p.hasTargets {
		return false
	}
	for rest := p.skipOptions(arguments); len(rest) > 0; rest = p.skipOptions(rest[1:]) {
		if isTestName(rest[0]) || p.testTargets.contains(rest[0]) {
			return true
		}
	}
	return false
}

// hasNonRunArgument reports whether the first operand or any flag keeps tests from running.
func (p program) hasNonRunArgument(arguments []string) bool {
	if operands := p.skipOptions(arguments); len(operands) > 0 && p.nonRunArguments.contains(operands[0]) {
		return true
	}
	for index, argument := range arguments {
		flag, value, hasValue := strings.Cut(argument, "=")
		if !strings.HasPrefix(flag, "-") || value == "false" {
			continue
		}
		if !hasValue && index+1 < len(arguments) {
			value = arguments[index+1]
		}
		if commonNonRunFlags.contains(flag) || p.nonRunArguments.contains(flag) || p.nonRunArguments.contains(flag+"="+value) {
			return true
		}
	}
	return false
}
