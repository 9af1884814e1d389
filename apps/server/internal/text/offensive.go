package text

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// offensiveWords match only as whole words, because ordinary names contain them:
// Scunthorpe, Yoshito, Nazir, 시발점.
var offensiveWords = strings.Fields(`
	anus arse ass bastard chink cock cunt dildo fag hitler jizz kkk nazi nigga nigger
	paedo pedo penis porn porno pussy rape rapist retard retarded shit shitty slut spic tits tranny
	twat vagina wank wanker whore
	시발 보지 자지 섹스 좆 しね ちんこ ちんぽ まんこ レイプ`)

// offensiveSubstrings match anywhere in a word, because no ordinary name contains them.
var offensiveSubstrings = strings.Fields(`
	arsehole asshole bitch blowjob bullshit cocksucker dickhead faggot fuck heilhitler
	pedophile shithead siegheil wetback
	개새끼 씨발 씨팔 병신 좆같 지랄 死ね 殺すぞ キチガイ きちがい セックス おまんこ`)

var (
	lookalikeReplacer = strings.NewReplacer(
		"0", "o", "1", "i", "3", "e", "4", "a", "5", "s", "7", "t", "@", "a", "$", "s", "!", "i")
	// obfuscatedText matches digits only between letters, so that a number is never read as a word.
	obfuscatedText    = regexp.MustCompile(`\pL[\pL\d!]*\pL|[@$]`)
	camelCaseBoundary = regexp.MustCompile(`(\p{Ll})(\p{Lu})`)
	accentOrInvisible = regexp.MustCompile(`[\x{0300}-\x{036f}\p{Cf}]`)
)

func isOffensive(name string) bool {
	unaccented := norm.NFC.String(accentOrInvisible.ReplaceAllString(norm.NFKD.String(name), ""))
	words := slices.Concat(
		splitWords(unaccented),
		splitWords(obfuscatedText.ReplaceAllStringFunc(unaccented, lookalikeReplacer.Replace)),
		splitWords(camelCaseBoundary.ReplaceAllString(unaccented, "$1 $2")),
	)
	return slices.ContainsFunc(words, isOffensiveWord)
}

func isOffensiveWord(word string) bool {
	matchesWord := func(term string) bool { return word == term || word == term+"s" }
	matchesSubstring := func(term string) bool { return strings.Contains(word, term) }
	return slices.ContainsFunc(offensiveWords, matchesWord) ||
		slices.ContainsFunc(offensiveSubstrings, matchesSubstring)
}

// splitWords returns the lowercase words of name. Separated letters, as in "a.b.c", are one word.
func splitWords(name string) []string {
	words := strings.FieldsFunc(strings.ToLower(name), func(r rune) bool { return !unicode.IsLetter(r) })
	if joined := strings.Join(words, ""); len([]rune(joined)) == len(words) {
		return []string{joined}
	}
	return words
}
