package api

import (
	"errors"
	"fmt"
	"io"
	"os"
	"sync"
)

// spoolFile is a temporary file that holds a snapshot while a client sends or receives it.
type spoolFile struct {
	*os.File
	isUnlinked bool
	onClose    func()
}

func createSpoolFile(onClose func()) (*spoolFile, error) {
	file, err := os.CreateTemp("", "bolbol-snapshot-")
	if err != nil {
		return nil, err
	}
	// Unlinking at once leaves no snapshot behind a killed process. Windows allows it only after Close.
	return &spoolFile{File: file, isUnlinked: os.Remove(file.Name()) == nil, onClose: sync.OnceFunc(onClose)}, nil
}

// checkSpoolDirectory fails at startup what would otherwise fail every backup.
func checkSpoolDirectory() error {
	file, err := createSpoolFile(func() {})
	if err != nil {
		return fmt.Errorf("backups need a writable temporary directory: set TMPDIR to one: %w", err)
	}
	return file.Close()
}

// rewind moves from the end of the written data to its start, and returns its size.
func (f *spoolFile) rewind() (int, error) {
	byteCount, err := f.Seek(0, io.SeekCurrent)
	if err != nil {
		return 0, err
	}
	_, err = f.Seek(0, io.SeekStart)
	return int(byteCount), err
}

// readAll returns the written data.
func (f *spoolFile) readAll() ([]byte, error) {
	byteCount, err := f.rewind()
	if err != nil {
		return nil, err
	}
	data := make([]byte, byteCount)
	_, err = io.ReadFull(f, data)
	return data, err
}

// Close deletes the file.
func (f *spoolFile) Close() error {
	defer f.onClose()
	err := f.File.Close()
	if !f.isUnlinked {
		err = errors.Join(err, os.Remove(f.Name()))
	}
	return err
}
