package clips_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bolbol/server/internal/content/clips"
	"bolbol/server/internal/content/contenttest"
)

func TestFindMissingClipsReportsDeletedFile(t *testing.T) {
	fixture := contenttest.NewFixture(t)
	fixture.RemoveClip("how-are-you.woman")

	missing := fixture.OpenLibrary().FindMissingClips(fixture.LoadCourse().Utterances())

	require.Len(t, missing, 1)
	assert.ErrorContains(t, missing, `:30: clip "how-are-you.woman" is missing`)
}

func TestFindMissingClipsReportsClipForDifferentText(t *testing.T) {
	fixture := contenttest.NewFixture(t)
	fixture.ReplaceText("ṬĀ.li.ba", "ṬAL.ba")

	missing := fixture.OpenLibrary().FindMissingClips(fixture.LoadCourse().Utterances())

	assert.ErrorContains(t, missing, `clip "student" was recorded for different text: "ṬĀ.li.ba", expected "ṬAL.ba"`)
}

func TestReadClipPrefersFirstDirectory(t *testing.T) {
	fixture := contenttest.NewFixture(t)
	utterance := fixture.LoadCourse().Utterances()[0]
	clip, err := fixture.OpenLibrary().ReadClip(utterance)
	require.NoError(t, err)
	preferred, err := clips.OpenDirectory(t.TempDir())
	require.NoError(t, err)
	clip.Speaker = "Preferred speaker"
	require.NoError(t, preferred.SaveClips([]clips.Clip{clip}))

	actual, err := append(clips.Library{preferred}, fixture.OpenLibrary()...).ReadClip(utterance)

	require.NoError(t, err)
	assert.Equal(t, "Preferred speaker", actual.Speaker)
}

func TestReadClipRejectsFileReplacedWithoutImport(t *testing.T) {
	fixture := contenttest.NewFixture(t)
	require.NoError(t, os.WriteFile(filepath.Join(fixture.AudioDirectory, "good-morning.mp3"), []byte("other"), 0o644))

	_, err := fixture.OpenLibrary().ReadClip(fixture.LoadCourse().Utterances()[0])

	assert.ErrorContains(t, err, "does not match its sha256")
}

func TestOpenLibraryRejectsMissingDirectory(t *testing.T) {
	_, err := clips.OpenLibrary([]string{filepath.Join(t.TempDir(), "missing")})

	assert.ErrorIs(t, err, os.ErrNotExist)
}

func TestOpenDirectoryReportsLineOfInvalidMetadata(t *testing.T) {
	path := t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(path, clips.MetadataFileName), []byte("\n<<<<<<< HEAD\n"), 0o644))

	_, err := clips.OpenDirectory(path)

	assert.ErrorContains(t, err, "clips.jsonl:2: invalid clip metadata")
}

func TestPruneClipsDeletesOnlyOutdatedClips(t *testing.T) {
	fixture := contenttest.NewFixture(t)
	fixture.ReplaceText("ṬĀ.li.ba", "ṬAL.ba")
	fixture.ReplaceText("id: thanks", "id: thank-you")

	deletedIDs, err := fixture.OpenLibrary()[0].PruneClips(fixture.LoadCourse().Utterances())

	require.NoError(t, err)
	assert.Equal(t, []string{"student", "thanks"}, deletedIDs)
	assert.NoFileExists(t, filepath.Join(fixture.AudioDirectory, "thanks.mp3"))
	assert.Len(t, fixture.OpenLibrary().FindMissingClips(fixture.LoadCourse().Utterances()), 2)
}
