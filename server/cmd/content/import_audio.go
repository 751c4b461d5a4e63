package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"strings"

	"github.com/spf13/cobra"

	"bolbol/server/internal/content/audio"
	"bolbol/server/internal/content/clips"
	"bolbol/server/internal/content/course"
)

type importOptions struct {
	courseDirectory, audioDirectory string
	lessonID, dialogueID, clipID    string
	importer                        clips.Importer
}

func newImportAudioCommand() *cobra.Command {
	var options importOptions
	command := &cobra.Command{
		Use:   "import-audio FILE|DIRECTORY",
		Short: "Turn one recording, or a directory of files named by clip id, into clips",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			options.importer.Progress = command.ErrOrStderr()
			clipCount, err := options.importAudio(command.Context(), arguments[0])
			if err != nil {
				return err
			}
			fmt.Fprintf(command.OutOrStdout(), "Imported %d clip(s) into %s.\n", clipCount, options.audioDirectory)
			return nil
		},
	}
	addCourseDirectoryFlag(command, &options.courseDirectory)
	flags := command.Flags()
	flags.StringVar(&options.audioDirectory, "audio-directory", defaultAudioDirectory, "directory that receives the clips")
	flags.StringVar(&options.lessonID, "lesson", "", "id of the lesson that FILE records")
	flags.StringVar(&options.dialogueID, "dialogue", "", "id of the dialogue that FILE records")
	flags.StringVar(&options.clipID, "clip", "", "id of the single clip that FILE records")
	flags.StringVar(&options.importer.Speaker, "speaker", "", "speaker's name, which the app shows (required)")
	flags.StringVar(&options.importer.License, "license", "", "license of the recording (required)")
	flags.DurationVar(&options.importer.MinPause, "min-pause", audio.DefaultMinPause, "shortest pause that separates two utterances")
	command.MarkFlagsMutuallyExclusive("lesson", "dialogue", "clip")
	return command
}

func (options importOptions) importAudio(ctx context.Context, inputPath string) (clipCount int, err error) {
	if strings.TrimSpace(options.importer.Speaker) == "" || strings.TrimSpace(options.importer.License) == "" {
		return 0, errors.New("--speaker and --license are required")
	}
	source, err := course.Load(options.courseDirectory)
	if err != nil {
		return 0, err
	}
	converted, err := options.convertInput(ctx, source, inputPath)
	if err != nil {
		return 0, fmt.Errorf("%w\nnothing was imported", err)
	}
	directory, err := clips.OpenDirectory(options.audioDirectory)
	if err != nil {
		return 0, err
	}
	return len(converted), directory.SaveClips(converted)
}

func (options importOptions) convertInput(ctx context.Context, source course.Course, inputPath string) ([]clips.Clip, error) {
	info, err := os.Stat(inputPath)
	if err != nil {
		return nil, fmt.Errorf("%w (a relative path starts at server/)", err)
	}
	selectedID := options.lessonID + options.dialogueID + options.clipID
	if selectedID == "" && info.IsDir() {
		return options.importer.ConvertDirectory(ctx, inputPath, source.Utterances())
	}
	if selectedID == "" || info.IsDir() {
		return nil, errors.New("a file requires one of --lesson, --dialogue and --clip; a directory takes none of them")
	}
	utterances := options.selectUtterances(source)
	if len(utterances) == 0 {
		return nil, fmt.Errorf("id %q is not in the course; the recording script shows each id", selectedID)
	}
	return options.importer.ConvertRecording(ctx, inputPath, utterances)
}

func (options importOptions) selectUtterances(source course.Course) []course.Utterance {
	for _, lesson := range source.Lessons() {
		if lesson.ID == options.lessonID {
			return lesson.Utterances()
		}
	}
	for _, unit := range source.Units {
		if unit.Dialogue.ID == options.dialogueID {
			return unit.Dialogue.Utterances()
		}
	}
	for _, utterance := range source.Utterances() {
		if utterance.ClipID == options.clipID {
			return []course.Utterance{utterance}
		}
	}
	return nil
}
