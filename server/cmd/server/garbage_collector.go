package main

import (
	"os"
	"runtime/debug"
)

const (
	// memoryLimitBytes keeps the process under 1 GB. The API bounds the snapshots in memory, and
	// this bounds the garbage that they and the database driver's copies leave.
	memoryLimitBytes = 600 << 20
	// The idle heap is about the size of one snapshot, so Go's default of 100 collects on most backups.
	gcPercent = 400
)

// configureGarbageCollector sets the defaults of GOMEMLIMIT and GOGC.
func configureGarbageCollector() {
	if os.Getenv("GOMEMLIMIT") == "" {
		debug.SetMemoryLimit(memoryLimitBytes)
	}
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(gcPercent)
	}
}
