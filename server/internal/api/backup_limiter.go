package api

import (
	"context"
	"sync"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
)

const (
	maxSnapshotsInMemory   = 4
	maxTransfersPerAccount = 2
	backupQueueTimeout     = 3 * time.Second
)

var (
	errServerAtCapacity  = createUnavailableError("the server is at its limit of concurrent backups")
	errAccountAtCapacity = createUnavailableError("the account is at its limit of concurrent backup transfers")
)

// backupLimiter bounds the memory and disk that backups take. A snapshot is in memory only while
// the server and the database work on it. While a client sends or receives it, it is in a spool
// file, which takes a permit of that client's account, and disk for the bytes written so far.
// So a slow client delays no other account.
type backupLimiter struct {
	memory   *semaphore.Weighted
	disk     *semaphore.Weighted
	mutex    sync.Mutex
	accounts map[uuid.UUID]*accountTransfers
}

type accountTransfers struct {
	permits *semaphore.Weighted
	// referenceCount is the number of requests that hold or wait for a permit.
	referenceCount int
}

func newBackupLimiter(maxSpoolBytes int64) *backupLimiter {
	return &backupLimiter{
		memory:   semaphore.NewWeighted(maxSnapshotsInMemory),
		disk:     semaphore.NewWeighted(maxSpoolBytes),
		accounts: map[uuid.UUID]*accountTransfers{},
	}
}

// runWithMemoryPermit runs an operation that holds a snapshot in memory and never waits for a client.
func (l *backupLimiter) runWithMemoryPermit(operation func(context.Context) error) error {
	if !acquirePermit(l.memory) {
		return errServerAtCapacity
	}
	defer l.memory.Release(1)
	ctx, cancel := context.WithTimeout(context.Background(), backupQueryTimeout)
	defer cancel()
	return operation(ctx)
}

// openSpoolFile returns an empty file that counts as a transfer of the account until it is closed.
func (l *backupLimiter) openSpoolFile(accountID uuid.UUID) (*spoolFile, error) {
	transfers := l.referenceAccount(accountID)
	if !acquirePermit(transfers.permits) {
		l.dereferenceAccount(accountID)
		return nil, errAccountAtCapacity
	}
	release := func() {
		transfers.permits.Release(1)
		l.dereferenceAccount(accountID)
	}
	file, err := createSpoolFile(l.disk, release)
	if err != nil {
		release()
	}
	return file, err
}

func (l *backupLimiter) referenceAccount(accountID uuid.UUID) *accountTransfers {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.accounts[accountID] == nil {
		l.accounts[accountID] = &accountTransfers{permits: semaphore.NewWeighted(maxTransfersPerAccount)}
	}
	l.accounts[accountID].referenceCount++
	return l.accounts[accountID]
}

func (l *backupLimiter) dereferenceAccount(accountID uuid.UUID) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.accounts[accountID].referenceCount--
	if l.accounts[accountID].referenceCount == 0 {
		delete(l.accounts, accountID)
	}
}

// acquirePermit waits up to backupQueueTimeout, and reports whether it got a permit.
func acquirePermit(permits *semaphore.Weighted) bool {
	ctx, cancel := context.WithTimeout(context.Background(), backupQueueTimeout)
	defer cancel()
	return permits.Acquire(ctx, 1) == nil
}
