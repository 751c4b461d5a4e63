// Package romanization parses the course's syllable notation, such as
// "ṣa.BĀḤ il-KHĒR", and derives the displayed text and its stress ranges.
package romanization

import (
	"fmt"
	"slices"
	"strings"
)

// GlottalStop is the letter for hamza and for most occurrences of qaf.
const GlottalStop = "’"

var (
	shortVowels = strings.Fields("a e i o u")
	longVowels  = strings.Fields("ā ē ī ō ū")
	digraphs    = strings.Fields("kh gh sh zh")
	consonants  = strings.Fields("b d f g h k l m n p q r s t v w y z ḥ ṣ ḍ ṭ ẓ 3 ’")

	// egyptianAlphabet lists digraphs first, so that "sh" matches before "s".
	egyptianAlphabet = slices.Concat(digraphs, consonants, shortVowels, longVowels)
	formalAlphabet   = slices.Concat(strings.Fields("th dh j"), egyptianAlphabet)
)

// letterHints names the replacement for letters from other romanizations.
var letterHints = map[rune]string{
	'2': "write the glottal stop as ’",
	'5': "write kh",
	'7': "write ḥ",
	'j': "write g or zh",
	'x': "write kh",
	'ʿ': "write ع as 3",
	'‘': "write ع as 3 and the glottal stop as ’",
}

// CheckFormal reports the first mistake in romanized formal Arabic, which adds
// th, dh and j to the alphabet and has no stress marks.
func CheckFormal(text string) error {
	isSeparator := func(character rune) bool { return strings.ContainsRune(" -"+punctuationMarks, character) }
	for word := range strings.FieldsFuncSeq(text, isSeparator) {
		if strings.HasPrefix(word, GlottalStop) {
			return fmt.Errorf("%q starts with ’; omit an initial hamza, write ق as q, and do not put this value in single quotes", word)
		}
		if _, err := splitPhonemes(word, formalAlphabet); err != nil {
			return err
		}
	}
	return nil
}

func splitPhonemes(text string, alphabet []string) ([]string, error) {
	var phonemes []string
	for text != "" {
		index := slices.IndexFunc(alphabet, func(letter string) bool { return strings.HasPrefix(text, letter) })
		if index < 0 {
			return nil, newLetterError([]rune(text)[0])
		}
		phonemes = append(phonemes, alphabet[index])
		text = text[len(alphabet[index]):]
	}
	return phonemes, nil
}

func newLetterError(letter rune) error {
	if hint, hasHint := letterHints[letter]; hasHint {
		return fmt.Errorf("%q is not in the romanization alphabet; %s", letter, hint)
	}
	return fmt.Errorf("%q (%U) is not in the romanization alphabet", letter, letter)
}

func isLongVowel(phoneme string) bool {
	return slices.Contains(longVowels, phoneme)
}

func isVowel(phoneme string) bool {
	return slices.Contains(shortVowels, phoneme) || isLongVowel(phoneme)
}
