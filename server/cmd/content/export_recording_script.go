package main

import (
	"fmt"
	"path/filepath"

	"github.com/spf13/cobra"

	"bolbol/server/internal/content/recordingscript"
)

func newExportRecordingScriptCommand() *cobra.Command {
	command := &cobra.Command{
		Use:   "export-recording-script",
		Short: "Write a printable page per lesson and dialogue for the speaker",
		Args:  cobra.NoArgs,
	}
	flags := addSourceFlags(command)
	outputDirectory := command.Flags().String("output-directory", "../dist/recording-script", "directory that receives the pages")
	command.RunE = func(command *cobra.Command, _ []string) error {
		source, library, err := flags.loadSources()
		if err != nil {
			return err
		}
		absoluteDirectory, err := filepath.Abs(*outputDirectory)
		if err != nil {
			return err
		}
		pageCount, err := recordingscript.Export(source, library, absoluteDirectory)
		if err != nil {
			return err
		}
		fmt.Fprintf(command.OutOrStdout(), "Wrote %d pages. Open %s\n", pageCount, filepath.Join(absoluteDirectory, recordingscript.IndexFileName))
		return nil
	}
	return command
}
