package romanization

import (
	"fmt"
	"slices"
	"strings"
)

// sunLetters are the consonants to which the article's l always assimilates.
var sunLetters = strings.Fields("t d r z s sh ṣ ḍ ṭ ẓ n")

// CheckStress reports the first word that breaks Cairo's stress rule or keeps
// a long vowel in an unstressed syllable.
func (phrase Phrase) CheckStress() error {
	for _, word := range phrase {
		if err := word.checkStress(); err != nil {
			return fmt.Errorf("%q: %w", word.formatNotation(), err)
		}
	}
	return nil
}

// CheckArticles reports the first article that is written with l before a sun letter.
func (phrase Phrase) CheckArticles() error {
	for _, word := range phrase {
		for index, next := range word.Syllables[1:] {
			clitic := word.Syllables[index]
			isArticle := clitic.EndsClitic && !clitic.IsStressed && clitic.getLastPhoneme() == "l"
			if isArticle && slices.Contains(sunLetters, next.Phonemes[0]) {
				return fmt.Errorf("%q: the article's l is pronounced %s here; write what is heard, as in ish-SHAMS",
					word.formatNotation(), next.Phonemes[0])
			}
		}
	}
	return nil
}

func (word Word) checkStress() error {
	host := mergeVowellessSuffixes(word.Host().Syllables)
	if len(host) < 2 {
		return nil
	}
	if expected := host[predictStressIndex(host)]; !expected.IsStressed {
		return fmt.Errorf("by Cairo's rule the stress is on %q", expected)
	}
	for _, syllable := range host {
		if !syllable.IsStressed && slices.ContainsFunc(syllable.Phonemes, isLongVowel) {
			return fmt.Errorf("unstressed syllable %q has a long vowel, which Cairo speech shortens", syllable)
		}
	}
	return nil
}

// mergeVowellessSuffixes moves a suffix such as "-sh" into the preceding syllable's coda.
func mergeVowellessSuffixes(syllables []Syllable) []Syllable {
	var merged []Syllable
	for _, syllable := range syllables {
		if syllable.hasVowel() {
			merged = append(merged, syllable)
		} else if len(merged) > 0 {
			last := &merged[len(merged)-1]
			last.Phonemes = slices.Concat(last.Phonemes, syllable.Phonemes)
		}
	}
	return merged
}

// predictStressIndex applies Cairo's rule to two or more syllables. A final
// syllable with a long vowel or two closing consonants takes the stress, and
// otherwise a heavy penult does. Failing both, the light syllables after the
// last heavy one pair up from the left, and the last pair starts with the stress.
func predictStressIndex(syllables []Syllable) int {
	finalIndex := len(syllables) - 1
	final := syllables[finalIndex]
	if slices.ContainsFunc(final.Phonemes, isLongVowel) || final.countCodaConsonants() > 1 {
		return finalIndex
	}
	lightCount := 0
	for _, syllable := range slices.Backward(syllables[:finalIndex]) {
		if syllable.isHeavy() {
			break
		}
		lightCount++
	}
	if lightCount > 0 && lightCount%2 == 0 {
		return finalIndex - 2
	}
	return finalIndex - 1
}

func (syllable Syllable) countCodaConsonants() int {
	return len(syllable.Phonemes) - 1 - syllable.findVowelIndex()
}

func (syllable Syllable) isHeavy() bool {
	return syllable.countCodaConsonants() > 0 || isLongVowel(syllable.getLastPhoneme())
}
