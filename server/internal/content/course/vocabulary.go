package course

import (
	"slices"
	"strings"

	"bolbol/server/internal/content/romanization"
)

// stemReplacer removes what connected speech changes: vowel length, the glottal
// stop, and the vowels i and u, which are elided or inserted between words.
var stemReplacer = strings.NewReplacer(
	"ā", "a", "ē", "", "ī", "", "ō", "", "ū", "", "i", "", "u", "", "-", "", romanization.GlottalStop, "")

// The affixes that may be written without a hyphen, after stemReplacer: wi, bi,
// fi, li, the future and the negation; pronouns, the feminine and the negation.
var (
	stemPrefixes = []string{"", "w", "b", "f", "l", "ha", "ḥa", "ma"}
	stemSuffixes = []string{"", "ak", "k", "ha", "hm", "km", "n", "na", "ya", "a", "t", "sh"}
)

// vocabulary is the set of stems taught so far.
type vocabulary map[string]bool

// checkDialogueVocabulary reports dialogue words that no lesson up to that unit teaches.
func (checks validator) checkDialogueVocabulary(units []Unit) {
	taught := vocabulary{}
	for _, unit := range units {
		for _, lesson := range unit.Lessons {
			for _, utterance := range lesson.Utterances() {
				if utterance.Phrase == nil {
					return // The unparsed word may be any of those in later dialogues.
				}
				taught.addPhrase(utterance.Phrase)
			}
		}
		for _, line := range unit.Dialogue.Lines {
			checks.checkLineVocabulary(line, taught)
		}
	}
}

func (checks validator) checkLineVocabulary(line Line, taught vocabulary) {
	for _, word := range line.Phrase {
		if !taught.containsWord(word) && !slices.Contains(line.UntaughtWords, word.String()) {
			checks.addProblem(line.LocateField("syllables"),
				"line %q: %q is not taught in this unit or an earlier one; teach it, or list it in untaughtWords", line.ID, word)
		}
	}
}

func (taught vocabulary) addPhrase(phrase romanization.Phrase) {
	for _, word := range phrase {
		for _, stem := range listStems(word) {
			taught[stem] = true
		}
	}
}

func (taught vocabulary) containsWord(word romanization.Word) bool {
	for _, stem := range listStems(word) {
		for _, prefix := range stemPrefixes {
			for _, suffix := range stemSuffixes {
				if taught[strings.TrimSuffix(strings.TrimPrefix(stem, prefix), suffix)] {
					return true
				}
			}
		}
	}
	return false
}

// listStems returns the stem of the whole word and that of the word without its leading clitics.
func listStems(word romanization.Word) []string {
	return []string{stemReplacer.Replace(word.String()), stemReplacer.Replace(word.Host().String())}
}
