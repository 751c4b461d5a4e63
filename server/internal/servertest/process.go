package servertest

import (
	"context"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

var listeningPattern = regexp.MustCompile(`msg=listening address=(\S+)\n`)

// Binary is the path of the compiled server command.
type Binary string

// BuildBinary compiles cmd/server into outputDirectory.
func BuildBinary(outputDirectory string) (Binary, error) {
	path := filepath.Join(outputDirectory, "server")
	if output, err := exec.Command("go", "-C", getModuleDirectory(), "build", "-o", path, "./cmd/server").CombinedOutput(); err != nil {
		return "", fmt.Errorf("build cmd/server: %w\n%s", err, output)
	}
	return Binary(path), nil
}

// Process is `server serve` running as a child process, with a client for it.
type Process struct {
	*Client
	Logs *LogBuffer
	// SpoolDirectory is the process's TMPDIR.
	SpoolDirectory string
	command        *exec.Cmd
}

// RunCommand runs a subcommand to its end, and returns its output and exit error.
func (b Binary) RunCommand(t *testing.T, environment *Environment, subcommand string) (string, error) {
	t.Helper()
	ctx, cancel := context.WithTimeout(t.Context(), waitTimeout)
	defer cancel()
	command := exec.CommandContext(ctx, string(b), subcommand)
	command.Env = environment.variables
	output, err := command.CombinedOutput()
	return string(output), err
}

// StartProcess runs `server migrate`, then `server serve` until the test ends.
func (b Binary) StartProcess(t *testing.T, environment *Environment) *Process {
	t.Helper()
	output, err := b.RunCommand(t, environment, "migrate")
	require.NoError(t, err, output)

	process := &Process{Logs: &LogBuffer{}, SpoolDirectory: t.TempDir(), command: exec.CommandContext(t.Context(), string(b), "serve")}
	process.command.Env = append(slices.Clone(environment.variables), "TMPDIR="+process.SpoolDirectory)
	process.command.Stdout, process.command.Stderr = process.Logs, process.Logs
	require.NoError(t, process.command.Start())
	// The test's context kills the process, so Wait reports that signal.
	t.Cleanup(func() { _ = process.Wait() })

	WaitUntil(t, "the server listens", func() bool { return listeningPattern.MatchString(process.Logs.String()) })
	process.Client = newClient(t, listeningPattern.FindStringSubmatch(process.Logs.String())[1])
	return process
}

// SendSignal sends a signal to the process.
func (p *Process) SendSignal(signal os.Signal) {
	p.t.Helper()
	require.NoError(p.t, p.command.Process.Signal(signal))
}

// Wait blocks until the process exits, and returns nil for exit status 0.
func (p *Process) Wait() error {
	return p.command.Wait()
}
