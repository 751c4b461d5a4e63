package main

import (
	"fmt"

	"github.com/spf13/cobra"
)

func newValidateCommand() *cobra.Command {
	command := &cobra.Command{
		Use:   "validate",
		Short: "List the mistakes in the course text, and the clips that are still to record",
		Args:  cobra.NoArgs,
	}
	flags := addSourceFlags(command)
	command.RunE = func(command *cobra.Command, _ []string) error {
		source, library, err := flags.loadSources()
		if err != nil {
			return err
		}
		output := command.OutOrStdout()
		utterances := source.Utterances()
		missing := library.FindMissingClips(utterances)
		for _, problem := range missing {
			fmt.Fprintf(output, "%s: %s\n", problem.Position, problem.Message)
		}
		fmt.Fprintf(output, "The course text is valid: %d units, %d lessons, %d words.\n%d of %d clips are recorded.\n",
			len(source.Units), len(source.Lessons()), len(source.Words()), len(utterances)-len(missing), len(utterances))
		return nil
	}
	return command
}
