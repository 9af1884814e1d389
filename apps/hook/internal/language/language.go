// Package language maps file names to the display names of programming languages.
package language

import (
	"path"
	"slices"
	"strings"
)

// languages is a slice because, unlike a map, it costs nothing at process start.
var languages = []struct {
	name string
	// patterns are lower-case extensions or whole file names.
	patterns []string
}{
	{"Assembly", []string{".asm", ".s"}},
	{"Astro", []string{".astro"}},
	{"Batch", []string{".bat", ".cmd"}},
	{"C", []string{".c", ".h"}},
	{"C#", []string{".cs", ".csx"}},
	{"C++", []string{".cc", ".cpp", ".cxx", ".hh", ".hpp", ".hxx"}},
	{"Clojure", []string{".clj", ".cljc", ".cljs", ".edn"}},
	{"CMake", []string{".cmake", "cmakelists.txt"}},
	{"Crystal", []string{".cr"}},
	{"CSS", []string{".css"}},
	{"CUDA", []string{".cu", ".cuh"}},
	{"Dart", []string{".dart"}},
	{"Dockerfile", []string{".dockerfile", "containerfile", "dockerfile"}},
	{"Elixir", []string{".ex", ".exs", ".heex"}},
	{"Elm", []string{".elm"}},
	{"Erlang", []string{".erl", ".hrl"}},
	{"F#", []string{".fs", ".fsi", ".fsx"}},
	{"Fortran", []string{".f", ".f90", ".f95"}},
	{"GDScript", []string{".gd"}},
	{"Gleam", []string{".gleam"}},
	{"GLSL", []string{".frag", ".glsl", ".vert"}},
	{"Go", []string{".go", "go.mod"}},
	{"GraphQL", []string{".gql", ".graphql"}},
	{"Groovy", []string{".gradle", ".groovy", "jenkinsfile"}},
	{"Haskell", []string{".hs"}},
	{"HTML", []string{".htm", ".html"}},
	{"Java", []string{".java"}},
	{"JavaScript", []string{".cjs", ".js", ".jsx", ".mjs"}},
	{"JSON", []string{".json", ".json5", ".jsonc", ".jsonl"}},
	{"Julia", []string{".jl"}},
	{"Jupyter Notebook", []string{".ipynb"}},
	{"Kotlin", []string{".kt", ".kts"}},
	{"Less", []string{".less"}},
	{"Lisp", []string{".el", ".lisp"}},
	{"Lua", []string{".lua"}},
	{"Makefile", []string{".mk", "gnumakefile", "makefile"}},
	{"Markdown", []string{".markdown", ".md", ".mdx"}},
	{"Nim", []string{".nim"}},
	{"Nix", []string{".nix"}},
	{"Objective-C", []string{".m", ".mm"}},
	{"OCaml", []string{".ml", ".mli"}},
	{"Perl", []string{".pl", ".pm"}},
	{"PHP", []string{".php"}},
	{"PowerShell", []string{".ps1", ".psd1", ".psm1"}},
	{"Prisma", []string{".prisma"}},
	{"Protocol Buffers", []string{".proto"}},
	{"Python", []string{".py", ".pyi"}},
	{"R", []string{".r", ".rmd"}},
	{"Ruby", []string{".erb", ".gemspec", ".rake", ".rb", "gemfile", "podfile", "rakefile"}},
	{"Rust", []string{".rs"}},
	{"Scala", []string{".sbt", ".scala"}},
	{"SCSS", []string{".sass", ".scss"}},
	{"Shell", []string{".bash", ".fish", ".sh", ".zsh", ".bashrc", ".zshrc"}},
	{"Solidity", []string{".sol"}},
	{"SQL", []string{".sql"}},
	{"Svelte", []string{".svelte"}},
	{"Swift", []string{".swift"}},
	{"Terraform", []string{".tf", ".tfvars"}},
	{"TeX", []string{".tex"}},
	{"TOML", []string{".toml"}},
	{"TypeScript", []string{".cts", ".mts", ".ts", ".tsx"}},
	{"Visual Basic", []string{".vb"}},
	{"Vue", []string{".vue"}},
	{"XML", []string{".csproj", ".plist", ".xaml", ".xml"}},
	{"YAML", []string{".yaml", ".yml"}},
	{"Zig", []string{".zig"}},
}

// Detect returns the language of the file at a slash-separated path, or "" if it is unknown.
func Detect(filePath string) string {
	fileName := strings.ToLower(path.Base(filePath))
	extension := path.Ext(fileName)
	for _, language := range languages {
		if slices.Contains(language.patterns, extension) || slices.Contains(language.patterns, fileName) {
			return language.name
		}
	}
	return ""
}
