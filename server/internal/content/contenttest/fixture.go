// Package contenttest provides a small course and generated audio for tests.
package contenttest

import (
	"embed"
	"os"
	"path/filepath"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"bolbol/server/internal/content/clips"
	"bolbol/server/internal/content/course"
)

// fixtureFiles holds a course source and an audio directory in their released
// formats, with every optional field. Later versions must open them unedited.
//
//go:embed fixture
var fixtureFiles embed.FS

// Fixture is a temporary copy of a course with one unit, two lessons and all 18 clips.
type Fixture struct {
	t                                         *testing.T
	CourseDirectory, AudioDirectory, UnitPath string
}

// NewFixture copies the course to a directory that is removed when the test ends.
func NewFixture(t *testing.T) Fixture {
	t.Helper()
	root := t.TempDir()
	require.NoError(t, os.CopyFS(root, fixtureFiles))
	return Fixture{
		t:               t,
		CourseDirectory: filepath.Join(root, "fixture"),
		AudioDirectory:  filepath.Join(root, "fixture", "audio"),
		UnitPath:        filepath.Join(root, "fixture", "units", "01-greetings.yaml"),
	}
}

// RewriteUnit replaces the text of the unit file with the result of transform.
func (fixture Fixture) RewriteUnit(transform func(text string) string) {
	fixture.t.Helper()
	text := ReadFile(fixture.t, fixture.UnitPath)
	rewritten := transform(text)
	require.NotEqual(fixture.t, text, rewritten, "transform left the unit file unchanged")
	require.NoError(fixture.t, os.WriteFile(fixture.UnitPath, []byte(rewritten), 0o644))
}

// ReplaceText replaces the first occurrence of oldText in the unit file.
func (fixture Fixture) ReplaceText(oldText, newText string) {
	fixture.t.Helper()
	fixture.RewriteUnit(func(text string) string { return strings.Replace(text, oldText, newText, 1) })
}

// RemoveClip deletes one clip's MP3 file.
func (fixture Fixture) RemoveClip(clipID string) {
	fixture.t.Helper()
	require.NoError(fixture.t, os.Remove(filepath.Join(fixture.AudioDirectory, clipID+".mp3")))
}

// RenameClip gives a clip the id of a renamed utterance.
func (fixture Fixture) RenameClip(oldID, newID string) {
	fixture.t.Helper()
	metadataPath := filepath.Join(fixture.AudioDirectory, clips.MetadataFileName)
	metadata := strings.Replace(ReadFile(fixture.t, metadataPath), strconv.Quote(oldID), strconv.Quote(newID), 1)
	require.NoError(fixture.t, os.WriteFile(metadataPath, []byte(metadata), 0o644))
	require.NoError(fixture.t, os.Rename(filepath.Join(fixture.AudioDirectory, oldID+".mp3"), filepath.Join(fixture.AudioDirectory, newID+".mp3")))
}

// LoadCourse returns the course, which must be valid.
func (fixture Fixture) LoadCourse() course.Course {
	fixture.t.Helper()
	source, err := course.Load(fixture.CourseDirectory)
	require.NoError(fixture.t, err)
	return source
}

// OpenLibrary returns a library of the fixture's audio directory.
func (fixture Fixture) OpenLibrary() clips.Library {
	fixture.t.Helper()
	library, err := clips.OpenLibrary([]string{fixture.AudioDirectory})
	require.NoError(fixture.t, err)
	return library
}

// ReadFile returns the content of the file at the joined path.
func ReadFile(t *testing.T, pathElements ...string) string {
	t.Helper()
	data, err := os.ReadFile(filepath.Join(pathElements...))
	require.NoError(t, err)
	return string(data)
}
