package romanization_test

import (
	"strings"
	"testing"
	"unicode/utf16"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bolbol/server/internal/content/romanization"
)

func parsePhrase(t *testing.T, notation string) romanization.Phrase {
	t.Helper()
	phrase, err := romanization.Parse(notation)
	require.NoError(t, err)
	return phrase
}

func TestStringDropsDotsAndCapitals(t *testing.T) {
	assert.Equal(t, "ṣabāḥ il-khēr, izzayyak?", parsePhrase(t, "ṣa.BĀḤ il-KHĒR, iz.ZAY.yak?").String())
}

func TestStringSeparatesFalseDigraphWithHyphen(t *testing.T) {
	assert.Equal(t, "as-hal", parsePhrase(t, "AS.hal").String())
}

func TestStressRangesCoverEachStressedSyllable(t *testing.T) {
	ranges := parsePhrase(t, "ṣa.BĀḤ il-KHĒR!").StressRanges()

	assert.Equal(t, []romanization.Range{{Start: 2, End: 5}, {Start: 9, End: 13}}, ranges)
}

func TestStressRangesIncludeCaselessLetters(t *testing.T) {
	assert.Equal(t, []romanization.Range{{Start: 0, End: 2}}, parsePhrase(t, "3Ā.yiz").StressRanges())
}

func TestParseAcceptsElidedClitic(t *testing.T) {
	assert.Equal(t, "ma3a s-salāma", parsePhrase(t, "MA.3a s-sa.LĀ.ma").String())
}

func TestParseNamesCauseOfInvalidNotation(t *testing.T) {
	for notation, expectedMessage := range map[string]string{
		"7a.BĪ.bi":    "write ḥ",
		"CA.fe":       "not in the romanization alphabet",
		"shuk.ran":    "stressed syllable count is 0",
		"SHUK.RAN":    "stressed syllable count is 2",
		"fēn":         "no syllable is stressed",
		"Shuk.ran":    "mixes capitals and small letters",
		"SHUKRAN":     "more than one vowel",
		"SHUK.ran.":   "empty syllable",
		"FĒN ?":       "empty syllable",
		"SHUK.r.an":   "has no vowel",
		"w FĒN":       "word has no vowel",
		"KAT.ab":      "starts with a vowel",
		"ma.DRA.sa":   "starts with two consonants",
		"’SHUK.ran’":  "single quotes",
		"sa.‘Ī.da":    "write ع as 3",
		"L-ḥam.du.lu": "has no vowel",
	} {
		t.Run(notation, func(t *testing.T) {
			_, err := romanization.Parse(notation)

			assert.ErrorContains(t, err, expectedMessage)
		})
	}
}

func TestCheckFormalAcceptsFormalLetters(t *testing.T) {
	assert.NoError(t, romanization.CheckFormal("hādhā thawb jadīd, ilā l-liqā’"))
}

func TestCheckFormalRejectsSyllableNotation(t *testing.T) {
	assert.ErrorContains(t, romanization.CheckFormal("kay.fa"), "not in the romanization alphabet")
}

// FuzzParse checks that Parse never panics, and that whatever it accepts keeps
// its letters, has valid stress ranges and survives a round trip.
func FuzzParse(f *testing.F) {
	for _, seed := range []string{"iz.ZAY.yak?", "ṣa.BĀḤ il-KHĒR!", "AS-hal", "AS.hal", "ma-3A.raf-sh", "’AH.wa, w-SHĀY", "-", "İ", "\xff"} {
		f.Add(seed)
	}
	separatorRemover := strings.NewReplacer(".", "", "-", "", " ", "")
	f.Fuzz(func(t *testing.T, notation string) {
		phrase, err := romanization.Parse(notation)
		if err != nil {
			return
		}
		_, _ = phrase.CheckStress(), phrase.CheckArticles()

		sourceLetters := strings.ToLower(strings.Join(strings.Fields(notation), ""))
		assert.Equal(t, separatorRemover.Replace(sourceLetters), separatorRemover.Replace(phrase.String()))
		previousEnd := 0
		for _, stressRange := range phrase.StressRanges() {
			assert.LessOrEqual(t, previousEnd, stressRange.Start)
			assert.Less(t, stressRange.Start, stressRange.End)
			previousEnd = stressRange.End
		}
		assert.LessOrEqual(t, previousEnd, len(utf16.Encode([]rune(phrase.String()))))
		assert.Equal(t, phrase, parsePhrase(t, phrase.Notation()))
	})
}
