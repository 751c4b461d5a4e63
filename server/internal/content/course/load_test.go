package course_test

import (
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/charmap"

	"bolbol/server/internal/content/contenttest"
	"bolbol/server/internal/content/course"
)

func loadProblems(t *testing.T, fixture contenttest.Fixture) course.Problems {
	t.Helper()
	_, err := course.Load(fixture.CourseDirectory)
	var problems course.Problems
	require.ErrorAs(t, err, &problems)
	return problems
}

// invalidEdit is one edit of the fixture, and the only problem that it must cause.
type invalidEdit struct {
	oldText, newText string
	expectedLine     int
	expectedMessage  string
}

func assertProblemsReported(t *testing.T, edits map[string]invalidEdit) {
	t.Helper()
	for name, edit := range edits {
		t.Run(name, func(t *testing.T) {
			fixture := contenttest.NewFixture(t)
			fixture.ReplaceText(edit.oldText, edit.newText)

			problems := loadProblems(t, fixture)

			require.Len(t, problems, 1)
			assert.Equal(t, course.Position{File: fixture.UnitPath, Line: edit.expectedLine}, problems[0].Position)
			assert.Contains(t, problems[0].Message, edit.expectedMessage)
		})
	}
}

func TestLoadReportsStructuralProblems(t *testing.T) {
	assertProblemsReported(t, map[string]invalidEdit{
		"colon in value":    {"Say it before noon.", "Say it: before noon.", 14, "double quotes"},
		"tab indentation":   {"    title: Saying", "\ttitle: Saying", 6, "invalid YAML"},
		"repeated field":    {"english: Hello\n", "english: Hello\n        english: Hi\n", 20, "already defined"},
		"misspelled field":  {"formal:", "forml:", 15, `unknown field "forml"`},
		"missing field":     {"        english: Hello\n", "", 16, `"english" is missing`},
		"blank field":       {"english: Hello", "english:", 19, `"english" is missing or empty`},
		"list for text":     {"english: Hello", "english: [Hello]", 19, "must be text"},
		"text for mapping":  {"group:\n            syllables: iz.zay.YU.ku?\n            arabic: إزيكو؟", "group: ku", 32, "expected fields"},
		"second document":   {"dialogue:", "---\ndialogue:", 1, "one unit per file"},
		"invalid syllables": {"AH.lan", "ah.lan", 17, "stressed syllable count is 0"},
		"quoted syllables":  {"AH.lan", "'AH.lan'", 17, "single quotes"},
		"quoted formal":     {"ṣabāḥ al-khayr", "'ṣabāḥ al-khayr'", 15, "single quotes"},
		"hash in value":     {"english: Hello", "english: Room #5", 19, "drops the text from # on"},
	})
}

func TestLoadReportsEveryProblemInLineOrder(t *testing.T) {
	fixture := contenttest.NewFixture(t)
	fixture.ReplaceText("IN.ta", "in.ta")
	fixture.ReplaceText("icon: hand-wave", "icon: Hand Wave")

	problems := loadProblems(t, fixture)

	require.Len(t, problems, 2)
	assert.Equal(t, []int{3, 36}, []int{problems[0].Position.Line, problems[1].Position.Line})
}

func TestLoadKeepsLineNumbersWithCRLF(t *testing.T) {
	fixture := contenttest.NewFixture(t)
	fixture.ReplaceText("IN.ta", "in.ta")
	fixture.RewriteUnit(strings.NewReplacer("\n", "\r\n").Replace)

	assert.ErrorContains(t, loadProblems(t, fixture), fmt.Sprintf("%s:36: ", fixture.UnitPath))
}

func TestLoadRejectsLegacyEncoding(t *testing.T) {
	fixture := contenttest.NewFixture(t)
	arabic, err := charmap.Windows1256.NewEncoder().String("أهلا")
	require.NoError(t, err)
	fixture.ReplaceText("أهلا", arabic)

	assert.ErrorContains(t, loadProblems(t, fixture), ":18: invalid encoding; save the file as UTF-8")
}

func TestLoadReadsScalarsAsTyped(t *testing.T) {
	for _, english := range []string{"1.50", "007", "null", "true"} {
		t.Run(english, func(t *testing.T) {
			fixture := contenttest.NewFixture(t)
			fixture.ReplaceText("english: Good morning", "english: "+english)

			assert.Equal(t, english, fixture.LoadCourse().Words()[0].English)
		})
	}
}

func TestLoadKeepsQuotedHashAndIgnoresComments(t *testing.T) {
	fixture := contenttest.NewFixture(t)
	fixture.ReplaceText("english: Good morning", "# Above\n        english: \"Room #5\" # Beside\n        # Below")

	assert.Equal(t, "Room #5", fixture.LoadCourse().Words()[0].English)
}

func TestLoadRejectsUnitSavedAsTextFile(t *testing.T) {
	fixture := contenttest.NewFixture(t)
	path := filepath.Join(filepath.Dir(fixture.UnitPath), "02-family.yaml.txt")
	require.NoError(t, os.WriteFile(path, nil, 0o644))

	_, err := course.Load(fixture.CourseDirectory)

	assert.ErrorContains(t, err, path+`: file extension is ".txt", expected .yaml`)
}

func TestLoadRejectsDirectoryWithoutUnits(t *testing.T) {
	_, err := course.Load(t.TempDir())

	assert.ErrorContains(t, err, "read unit directory")
}

func TestLoadAcceptsBolbolCourseWithItsOutline(t *testing.T) {
	source, err := course.Load("../../../../content")

	require.NoError(t, err)
	assert.GreaterOrEqual(t, len(source.Units), 12)
	assert.GreaterOrEqual(t, len(source.Words()), 400)
	assert.Len(t, source.Lessons()[0].Words, 6)
	for _, unit := range source.Units {
		assert.Len(t, unit.Lessons, 5, "unit %q", unit.ID)
	}
}
