package recordingscript_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bolbol/server/internal/content/contenttest"
	"bolbol/server/internal/content/recordingscript"
)

const firstLessonPage = "01-1-saying-hello.html"

func exportPage(t *testing.T, fixture contenttest.Fixture, fileName string) string {
	t.Helper()
	outputDirectory := t.TempDir()
	_, err := recordingscript.Export(fixture.LoadCourse(), fixture.OpenLibrary(), outputDirectory)
	require.NoError(t, err)
	return contenttest.ReadFile(t, outputDirectory, fileName)
}

func TestExportLinksEachLessonAndDialogue(t *testing.T) {
	index := exportPage(t, contenttest.NewFixture(t), recordingscript.IndexFileName)

	assert.Regexp(t, `(?s)01-1-saying-hello\.html.*01-2-having-coffee\.html.*01-3-at-the-door\.html`, index)
}

func TestExportListsClipsInImportOrder(t *testing.T) {
	fixture := contenttest.NewFixture(t)
	var clipIDs []string
	for _, utterance := range fixture.LoadCourse().Lessons()[0].Utterances() {
		clipIDs = append(clipIDs, "<code>"+utterance.ClipID+"</code>")
	}

	assert.Regexp(t, "(?s)"+strings.Join(clipIDs, ".*"), exportPage(t, fixture, firstLessonPage))
}

func TestExportShowsFormWithStressAndListener(t *testing.T) {
	page := exportPage(t, contenttest.NewFixture(t), firstLessonPage)

	assert.Regexp(t, `(?s)izzay<b>yu</b>ku\?.*How are you\?.*To a group.*إزيكو؟`, page)
}

func TestExportHighlightsDoubt(t *testing.T) {
	page := exportPage(t, contenttest.NewFixture(t), "01-2-having-coffee.html")

	assert.Equal(t, 1, strings.Count(page, `class="row doubt"`))
	assert.Contains(t, page, "Is the shorter form more common?")
}

func TestExportEmbedsOnlyExistingClips(t *testing.T) {
	fixture := contenttest.NewFixture(t)
	fixture.RemoveClip("hello")

	page := exportPage(t, fixture, firstLessonPage)

	assert.Equal(t, 6, strings.Count(page, `src="data:audio/mpeg;base64,`))
	assert.Equal(t, 1, strings.Count(page, "Not recorded yet"))
}

func TestExportEscapesCourseText(t *testing.T) {
	fixture := contenttest.NewFixture(t)
	fixture.ReplaceText("title: Saying hello", "title: </title><script>alert(1)</script>")
	fixture.ReplaceText("english: Hello", "english: <script>alert(2)</script>")

	page := exportPage(t, fixture, firstLessonPage)

	assert.NotContains(t, page, "<script>")
	assert.Contains(t, page, "&lt;script&gt;alert(2)&lt;/script&gt;")
}
