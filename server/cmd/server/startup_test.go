//go:build unix

package main

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"bolbol/server/internal/servertest"
)

func TestServeRefusesOutdatedSchema(t *testing.T) {
	t.Parallel()

	assert.Contains(t, runFailingCommand(t, createEnvironment(t), "serve"), "run `server migrate`")
}

func TestServeRequiresSMTPHost(t *testing.T) {
	t.Parallel()

	assert.Contains(t, runFailingCommand(t, createEnvironment(t, "SMTP_HOST="), "serve"), "SMTP_HOST")
}

func TestCommandsNameUnreachableDatabase(t *testing.T) {
	t.Parallel()
	address := fmt.Sprint("127.0.0.1:", servertest.FindFreePort(t))
	environment := servertest.CreateEnvironment(t, &servertest.Database{URL: "postgres://user:secret-password@" + address + "/bolbol"})

	for _, subcommand := range []string{"migrate", "serve"} {
		output := runFailingCommand(t, environment, subcommand)

		assert.Contains(t, output, "cannot connect to PostgreSQL at "+address+": start it, or correct DATABASE_URL")
		assert.NotContains(t, output, "secret-password")
	}
}

func TestServeNamesAddressInUse(t *testing.T) {
	t.Parallel()
	environment := createEnvironment(t)
	address := serverBinary.StartProcess(t, environment).Address

	output := runFailingCommand(t, servertest.CreateEnvironment(t, environment.Database, "LISTEN_ADDRESS="+address), "serve")

	assert.Contains(t, output, address+" is in use")
	assert.Contains(t, output, "LISTEN_ADDRESS")
}

func TestServeRequiresWritableTemporaryDirectory(t *testing.T) {
	t.Parallel()
	environment := createEnvironment(t, "TMPDIR="+t.TempDir()+"/missing")
	servertest.OpenMigratedStore(t, environment.Database)

	assert.Contains(t, runFailingCommand(t, environment, "serve"), "set TMPDIR")
}
