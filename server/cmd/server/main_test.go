//go:build unix

package main

import (
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"bolbol/server/internal/servertest"
)

// serverBinary is the compiled command. The tests of this package run it as child processes.
var serverBinary servertest.Binary

func TestMain(m *testing.M) {
	outputDirectory, err := os.MkdirTemp("", "bolbol-server-")
	if err != nil {
		panic(err)
	}
	defer os.RemoveAll(outputDirectory)
	if serverBinary, err = servertest.BuildBinary(outputDirectory); err != nil {
		panic(err)
	}
	m.Run()
}

func createEnvironment(t *testing.T, settings ...string) *servertest.Environment {
	t.Helper()
	return servertest.CreateEnvironment(t, servertest.CreateDatabase(t), settings...)
}

// runFailingCommand requires a non-zero exit status and returns the output.
func runFailingCommand(t *testing.T, environment *servertest.Environment, subcommand string) string {
	t.Helper()
	output, err := serverBinary.RunCommand(t, environment, subcommand)
	require.EqualError(t, err, "exit status 1", output)
	return output
}
