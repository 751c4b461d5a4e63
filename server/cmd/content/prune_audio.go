package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"bolbol/server/internal/content/clips"
	"bolbol/server/internal/content/course"
)

func newPruneAudioCommand() *cobra.Command {
	command := &cobra.Command{
		Use:   "prune-audio",
		Short: "Delete the clips whose text was changed or removed",
		Args:  cobra.NoArgs,
	}
	var courseDirectory, audioDirectory string
	addCourseDirectoryFlag(command, &courseDirectory)
	command.Flags().StringVar(&audioDirectory, "audio-directory", "", "directory to delete clips from (required)")
	cobra.CheckErr(command.MarkFlagRequired("audio-directory"))
	command.RunE = func(command *cobra.Command, _ []string) error {
		source, err := course.Load(courseDirectory)
		if err != nil {
			return err
		}
		directory, err := clips.OpenDirectory(audioDirectory)
		if err != nil {
			return err
		}
		deletedIDs, err := directory.PruneClips(source.Utterances())
		for _, id := range deletedIDs {
			fmt.Fprintf(command.OutOrStdout(), "Deleted clip %s.\n", id)
		}
		return err
	}
	return command
}
