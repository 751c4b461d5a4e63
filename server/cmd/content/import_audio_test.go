package main

import (
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bolbol/server/internal/content/clips"
	"bolbol/server/internal/content/contenttest"
)

const testSpeaker = "Test speaker"

func writeRecording(t *testing.T, directory, fileName string, amplitudes ...float64) string {
	t.Helper()
	return contenttest.WriteAudioFile(t, filepath.Join(directory, fileName), contenttest.GenerateRecording(amplitudes...))
}

func runImport(fixture contenttest.Fixture, arguments ...string) (string, error) {
	return runCommand(fixture, append([]string{"import-audio", "--speaker", testSpeaker, "--license", "CC0"}, arguments...)...)
}

// listImportedIDs returns the ids of the clips credited to testSpeaker, in course order.
func listImportedIDs(t *testing.T, fixture contenttest.Fixture) []string {
	t.Helper()
	library := fixture.OpenLibrary()
	var ids []string
	for _, utterance := range fixture.LoadCourse().Utterances() {
		clip, err := library.ReadClip(utterance)
		require.NoError(t, err)
		if clip.Speaker == testSpeaker {
			ids = append(ids, clip.ID)
		}
	}
	return ids
}

func TestImportAudioSplitsLessonAndShowsProgress(t *testing.T) {
	fixture := contenttest.NewFixture(t)

	output, err := runImport(fixture, writeRecording(t, t.TempDir(), "Voice memo 1.M4A", 0.1, 0.2, 0.3, 0.4, 0.5), "--lesson", "having-coffee")

	require.NoError(t, err)
	assert.Equal(t, []string{"fine", "coffee", "no", "thanks", "student"}, listImportedIDs(t, fixture))
	assert.Contains(t, output, "[5/5]")
}

func TestImportAudioSplitsDialogue(t *testing.T) {
	fixture := contenttest.NewFixture(t)

	_, err := runImport(fixture, writeRecording(t, t.TempDir(), "a.wav", slices.Repeat([]float64{0.3}, 6)...), "--dialogue", "at-the-door")

	require.NoError(t, err)
	assert.Equal(t,
		[]string{"greeting.line", "question.line", "answer.line", "offer.line", "refusal.line", "goodbye.line"}, listImportedIDs(t, fixture))
}

func TestImportAudioReplacesSingleClipWithTrimmedRecording(t *testing.T) {
	fixture := contenttest.NewFixture(t)

	_, err := runImport(fixture, writeRecording(t, t.TempDir(), "a.wav", 0.3), "--clip", "good-morning")

	require.NoError(t, err)
	assert.Equal(t, []string{"good-morning"}, listImportedIDs(t, fixture))
	clip, err := fixture.OpenLibrary().ReadClip(fixture.LoadCourse().Utterances()[0])
	require.NoError(t, err)
	assert.Equal(t, "CC0", clip.License)
	assert.InDelta(t, contenttest.UtteranceDuration.Milliseconds(), clip.DurationMs, 150)
}

func TestImportAudioReadsDirectoryOfFilesNamedByID(t *testing.T) {
	fixture := contenttest.NewFixture(t)
	directory := t.TempDir()
	writeRecording(t, directory, "hello.mp3", 0.3)
	writeRecording(t, directory, "how-are-you.woman.opus", 0.3)
	require.NoError(t, os.WriteFile(filepath.Join(directory, "notes.txt"), nil, 0o644))

	_, err := runImport(fixture, directory)

	require.NoError(t, err)
	assert.Equal(t, []string{"hello", "how-are-you.woman"}, listImportedIDs(t, fixture))
}

func TestImportAudioWritesNothingForRefusedRecording(t *testing.T) {
	for name, testCase := range map[string]struct {
		amplitudes      []float64
		expectedPattern string
	}{
		"too few utterances":  {[]float64{0.3, 0.3}, `(?s)count is 2, expected 5.*2 +0:01\.9 to 0:02\.5 +’ahwa.*3 +- +la’`},
		"too many utterances": {slices.Repeat([]float64{0.3}, 6), `(?s)count is 6, expected 5.*6 +0:06\.7 to 0:07\.3 +-`},
		"silent":              {nil, "recording is silent"},
		"clipped":             {[]float64{0.3, 2, 0.3, 0.3, 0.3}, `"coffee" at 0:01\.9 to 0:02\.5 is clipped`},
	} {
		t.Run(name, func(t *testing.T) {
			fixture := contenttest.NewFixture(t)
			expectedMetadata := contenttest.ReadFile(t, fixture.AudioDirectory, clips.MetadataFileName)

			output, err := runImport(fixture, writeRecording(t, t.TempDir(), "a.wav", testCase.amplitudes...), "--lesson", "having-coffee")

			require.Error(t, err)
			assert.Regexp(t, testCase.expectedPattern, output)
			assert.Equal(t, expectedMetadata, contenttest.ReadFile(t, fixture.AudioDirectory, clips.MetadataFileName))
		})
	}
}

func TestImportAudioWritesNothingForDirectoryWithUnknownID(t *testing.T) {
	fixture := contenttest.NewFixture(t)
	directory := t.TempDir()
	writeRecording(t, directory, "hello.wav", 0.3)
	writeRecording(t, directory, "helo.wav", 0.3)

	_, err := runImport(fixture, directory)

	require.ErrorContains(t, err, `"helo" is not a clip id`)
	assert.Empty(t, listImportedIDs(t, fixture))
}

func TestImportAudioWritesNothingForDirectoryWithUnsupportedFormat(t *testing.T) {
	fixture := contenttest.NewFixture(t)
	directory := t.TempDir()
	writeRecording(t, directory, "hello.wav", 0.3)
	require.NoError(t, os.WriteFile(filepath.Join(directory, "coffee.amr"), nil, 0o644))

	_, err := runImport(fixture, directory)

	require.ErrorContains(t, err, `coffee.amr: file extension is ".amr"`)
	assert.Empty(t, listImportedIDs(t, fixture))
}

func TestImportAudioRejectsInvalidArguments(t *testing.T) {
	path := writeRecording(t, t.TempDir(), "a.wav", 0.3)
	for expectedMessage, arguments := range map[string][]string{
		"a file requires one of":               {path},
		`id "unknown" is not in the course`:    {path, "--lesson", "unknown"},
		"--speaker and --license are required": {path, "--clip", "hello", "--speaker", " "},
		"no such file":                         {path + ".missing", "--clip", "hello"},
	} {
		t.Run(expectedMessage, func(t *testing.T) {
			_, err := runImport(contenttest.NewFixture(t), arguments...)

			assert.ErrorContains(t, err, expectedMessage)
		})
	}
}
