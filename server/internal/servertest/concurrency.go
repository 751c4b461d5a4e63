package servertest

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	waitTimeout  = time.Minute
	pollInterval = 20 * time.Millisecond
)

// WaitUntil polls condition on the test's goroutine, and fails the test after waitTimeout.
func WaitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	deadline := time.Now().Add(waitTimeout)
	for !condition() {
		require.True(t, time.Now().Before(deadline), "timeout while waiting until %s", description)
		time.Sleep(pollInterval)
	}
}

// SendInBackground runs send concurrently. The returned function waits for its response.
func SendInBackground(send func() Response) func() Response {
	result := make(chan Response, 1)
	go func() { result <- send() }()
	return sync.OnceValue(func() Response { return <-result })
}

// SendConcurrently runs send once for each index below requestCount, and counts the statuses.
func SendConcurrently(requestCount int, send func(index int) Response) map[int]int {
	waitFunctions := make([]func() Response, requestCount)
	for index := range requestCount {
		waitFunctions[index] = SendInBackground(func() Response { return send(index) })
	}
	countByStatus := map[int]int{}
	for _, waitForResponse := range waitFunctions {
		countByStatus[waitForResponse().Status]++
	}
	return countByStatus
}
