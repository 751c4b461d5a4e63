package course_test

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bolbol/server/internal/content/contenttest"
	"bolbol/server/internal/content/course"
)

const (
	goodbyeWord = `      - id: goodbye
        syllables: MA.3a s-sa.LĀ.ma
        arabic: مع السلامة
        english: Goodbye
        context: Say it to the one who leaves.
`
	greetingLine = `    - id: greeting
      role: Neighbour
      syllables: ṣa.BĀḤ il-KHĒR!
      arabic: صباح الخير!
      english: Good morning!
`
)

func TestLoadReportsWordProblems(t *testing.T) {
	assertProblemsReported(t, map[string]invalidEdit{
		"id is not a slug":       {"id: hello", "id: ../hello", 16, "small letters and digits"},
		"duplicate id":           {"id: you", "id: hello", 35, `duplicate word id "hello", first used at`},
		"duplicate word":         {"ṬĀ.li.ba", "AH.lan!", 71, `duplicate romanized word "ahlan"`},
		"duplicate prompt":       {"english: You", "english: hello!", 38, `duplicate English prompt "hello"`},
		"answer in context":      {"It suits anyone.", "Ahlan suits anyone.", 20, `contains the answer "ahlan"`},
		"form in context":        {"It follows a greeting.", "A woman hears izzayyik.", 25, "contains the answer"},
		"two context sentences":  {"It suits anyone.", "It suits anyone. Use it.", 20, "more than one sentence"},
		"unknown reply":          {"reply: fine", "reply: good", 26, "not the id of a word"},
		"forms without subject":  {"        dependsOn: listener\n", "", 21, "expected listener or speaker"},
		"subject without forms":  {"formal: ṣabāḥ al-khayr", "dependsOn: speaker", 15, "there are no forms"},
		"group as speaker":       {"dependsOn: listener", "dependsOn: speaker", 27, "requires dependsOn: listener"},
		"stress against rule":    {"iz.ZAY.yik?", "IZ.zay.yik?", 30, "by Cairo's rule"},
		"unassimilated article":  {"MA.3a s-sa", "MA.3a l-sa", 41, "write what is heard"},
		"initial hamza":          {"IN.ta", "’IN.ta", 36, "arabic has no ق"},
		"Latin in Arabic field":  {"أهلا", "ahlan", 18, "not in Arabic script"},
		"capital in formal word": {"formal: ṣabāḥ", "formal: Ṣabāḥ", 15, "not in the romanization alphabet"},
	})
}

func TestLoadReportsDialogueProblems(t *testing.T) {
	assertProblemsReported(t, map[string]invalidEdit{
		"too few lines":     {greetingLine, "", 82, "line count is 5, expected 6 to 10"},
		"three roles":       {"[Neighbour, Host]", "[Neighbour, Host, Guest]", 81, "expected 2 different roles"},
		"unknown role":      {"role: Host", "role: Guest", 89, `role is "Guest"`},
		"duplicate line id": {"id: offer", "id: answer", 98, `duplicate line id "answer"`},
		"untaught word":     {"ta.MĀM, ’AH.wa?", "ta.MĀM, SHĀY?", 100, `"shāy" is not taught`},
	})
}

func TestLoadReportsLessonWordCount(t *testing.T) {
	fixture := contenttest.NewFixture(t)
	fixture.ReplaceText(goodbyeWord, "")

	assert.ErrorContains(t, loadProblems(t, fixture), `:9: lesson "saying-hello": word count is 4, expected 5 to 8`)
}

func TestLoadReportsDuplicateAcrossFiles(t *testing.T) {
	fixture := contenttest.NewFixture(t)
	copyPath := filepath.Join(filepath.Dir(fixture.UnitPath), "02-copy.yaml")
	require.NoError(t, os.WriteFile(copyPath, []byte(contenttest.ReadFile(t, fixture.UnitPath)), 0o644))

	assert.ErrorContains(t, loadProblems(t, fixture), copyPath+`:1: duplicate unit id "greetings", first used at `+fixture.UnitPath+":1")
}

func TestLoadRequiresDialogue(t *testing.T) {
	fixture := contenttest.NewFixture(t)
	fixture.RewriteUnit(func(text string) string {
		lessons, _, _ := strings.Cut(text, "dialogue:")
		return lessons
	})

	assert.ErrorContains(t, loadProblems(t, fixture), `field "dialogue" is missing`)
}

func TestLoadAcceptsTaughtWordInConnectedSpeech(t *testing.T) {
	for name, notation := range map[string]string{
		"article":        "il-’AH.wa",
		"fused clitic":   "WAH.lan",
		"elided vowel":   "ta.MĀM NTA",
		"pronoun suffix": "ṣa.BĀ.ḥak",
		"without clitic": "KHĒR",
	} {
		t.Run(name, func(t *testing.T) {
			fixture := contenttest.NewFixture(t)
			fixture.ReplaceText("ta.MĀM, ’AH.wa?", notation)

			_, err := course.Load(fixture.CourseDirectory)

			assert.NoError(t, err)
		})
	}
}
