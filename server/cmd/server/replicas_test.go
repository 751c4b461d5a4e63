//go:build unix

package main

import (
	"net/http"
	"testing"

	"bolbol/server/internal/api/model"
	"bolbol/server/internal/servertest"
)

func TestReplicasShareLoginLimit(t *testing.T) {
	t.Parallel()
	environment := createEnvironment(t)
	replicas := []*servertest.Process{serverBinary.StartProcess(t, environment), serverBinary.StartProcess(t, environment)}

	for index := range 10 {
		replicas[index%2].Login(servertest.Email, servertest.Password).RequireStatus(t, http.StatusUnauthorized)
	}

	for _, replica := range replicas {
		replica.Login(servertest.Email, servertest.Password).RequireError(t, http.StatusTooManyRequests, model.ErrorCodeRateLimited)
	}
}

func TestReplicasShareResetMailLimit(t *testing.T) {
	t.Parallel()
	environment := createEnvironment(t)
	firstReplica, secondReplica := serverBinary.StartProcess(t, environment), serverBinary.StartProcess(t, environment)

	firstReplica.RequestReset(servertest.Email).RequireStatus(t, http.StatusNoContent)

	secondReplica.RequestReset(servertest.Email).RequireError(t, http.StatusTooManyRequests, model.ErrorCodeRateLimited)
}

func TestReplicasShareRevocation(t *testing.T) {
	t.Parallel()
	environment := createEnvironment(t)
	firstReplica, secondReplica := serverBinary.StartProcess(t, environment), serverBinary.StartProcess(t, environment)
	token := firstReplica.CreateAccount(servertest.Email)

	secondReplica.Logout(token).RequireStatus(t, http.StatusNoContent)

	firstReplica.DownloadBackup(token).RequireError(t, http.StatusUnauthorized, model.ErrorCodeUnauthorized)
}
