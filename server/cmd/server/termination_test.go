//go:build unix

package main

import (
	"bytes"
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bolbol/server/internal/servertest"
)

var (
	oldSnapshot = servertest.BuildSnapshot(3)
	newSnapshot = servertest.BuildSnapshot(20_000)
)

// uploadScenario is a server that stores oldSnapshot, and the request that replaces it with newSnapshot.
type uploadScenario struct {
	environment *servertest.Environment
	process     *servertest.Process
	request     servertest.Request
}

func startUploadScenario(t *testing.T) uploadScenario {
	t.Helper()
	environment := createEnvironment(t)
	process := serverBinary.StartProcess(t, environment)
	token := process.CreateAccount(servertest.Email)
	request := servertest.BuildUploadRequest(token, newSnapshot, process.CreateBackup(token, oldSnapshot))
	return uploadScenario{environment: environment, process: process, request: request}
}

// startBlockedUpload sends the request and returns while its write waits for a row lock.
func (s uploadScenario) startBlockedUpload(t *testing.T) (upload *servertest.PartialRequest, releaseLock func()) {
	t.Helper()
	releaseLock = s.environment.Database.BeginTransaction(t, "SELECT FROM backups FOR UPDATE")
	upload = s.process.StartRequest(s.request, 0)
	s.environment.Database.WaitForBlockedQueries(t, 1)
	return upload, releaseLock
}

func (s uploadScenario) killProcess(t *testing.T) {
	t.Helper()
	s.process.SendSignal(os.Kill)
	require.EqualError(t, s.process.Wait(), "signal: killed")
}

// requireRecovery checks that a new process has oldSnapshot and accepts a retry of the request.
func (s uploadScenario) requireRecovery(t *testing.T) {
	t.Helper()
	process := serverBinary.StartProcess(t, s.environment)
	require.Equal(t, oldSnapshot, process.GetStoredSnapshot(s.request.Token))
	process.Send(s.request).RequireStatus(t, http.StatusOK)
	require.True(t, bytes.Equal(newSnapshot, process.GetStoredSnapshot(s.request.Token)), "stored snapshot differs from the retry")
}

func TestKillWhileReceivingUploadKeepsOldBackup(t *testing.T) {
	t.Parallel()
	scenario := startUploadScenario(t)
	scenario.process.StartRequest(scenario.request, 1000)

	scenario.killProcess(t)

	scenario.requireRecovery(t)
}

func TestKillWhileWritingUploadKeepsOldBackup(t *testing.T) {
	t.Parallel()
	scenario := startUploadScenario(t)
	_, releaseLock := scenario.startBlockedUpload(t)

	scenario.killProcess(t)
	releaseLock()

	scenario.requireRecovery(t)
}

func TestKillLeavesNoSpoolFile(t *testing.T) {
	t.Parallel()
	scenario := startUploadScenario(t)
	scenario.startBlockedUpload(t)

	scenario.killProcess(t)

	entries, err := os.ReadDir(scenario.process.SpoolDirectory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}

func TestInterruptLetsActiveUploadFinish(t *testing.T) {
	t.Parallel()
	scenario := startUploadScenario(t)
	upload, releaseLock := scenario.startBlockedUpload(t)

	scenario.process.SendSignal(os.Interrupt)
	servertest.WaitUntil(t, "the listener is closed", func() bool { return scenario.process.Get("/health", nil).Err != nil })
	releaseLock()

	upload.ReadResponse().RequireStatus(t, http.StatusOK)
	assert.NoError(t, scenario.process.Wait())
}
