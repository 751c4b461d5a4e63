package romanization

import (
	"errors"
	"fmt"
	"slices"
	"strings"
)

const punctuationMarks = "?!,"

// Parse reads NFC syllable notation: dots separate syllables, capitals mark
// stress and a hyphen joins a clitic.
func Parse(notation string) (Phrase, error) {
	var phrase Phrase
	for token := range strings.FieldsSeq(notation) {
		word, err := parseWord(token)
		if err != nil {
			return nil, fmt.Errorf("%q: %w", token, err)
		}
		phrase = append(phrase, word)
	}
	if len(phrase.StressRanges()) == 0 {
		return nil, errors.New("no syllable is stressed; write the stressed syllable in capitals")
	}
	return phrase, nil
}

func parseWord(token string) (Word, error) {
	letters := strings.TrimRight(token, punctuationMarks)
	word := Word{Punctuation: token[len(letters):]}
	for part := range strings.SplitSeq(letters, "-") {
		syllables, err := parsePart(part)
		if err != nil {
			return Word{}, err
		}
		if len(word.Syllables) > 0 {
			previous := &word.Syllables[len(word.Syllables)-1]
			previous.EndsClitic = !formsFalseDigraph(*previous, syllables[0])
		}
		word.Syllables = append(word.Syllables, syllables...)
	}
	return word, checkStressCount(word)
}

// parsePart reads the dot-separated syllables between two hyphens.
func parsePart(part string) ([]Syllable, error) {
	var syllables []Syllable
	for text := range strings.SplitSeq(part, ".") {
		syllable, err := parseSyllable(text)
		if err != nil {
			return nil, err
		}
		if !syllable.hasVowel() && text != part {
			return nil, fmt.Errorf("syllable %q has no vowel", text)
		}
		if len(syllables) > 0 {
			if err := checkBoundary(syllables[len(syllables)-1], syllable); err != nil {
				return nil, err
			}
		}
		syllables = append(syllables, syllable)
	}
	return syllables, nil
}

func parseSyllable(text string) (Syllable, error) {
	if text == "" {
		return Syllable{}, errors.New("empty syllable; dots and hyphens go only between syllables, and punctuation follows a word without a space")
	}
	lowerCase := strings.ToLower(text)
	phonemes, err := splitPhonemes(lowerCase, egyptianAlphabet)
	if err != nil {
		return Syllable{}, err
	}
	syllable := Syllable{Phonemes: phonemes, IsStressed: text != lowerCase}
	vowelIndex := syllable.findVowelIndex()
	switch {
	case syllable.IsStressed && text != strings.ToUpper(lowerCase):
		return Syllable{}, fmt.Errorf("syllable %q mixes capitals and small letters; capitals mark a whole stressed syllable", text)
	case syllable.IsStressed && vowelIndex < 0:
		return Syllable{}, fmt.Errorf("stressed syllable %q has no vowel", text)
	case slices.ContainsFunc(phonemes[vowelIndex+1:], isVowel):
		return Syllable{}, fmt.Errorf("syllable %q has more than one vowel; separate syllables with dots and write long vowels as ā ē ī ō ū", text)
	case phonemes[0] == GlottalStop && vowelIndex > 1:
		return Syllable{}, fmt.Errorf("syllable %q starts with ’ before a consonant; do not put this value in single quotes", text)
	}
	return syllable, nil
}

// checkBoundary rejects a misplaced dot, which would change syllable weights.
func checkBoundary(previous, next Syllable) error {
	onsetLength := next.findVowelIndex()
	if onsetLength == 0 {
		return fmt.Errorf("syllable %q starts with a vowel; put the dot before the preceding consonant", next)
	}
	if onsetLength > 1 && isVowel(previous.getLastPhoneme()) {
		return fmt.Errorf("syllable %q starts with two consonants; put the dot between them", next)
	}
	return nil
}

func checkStressCount(word Word) error {
	vowelCount, stressCount := 0, 0
	for _, syllable := range word.Syllables {
		if syllable.hasVowel() {
			vowelCount++
		}
		if syllable.IsStressed {
			stressCount++
		}
	}
	if vowelCount == 0 {
		return errors.New("word has no vowel; join it to the next word with a hyphen")
	}
	if vowelCount > 1 && stressCount != 1 {
		return fmt.Errorf("stressed syllable count is %d, expected 1 (in capitals)", stressCount)
	}
	return nil
}
