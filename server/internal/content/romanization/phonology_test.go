package romanization_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestCheckStressAcceptsCairoStress(t *testing.T) {
	for name, notation := range map[string]string{
		"final long vowel":             "ki.TĀB",
		"final consonant cluster":      "ka.TABT",
		"heavy penult":                 "mu.DAR.ris",
		"light penult after heavy":     "mad.RA.sa",
		"two light syllables":          "3A.ra.bi",
		"three light syllables":        "sha.ga.RI.tu",
		"two light after heavy":        "bi.tish.TA.gha.li",
		"clitic is not counted":        "wi-KA.ta.bu",
		"vowelless suffix is the coda": "ma-ka.TAB-sh",
		"false digraph is no clitic":   "AS-hal",
	} {
		t.Run(name, func(t *testing.T) {
			assert.NoError(t, parsePhrase(t, notation).CheckStress())
		})
	}
}

func TestCheckStressNamesExpectedSyllable(t *testing.T) {
	for notation, expectedSyllable := range map[string]string{
		"MAD.ra.sa": `"ra"`,
		"KA.tabt":   `"tabt"`,
		"3a.RA.bi":  `"3a"`,
		"shuk.RAN":  `"shuk"`,
		"as-HAL":    `"as"`,
	} {
		t.Run(notation, func(t *testing.T) {
			assert.ErrorContains(t, parsePhrase(t, notation).CheckStress(), "the stress is on "+expectedSyllable)
		})
	}
}

func TestCheckStressRejectsUnstressedLongVowel(t *testing.T) {
	assert.ErrorContains(t, parsePhrase(t, "mā.SHĪN").CheckStress(), `"mā" has a long vowel`)
}

func TestCheckArticlesRejectsUnassimilatedArticle(t *testing.T) {
	assert.ErrorContains(t, parsePhrase(t, "il-SHAMS").CheckArticles(), "pronounced sh")
}

func TestCheckArticlesAcceptsArticleAsHeard(t *testing.T) {
	assert.NoError(t, parsePhrase(t, "ish-SHAMS wil-’A.mar").CheckArticles())
}
