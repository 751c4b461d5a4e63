// Command server runs the Bolbol API and migrates its database. docs/server.md lists its settings.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := createRootCommand(slog.New(slog.NewTextHandler(os.Stderr, nil))).ExecuteContext(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "server:", err)
		os.Exit(1)
	}
}

func createRootCommand(logger *slog.Logger) *cobra.Command {
	root := &cobra.Command{
		Use:               "server",
		Short:             "The Bolbol API server, configured by environment variables",
		SilenceErrors:     true,
		SilenceUsage:      true,
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
	}
	root.AddCommand(
		&cobra.Command{
			Use:   "migrate",
			Short: "Apply the pending SQL migrations to the database at DATABASE_URL",
			Args:  cobra.NoArgs,
			RunE:  func(command *cobra.Command, _ []string) error { return runMigrate(command.Context(), logger) },
		},
		&cobra.Command{
			Use:   "serve",
			Short: "Serve the API on LISTEN_ADDRESS until SIGINT or SIGTERM",
			Args:  cobra.NoArgs,
			RunE:  func(command *cobra.Command, _ []string) error { return runServe(command.Context(), logger) },
		},
	)
	return root
}
