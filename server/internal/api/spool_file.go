package api

import (
	"errors"
	"fmt"
	"io"
	"os"
	"sync"

	"golang.org/x/sync/semaphore"
)

var errSpoolAtCapacity = createUnavailableError("the server is at its limit of disk space for backup transfers")

// spoolFile is a temporary file that holds a snapshot while a client sends or receives it.
type spoolFile struct {
	file       *os.File
	isUnlinked bool
	// disk has one permit per byte, shared by all spool files. This file holds byteCount of them.
	disk      *semaphore.Weighted
	byteCount int
	release   func()
}

func createSpoolFile(disk *semaphore.Weighted, onClose func()) (*spoolFile, error) {
	file, err := os.CreateTemp("", "bolbol-snapshot-")
	if err != nil {
		return nil, err
	}
	// Unlinking at once leaves no snapshot behind a killed process. Windows allows it only after Close.
	spool := &spoolFile{file: file, isUnlinked: os.Remove(file.Name()) == nil, disk: disk}
	spool.release = sync.OnceFunc(func() {
		disk.Release(int64(spool.byteCount))
		onClose()
	})
	return spool, nil
}

// checkSpoolDirectory fails at startup what would otherwise fail every backup.
func checkSpoolDirectory() error {
	file, err := createSpoolFile(semaphore.NewWeighted(0), func() {})
	if err != nil {
		return fmt.Errorf("backups need a writable temporary directory: set TMPDIR to one: %w", err)
	}
	return file.Close()
}

// Write appends data, unless that exceeds the disk limit of all spool files.
func (f *spoolFile) Write(data []byte) (int, error) {
	if !f.disk.TryAcquire(int64(len(data))) {
		return 0, errSpoolAtCapacity
	}
	f.byteCount += len(data)
	return f.file.Write(data)
}

// Read reads from the current offset.
func (f *spoolFile) Read(buffer []byte) (int, error) {
	return f.file.Read(buffer)
}

// WriteTo lets a response copy the file to its socket with sendfile.
func (f *spoolFile) WriteTo(destination io.Writer) (int64, error) {
	return f.file.WriteTo(destination)
}

// rewind moves the offset to the start of the written data.
func (f *spoolFile) rewind() error {
	_, err := f.file.Seek(0, io.SeekStart)
	return err
}

// readAll returns the written data.
func (f *spoolFile) readAll() ([]byte, error) {
	data := make([]byte, f.byteCount)
	_, err := f.file.ReadAt(data, 0)
	return data, err
}

// Close deletes the file.
func (f *spoolFile) Close() error {
	defer f.release()
	err := f.file.Close()
	if !f.isUnlinked {
		err = errors.Join(err, os.Remove(f.file.Name()))
	}
	return err
}
