package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"bolbol/server/internal/content/publish"
)

func newPublishCommand() *cobra.Command {
	command := &cobra.Command{
		Use:   "publish",
		Short: "Write the manifest and audio that the server serves",
		Args:  cobra.NoArgs,
	}
	flags := addSourceFlags(command)
	var options publish.Options
	command.Flags().StringVar(&options.OutputDirectory, "output-directory", "", "the server's content directory (required)")
	command.Flags().BoolVar(&options.RecordedOnly, "recorded-only", false, "publish only the leading lessons that have every clip")
	command.Flags().BoolVar(&options.AllowRemoval, "allow-removal", false, "allow dropping a published lesson, word or dialogue")
	cobra.CheckErr(command.MarkFlagRequired("output-directory"))
	command.RunE = func(command *cobra.Command, _ []string) error {
		source, library, err := flags.loadSources()
		if err != nil {
			return err
		}
		result, err := publish.WriteCourse(source, library, options)
		if err != nil {
			return err
		}
		status := "is already published"
		if result.IsChanged {
			status = "is published"
		}
		fmt.Fprintf(command.OutOrStdout(), "Version %d %s: %d of %d lessons, %d words.\n", result.Manifest.Version,
			status, len(result.Manifest.Lessons), len(source.Lessons()), len(result.Manifest.Words))
		return nil
	}
	return command
}
