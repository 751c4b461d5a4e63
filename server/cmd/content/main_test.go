package main

import (
	"bytes"
	"encoding/json"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bolbol/server/internal/content/contenttest"
)

// runCommand runs a subcommand on the fixture and returns what it printed.
func runCommand(fixture contenttest.Fixture, arguments ...string) (string, error) {
	var output bytes.Buffer
	command := newRootCommand()
	command.SetOut(&output)
	command.SetErr(&output)
	command.SetArgs(append(arguments, "--course-directory", fixture.CourseDirectory, "--audio-directory", fixture.AudioDirectory))
	err := command.Execute()
	return output.String(), err
}

func TestValidateListsMissingClipsWithoutFailing(t *testing.T) {
	fixture := contenttest.NewFixture(t)
	fixture.RemoveClip("hello")

	output, err := runCommand(fixture, "validate")

	require.NoError(t, err)
	assert.Contains(t, output, fixture.UnitPath+`:17: clip "hello" is missing`)
	assert.Contains(t, output, "17 of 18 clips are recorded")
}

func TestValidateOnlyCountsUnrecordedLessonsAndDialogues(t *testing.T) {
	fixture := contenttest.NewFixture(t)
	fixture.AudioDirectory = t.TempDir()

	output, err := runCommand(fixture, "validate")

	require.NoError(t, err)
	assert.Equal(t, `The course text is valid: 1 units, 2 lessons, 10 words.
0 of 18 clips are recorded.
Lessons and dialogues with no recording yet: 3, starting with lesson "saying-hello". --all lists their clips.
`, output)
}

func TestValidateAllListsClipsOfUnrecordedLesson(t *testing.T) {
	fixture := contenttest.NewFixture(t)
	fixture.AudioDirectory = t.TempDir()

	output, err := runCommand(fixture, "validate", "--all")

	require.NoError(t, err)
	assert.Contains(t, output, `clip "hello" is missing`)
}

func TestPublishWritesNothingForInvalidSource(t *testing.T) {
	fixture := contenttest.NewFixture(t)
	fixture.ReplaceText("AH.lan", "ah.lan")
	outputDirectory := filepath.Join(t.TempDir(), "published")

	output, err := runCommand(fixture, "publish", "--output-directory", outputDirectory)

	require.Error(t, err)
	assert.Contains(t, output, fixture.UnitPath+":17: syllables:")
	assert.NoDirExists(t, outputDirectory)
}

func TestPublishFallsBackToLaterAudioDirectoryWithoutFFmpeg(t *testing.T) {
	t.Setenv("PATH", t.TempDir())

	output, err := runCommand(contenttest.NewFixture(t), "publish", "--audio-directory", t.TempDir(), "--output-directory", t.TempDir())

	require.NoError(t, err)
	assert.Equal(t, "Version 1 is published: 2 of 2 lessons, 10 words.\n", output)
}

func TestExportRecordingScriptPrintsIndexPath(t *testing.T) {
	outputDirectory := t.TempDir()

	output, err := runCommand(contenttest.NewFixture(t), "export-recording-script", "--output-directory", outputDirectory)

	require.NoError(t, err)
	assert.Equal(t, "Wrote 3 pages. Open "+filepath.Join(outputDirectory, "index.html")+"\n", output)
}

func TestListClipsPrintsPhonemesAndStatus(t *testing.T) {
	fixture := contenttest.NewFixture(t)
	fixture.RemoveClip("no")

	output, err := runCommand(fixture, "list-clips")

	require.NoError(t, err)
	var entries []json.RawMessage
	require.NoError(t, json.Unmarshal([]byte(output), &entries))
	assert.JSONEq(t, `{"id": "no", "isRecorded": false, "words": [
		{"syllables": [{"phonemes": ["l", "a", "’"], "isStressed": true}], "punctuation": ""}]}`, string(entries[9]))
}
