// Command content validates the course source, prepares and imports its
// recordings, and publishes it. docs/content.md is its guide.
package main

import (
	"os"

	"github.com/spf13/cobra"

	"bolbol/server/internal/content/clips"
	"bolbol/server/internal/content/course"
)

// The defaults are relative to server/, the working directory under "go -C server run".
const (
	defaultCourseDirectory = "../content"
	defaultAudioDirectory  = "../content/recordings"
)

func main() {
	if err := newRootCommand().Execute(); err != nil {
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	root := &cobra.Command{
		Use:               "content",
		Short:             "Check, record and publish the Bolbol course",
		SilenceUsage:      true,
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
	}
	root.AddCommand(
		newValidateCommand(),
		newExportRecordingScriptCommand(),
		newImportAudioCommand(),
		newPublishCommand(),
		newListClipsCommand(),
		newPruneAudioCommand(),
	)
	return root
}

// sourceFlags locate the course and the audio directories that a command reads.
type sourceFlags struct {
	courseDirectory  string
	audioDirectories []string
}

func addSourceFlags(command *cobra.Command) *sourceFlags {
	var flags sourceFlags
	addCourseDirectoryFlag(command, &flags.courseDirectory)
	command.Flags().StringArrayVar(&flags.audioDirectories, "audio-directory", []string{defaultAudioDirectory},
		"directory of clips; may repeat, and the first that has a clip wins")
	return &flags
}

func addCourseDirectoryFlag(command *cobra.Command, courseDirectory *string) {
	command.Flags().StringVar(courseDirectory, "course-directory", defaultCourseDirectory, "directory that holds units/")
}

func (flags *sourceFlags) loadSources() (course.Course, clips.Library, error) {
	source, err := course.Load(flags.courseDirectory)
	if err != nil {
		return course.Course{}, nil, err
	}
	library, err := clips.OpenLibrary(flags.audioDirectories)
	return source, library, err
}
