package main

import (
	"encoding/json"

	"github.com/spf13/cobra"

	"bolbol/server/internal/content/romanization"
)

type clipListEntry struct {
	ID         string              `json:"id"`
	IsRecorded bool                `json:"isRecorded"`
	Words      romanization.Phrase `json:"words"`
}

func newListClipsCommand() *cobra.Command {
	command := &cobra.Command{
		Use:   "list-clips",
		Short: "Print each clip's id, phonemes and recording status as JSON, for scripts",
		Args:  cobra.NoArgs,
	}
	flags := addSourceFlags(command)
	command.RunE = func(command *cobra.Command, _ []string) error {
		source, library, err := flags.loadSources()
		if err != nil {
			return err
		}
		var entries []clipListEntry
		for _, utterance := range source.Utterances() {
			entries = append(entries, clipListEntry{ID: utterance.ClipID, IsRecorded: library.HasClip(utterance), Words: utterance.Phrase})
		}
		return json.NewEncoder(command.OutOrStdout()).Encode(entries)
	}
	return command
}
