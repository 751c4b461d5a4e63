package romanization

import (
	"slices"
	"strings"
	"unicode/utf16"
)

// Phrase is a parsed "syllables" value.
type Phrase []Word

// Word is a run of syllables between spaces, clitics included.
type Word struct {
	Syllables   []Syllable `json:"syllables"`
	Punctuation string     `json:"punctuation"`
}

// Syllable has one vowel, or none when it is an elided clitic such as "l-".
type Syllable struct {
	Phonemes   []string `json:"phonemes"`
	IsStressed bool     `json:"isStressed"`
	// EndsClitic is true when a hyphen joins the syllable to the next one.
	EndsClitic bool `json:"-"`
}

// Span is a part of the displayed text that is wholly stressed or unstressed.
type Span struct {
	Text       string
	IsStressed bool
}

// Range is an end-exclusive range of UTF-16 offsets.
type Range struct {
	Start, End int
}

// String returns the displayed text: lower case and without dots.
func (phrase Phrase) String() string {
	var text strings.Builder
	for _, span := range phrase.Spans() {
		text.WriteString(span.Text)
	}
	return text.String()
}

// Spans returns the displayed text as syllables and separators.
func (phrase Phrase) Spans() []Span {
	var spans []Span
	for wordIndex, word := range phrase {
		if wordIndex > 0 {
			spans = append(spans, Span{Text: " "})
		}
		for index, syllable := range word.Syllables {
			if index > 0 && needsHyphen(word.Syllables[index-1], syllable) {
				spans = append(spans, Span{Text: "-"})
			}
			spans = append(spans, Span{Text: syllable.String(), IsStressed: syllable.IsStressed})
		}
		if word.Punctuation != "" {
			spans = append(spans, Span{Text: word.Punctuation})
		}
	}
	return spans
}

// StressRanges returns the position of each stressed syllable in String.
func (phrase Phrase) StressRanges() []Range {
	var ranges []Range
	offset := 0
	for _, span := range phrase.Spans() {
		end := offset + len(utf16.Encode([]rune(span.Text)))
		if span.IsStressed {
			ranges = append(ranges, Range{Start: offset, End: end})
		}
		offset = end
	}
	return ranges
}

// Notation returns the canonical source form, which Parse reads back unchanged.
func (phrase Phrase) Notation() string {
	notations := make([]string, len(phrase))
	for index, word := range phrase {
		notations[index] = word.formatNotation() + word.Punctuation
	}
	return strings.Join(notations, " ")
}

// String returns the displayed text of the word without its punctuation.
func (word Word) String() string {
	return Phrase{{Syllables: word.Syllables}}.String()
}

// Host returns the word without the clitics that precede its stressed syllable.
func (word Word) Host() Word {
	start := 0
	for index, syllable := range word.Syllables {
		if syllable.IsStressed {
			break
		}
		if syllable.EndsClitic {
			start = index + 1
		}
	}
	return Word{Syllables: word.Syllables[start:]}
}

// String returns the syllable's letters in lower case.
func (syllable Syllable) String() string {
	return strings.Join(syllable.Phonemes, "")
}

func (word Word) formatNotation() string {
	var notation strings.Builder
	for index, syllable := range word.Syllables {
		if index > 0 && needsHyphen(word.Syllables[index-1], syllable) {
			notation.WriteString("-")
		} else if index > 0 {
			notation.WriteString(".")
		}
		if syllable.IsStressed {
			notation.WriteString(strings.ToUpper(syllable.String()))
		} else {
			notation.WriteString(syllable.String())
		}
	}
	return notation.String()
}

func (syllable Syllable) findVowelIndex() int {
	return slices.IndexFunc(syllable.Phonemes, isVowel)
}

func (syllable Syllable) hasVowel() bool {
	return syllable.findVowelIndex() >= 0
}

func (syllable Syllable) getLastPhoneme() string {
	return syllable.Phonemes[len(syllable.Phonemes)-1]
}

func needsHyphen(previous, next Syllable) bool {
	return previous.EndsClitic || formsFalseDigraph(previous, next)
}

// formsFalseDigraph reports whether joining the syllables would turn two
// consonants into one digraph, as in "as" and "hal".
func formsFalseDigraph(previous, next Syllable) bool {
	return slices.Contains(digraphs, previous.getLastPhoneme()+next.Phonemes[0])
}
