package api

import (
	"context"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"log/slog"
	"os"
	"sync/atomic"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/valyala/fasthttp"

	"bolbol/server/internal/api/model"
)

// The watcher polls because file notifications do not cross the network volumes that replicas share.
const manifestPollInterval = 100 * time.Millisecond

// loadedManifest is one immutable state of manifest.json. Its body is nil before the first publish.
type loadedManifest struct {
	version  int
	etag     string
	body     []byte
	gzipBody []byte
	// replaced is closed when a newer state is current.
	replaced chan struct{}
}

func (m *loadedManifest) isPublished() bool {
	return m.body != nil
}

// manifestWatcher keeps the last valid manifest.json in memory.
type manifestWatcher struct {
	path    string
	logger  *slog.Logger
	current atomic.Pointer[loadedManifest]
	// Only the polling goroutine uses these.
	parsedFileInfo fs.FileInfo
	lastFailure    string
}

// startManifestWatcher loads the file at path, and reloads it on change until ctx is canceled.
func startManifestWatcher(ctx context.Context, path string, logger *slog.Logger) *manifestWatcher {
	watcher := &manifestWatcher{path: path, logger: logger}
	watcher.current.Store(&loadedManifest{replaced: make(chan struct{})})
	watcher.poll()
	go func() {
		ticks := time.Tick(manifestPollInterval)
		for {
			select {
			case <-ticks:
				watcher.poll()
			case <-ctx.Done():
				return
			}
		}
	}()
	return watcher
}

func (w *manifestWatcher) getCurrent() *loadedManifest {
	return w.current.Load()
}

// poll reloads a changed file. It logs a failure once, however many polls repeat it.
func (w *manifestWatcher) poll() {
	err := w.reloadIfChanged()
	if err == nil {
		w.lastFailure = ""
	} else if err.Error() != w.lastFailure {
		w.lastFailure = err.Error()
		w.logger.Warn("manifest not loaded", "path", w.path, "error", err)
	}
}

func (w *manifestWatcher) reloadIfChanged() error {
	fileInfo, err := os.Stat(w.path)
	if err != nil || isSameFileVersion(fileInfo, w.parsedFileInfo) {
		return err
	}
	body, err := os.ReadFile(w.path)
	if err != nil {
		return err
	}
	w.parsedFileInfo = fileInfo
	manifest, err := parseManifest(body)
	if err != nil {
		return err
	}
	if manifest.etag != w.getCurrent().etag {
		close(w.current.Swap(manifest).replaced)
		w.logger.Info("manifest loaded", "version", manifest.version)
	}
	return nil
}

func isSameFileVersion(a, b fs.FileInfo) bool {
	return os.SameFile(a, b) && a.ModTime().Equal(b.ModTime()) && a.Size() == b.Size()
}

func parseManifest(body []byte) (*loadedManifest, error) {
	var manifest model.Manifest
	if err := json.Unmarshal(body, &manifest); err != nil {
		return nil, err
	}
	if manifest.Version < 1 {
		return nil, fmt.Errorf("version is %d, expected at least 1", manifest.Version)
	}
	digest := sha256.Sum256(body)
	return &loadedManifest{
		version: manifest.Version,
		// The ETag is weak because the plain and compressed bodies share it.
		etag:     fmt.Sprintf(`W/"%x"`, digest[:16]),
		body:     body,
		gzipBody: fasthttp.AppendGzipBytesLevel(nil, body, fasthttp.CompressBestCompression),
		replaced: make(chan struct{}),
	}, nil
}
