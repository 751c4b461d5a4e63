// Package publish writes the content directory that the server serves:
// manifest.json and audio/<audioKey>.
package publish

import (
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"reflect"

	"github.com/google/renameio/v2/maybe"
	"golang.org/x/sync/errgroup"

	"bolbol/server/internal/api/model"
	"bolbol/server/internal/content/clips"
	"bolbol/server/internal/content/course"
)

const (
	manifestFileName   = "manifest.json"
	audioDirectoryName = "audio"
	// maxManifestBytes keeps the manifest within one AsyncStorage value on Android.
	maxManifestBytes = 1_900_000
	// writerCount overlaps the fsync calls of the audio files.
	writerCount = 16
)

// Options configures WriteCourse.
type Options struct {
	OutputDirectory string
	// RecordedOnly limits the course to its leading lessons that have every clip.
	RecordedOnly bool
	// AllowRemoval permits dropping a lesson, word or dialogue that is already published.
	AllowRemoval bool
}

// Result is the manifest now in the output directory.
type Result struct {
	Manifest  model.Manifest
	IsChanged bool
}

// WriteCourse writes the audio, then replaces the manifest atomically. On an
// error the published course is unchanged. Earlier audio files stay, since a
// phone may still hold an earlier manifest.
func WriteCourse(source course.Course, library clips.Library, options Options) (Result, error) {
	manifestPath := filepath.Join(options.OutputDirectory, manifestFileName)
	previous, err := readManifest(manifestPath)
	if err != nil {
		return Result{}, err
	}
	if options.RecordedOnly && !options.AllowRemoval {
		if err := checkPublishedPartIsRecorded(source, library, previous); err != nil {
			return Result{}, err
		}
	}
	source, err = selectPublishable(source, library, options.RecordedOnly)
	if err != nil {
		return Result{}, err
	}
	clipsByID, err := readClips(source, library)
	if err != nil {
		return Result{}, err
	}
	manifest := buildManifest(source, clipsByID)
	if !options.AllowRemoval {
		if err := checkRemovals(previous, manifest); err != nil {
			return Result{}, err
		}
	}
	assignVersions(&manifest, previous)
	data, err := encodeManifest(manifest)
	if err != nil {
		return Result{}, err
	}
	if err := writeAudioFiles(filepath.Join(options.OutputDirectory, audioDirectoryName), clipsByID); err != nil {
		return Result{}, err
	}
	if reflect.DeepEqual(manifest, previous) {
		return Result{Manifest: manifest}, nil
	}
	if err := maybe.WriteFile(manifestPath, data, 0o644); err != nil {
		return Result{}, fmt.Errorf("write manifest: %w", err)
	}
	return Result{Manifest: manifest, IsChanged: true}, nil
}

func readClips(source course.Course, library clips.Library) (map[string]clips.Clip, error) {
	clipsByID := map[string]clips.Clip{}
	for _, utterance := range source.Utterances() {
		clip, err := library.ReadClip(utterance)
		if err != nil {
			return nil, err
		}
		clipsByID[utterance.ClipID] = clip
	}
	return clipsByID, nil
}

// readManifest returns an empty manifest of version 0 before the first publish.
func readManifest(path string) (model.Manifest, error) {
	var manifest model.Manifest
	data, err := os.ReadFile(path)
	if errors.Is(err, fs.ErrNotExist) {
		return manifest, nil
	}
	if err != nil {
		return manifest, fmt.Errorf("read published manifest: %w", err)
	}
	if err := json.Unmarshal(data, &manifest); err != nil {
		return manifest, fmt.Errorf("parse published manifest %s: %w", path, err)
	}
	return manifest, nil
}

func encodeManifest(manifest model.Manifest) ([]byte, error) {
	data, err := json.Marshal(manifest)
	if err != nil {
		return nil, fmt.Errorf("encode manifest: %w", err)
	}
	if len(data) > maxManifestBytes {
		return nil, fmt.Errorf("manifest size is %d bytes, expected at most %d", len(data), maxManifestBytes)
	}
	return data, nil
}

func writeAudioFiles(audioDirectory string, clipsByID map[string]clips.Clip) error {
	if err := os.MkdirAll(audioDirectory, 0o755); err != nil {
		return fmt.Errorf("create output directory: %w", err)
	}
	var group errgroup.Group
	group.SetLimit(writerCount)
	for _, clip := range clipsByID {
		group.Go(func() error {
			path := filepath.Join(audioDirectory, getAudioKey(clip))
			if info, err := os.Stat(path); err == nil && info.Size() == int64(len(clip.MP3)) {
				return nil
			}
			if err := maybe.WriteFile(path, clip.MP3, 0o644); err != nil {
				return fmt.Errorf("write audio of clip %q: %w", clip.ID, err)
			}
			return nil
		})
	}
	return group.Wait()
}
