package main

import (
	"fmt"
	"io"

	"github.com/spf13/cobra"

	"bolbol/server/internal/content/clips"
	"bolbol/server/internal/content/course"
)

func newValidateCommand() *cobra.Command {
	command := &cobra.Command{
		Use:   "validate",
		Short: "List the mistakes in the course text, and the clips that are still to record",
		Args:  cobra.NoArgs,
	}
	flags := addSourceFlags(command)
	listsAll := command.Flags().Bool("all", false, "also list the clips of lessons and dialogues that have no recording yet")
	command.RunE = func(command *cobra.Command, _ []string) error {
		source, library, err := flags.loadSources()
		if err != nil {
			return err
		}
		output := command.OutOrStdout()
		fmt.Fprintf(output, "The course text is valid: %d units, %d lessons, %d words.\n",
			len(source.Units), len(source.Lessons()), len(source.Words()))
		printRecordingStatus(output, source, library, *listsAll)
		return nil
	}
	return command
}

// printRecordingStatus lists the missing clips. Unless listsAll is set, it only counts
// the lessons and dialogues that have no clip.
func printRecordingStatus(output io.Writer, source course.Course, library clips.Library, listsAll bool) {
	recordedCount := 0
	var unrecordedNames []string
	checkRecording := func(name string, utterances []course.Utterance) {
		missing := library.FindMissingClips(utterances)
		recordedCount += len(utterances) - len(missing)
		if len(missing) == len(utterances) && !listsAll {
			unrecordedNames = append(unrecordedNames, name)
			return
		}
		for _, problem := range missing {
			fmt.Fprintf(output, "%s: %s\n", problem.Position, problem.Message)
		}
	}
	for _, unit := range source.Units {
		for _, lesson := range unit.Lessons {
			checkRecording(fmt.Sprintf("lesson %q", lesson.ID), lesson.Utterances())
		}
		checkRecording(fmt.Sprintf("dialogue %q", unit.Dialogue.ID), unit.Dialogue.Utterances())
	}
	fmt.Fprintf(output, "%d of %d clips are recorded.\n", recordedCount, len(source.Utterances()))
	if len(unrecordedNames) > 0 {
		fmt.Fprintf(output, "Lessons and dialogues with no recording yet: %d, starting with %s. --all lists their clips.\n",
			len(unrecordedNames), unrecordedNames[0])
	}
}
