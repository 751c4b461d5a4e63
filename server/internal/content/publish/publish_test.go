package publish_test

import (
	"crypto/sha256"
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/unicode/norm"

	"bolbol/server/internal/api/model"
	"bolbol/server/internal/content/contenttest"
	"bolbol/server/internal/content/publish"
)

// publisher publishes one fixture to one output directory.
type publisher struct {
	contenttest.Fixture
	publish.Options
}

func newPublisher(t *testing.T) *publisher {
	t.Helper()
	return &publisher{Fixture: contenttest.NewFixture(t), Options: publish.Options{OutputDirectory: t.TempDir()}}
}

func (publisher *publisher) writeCourse() (publish.Result, error) {
	return publish.WriteCourse(publisher.LoadCourse(), publisher.OpenLibrary(), publisher.Options)
}

func (publisher *publisher) publishManifest(t *testing.T) model.Manifest {
	t.Helper()
	result, err := publisher.writeCourse()
	require.NoError(t, err)
	return result.Manifest
}

func (publisher *publisher) readManifestFile(t *testing.T) string {
	t.Helper()
	return contenttest.ReadFile(t, publisher.OutputDirectory, "manifest.json")
}

func TestWriteCourseOpensReleasedSourceAndClipFormats(t *testing.T) {
	publisher := newPublisher(t)

	publisher.publishManifest(t)

	assert.JSONEq(t, contenttest.ReadFile(t, "testdata", "manifest.json"), publisher.readManifestFile(t))
}

func TestWriteCourseNamesAudioByItsHash(t *testing.T) {
	publisher := newPublisher(t)

	word := publisher.publishManifest(t).Words[0]

	data := contenttest.ReadFile(t, publisher.OutputDirectory, "audio", word.AudioKey)
	assert.Equal(t, fmt.Sprintf("%.16x.mp3", sha256.Sum256([]byte(data))), word.AudioKey)
	assert.Len(t, data, word.AudioBytes)
}

func TestWriteCourseGivesSameManifestForEquivalentSource(t *testing.T) {
	encodeUTF16 := func(text string) string {
		encoded, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(text)
		require.NoError(t, err)
		return encoded
	}
	for name, transform := range map[string]func(string) string{
		"byte order mark":    func(text string) string { return "\ufeff" + text },
		"UTF-16":             encodeUTF16,
		"CRLF":               strings.NewReplacer("\n", "\r\n").Replace,
		"decomposed accents": norm.NFD.String,
		"ASCII apostrophe":   strings.NewReplacer("’", "'").Replace,
		"half ring":          strings.NewReplacer("’", "ʾ").Replace,
		"no-break spaces":    strings.NewReplacer(" ", "\u00a0").Replace,
		"tab between words":  strings.NewReplacer("Good morning", "Good\tmorning").Replace,
		"inline comment":     strings.NewReplacer("id: hello", "id: hello # Checked").Replace,
		"direction marks":    strings.NewReplacer("arabic: ", "arabic: \u200f").Replace,
	} {
		t.Run(name, func(t *testing.T) {
			publisher := newPublisher(t)
			expected := publisher.publishManifest(t)
			publisher.RewriteUnit(transform)

			assert.Equal(t, expected, publisher.publishManifest(t))
		})
	}
}

func TestWriteCourseKeepsVersionOfUnchangedCourse(t *testing.T) {
	publisher := newPublisher(t)
	publisher.publishManifest(t)

	result, err := publisher.writeCourse()

	require.NoError(t, err)
	assert.False(t, result.IsChanged)
	assert.Equal(t, 1, result.Manifest.Version)
}

func TestWriteCourseIncrementsOnlyChangedVersions(t *testing.T) {
	publisher := newPublisher(t)
	publisher.publishManifest(t)
	publisher.ReplaceText("english: Coffee", "english: A coffee")

	manifest := publisher.publishManifest(t)

	assert.Equal(t, 2, manifest.Version)
	assert.Equal(t, 1, manifest.Lessons[0].Version)
	assert.Equal(t, 2, manifest.Lessons[1].Version)
}

func TestWriteCourseLeavesManifestUnchangedOnError(t *testing.T) {
	for expectedMessage, breakCourse := range map[string]func(*publisher){
		`clip "coffee" is missing`:    func(publisher *publisher) { publisher.RemoveClip("coffee") },
		"recorded for different text": func(publisher *publisher) { publisher.ReplaceText("ṬĀ.li.ba", "ṬAL.ba") },
		`removed: lesson "having-coffee"`: func(publisher *publisher) {
			publisher.ReplaceText("id: having-coffee", "id: coffee-time")
		},
		`removed: word "coffee"`: func(publisher *publisher) {
			publisher.ReplaceText("id: coffee", "id: black-coffee")
			publisher.RenameClip("coffee", "black-coffee")
		},
		"expected at most 1900000": func(publisher *publisher) {
			publisher.ReplaceText("title: Greetings", "title: "+strings.Repeat("a", 1_900_000))
		},
	} {
		t.Run(expectedMessage, func(t *testing.T) {
			publisher := newPublisher(t)
			publisher.publishManifest(t)
			expectedManifest := publisher.readManifestFile(t)
			breakCourse(publisher)

			_, err := publisher.writeCourse()

			require.ErrorContains(t, err, expectedMessage)
			assert.Equal(t, expectedManifest, publisher.readManifestFile(t))
		})
	}
}

func TestWriteCourseWritesNoManifestWhenAudioCannotBeWritten(t *testing.T) {
	publisher := newPublisher(t)
	require.NoError(t, os.WriteFile(filepath.Join(publisher.OutputDirectory, "audio"), nil, 0o644))

	_, err := publisher.writeCourse()

	require.Error(t, err)
	assert.NoFileExists(t, filepath.Join(publisher.OutputDirectory, "manifest.json"))
}

func TestWriteCourseRemovesIDWhenAllowed(t *testing.T) {
	publisher := newPublisher(t)
	publisher.publishManifest(t)
	publisher.ReplaceText("id: having-coffee", "id: coffee-time")
	publisher.AllowRemoval = true

	assert.Equal(t, []string{"saying-hello", "coffee-time"}, publisher.publishManifest(t).Units[0].LessonIDs)
}
