//go:build unix

package main

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"bolbol/server/internal/api/model"
	"bolbol/server/internal/servertest"
)

// uploadLoop uploads ever longer snapshots for one account, and retries each until it is acknowledged.
type uploadLoop struct {
	process           *servertest.Process
	token             string
	acknowledgedCount atomic.Int64
	unavailableCount  atomic.Int64
}

func buildNumberedSnapshot(number int64) []byte {
	return servertest.BuildSnapshot(2000 + int(number))
}

// run returns nil when ctx is canceled, or an error for any status but 200 and 503. A lost or
// altered backup shows as a 412, because each upload names the last acknowledged revision.
func (l *uploadLoop) run(ctx context.Context) error {
	var receipt model.BackupReceipt
	for ctx.Err() == nil {
		response := l.process.UploadBackup(l.token, buildNumberedSnapshot(l.acknowledgedCount.Load()+1), receipt.Revision)
		switch response.Status {
		case http.StatusOK:
			if err := json.Unmarshal(response.Body, &receipt); err != nil {
				return err
			}
			l.acknowledgedCount.Add(1)
		case http.StatusServiceUnavailable:
			l.unavailableCount.Add(1)
		default:
			return errors.Join(fmt.Errorf("upload status is %d, expected 200 or 503: %s", response.Status, response.Body), response.Err)
		}
	}
	return nil
}

func TestServerRecoversFromDatabaseRestartUnderLoad(t *testing.T) {
	t.Parallel()
	for _, stopMode := range []string{"fast", "immediate"} {
		t.Run(stopMode, func(t *testing.T) {
			t.Parallel()
			postgres := servertest.StartPostgresInstance(t)
			process := serverBinary.StartProcess(t, servertest.CreateEnvironment(t, postgres.Database))
			loadContext, stopLoad := context.WithCancel(t.Context())
			defer stopLoad()
			group, loadContext := errgroup.WithContext(loadContext)
			loops := make([]*uploadLoop, 3)
			for index := range loops {
				loops[index] = &uploadLoop{process: process, token: process.CreateAccount(fmt.Sprintf("learner-%d@example.com", index))}
				group.Go(func() error { return loops[index].run(loadContext) })
			}
			waitForIncrease := func(counter *atomic.Int64) {
				initialCount := counter.Load()
				servertest.WaitUntil(t, "the load progresses", func() bool { return counter.Load() > initialCount || loadContext.Err() != nil })
			}

			for _, loop := range loops {
				waitForIncrease(&loop.acknowledgedCount)
			}
			postgres.Stop(stopMode)
			waitForIncrease(&loops[0].unavailableCount)
			postgres.Start()
			for _, loop := range loops {
				waitForIncrease(&loop.acknowledgedCount)
			}
			stopLoad()

			require.NoError(t, group.Wait(), process.Logs.String())
			for _, loop := range loops {
				expectedSnapshot := buildNumberedSnapshot(loop.acknowledgedCount.Load())
				assert.True(t, bytes.Equal(expectedSnapshot, process.GetStoredSnapshot(loop.token)), "stored snapshot is not the last acknowledged one")
			}
		})
	}
}

func TestHealthFollowsDatabaseAvailability(t *testing.T) {
	t.Parallel()
	postgres := servertest.StartPostgresInstance(t)
	process := serverBinary.StartProcess(t, servertest.CreateEnvironment(t, postgres.Database))

	postgres.Stop("fast")
	process.Get("/health", nil).RequireError(t, http.StatusServiceUnavailable, model.ErrorCodeUnavailable)
	postgres.Start()

	servertest.WaitUntil(t, "the server is healthy", func() bool { return process.Get("/health", nil).Status == http.StatusOK })
}
