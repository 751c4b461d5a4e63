// Package clips stores the course's audio. An audio directory holds one
// "<clip id>.mp3" per utterance, and their metadata in clips.jsonl.
package clips

import (
	"bytes"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"maps"
	"os"
	"path/filepath"
	"slices"

	"github.com/google/renameio/v2/maybe"

	"bolbol/server/internal/content/audio"
	"bolbol/server/internal/content/course"
)

// MetadataFileName names the file with one Metadata object per line, sorted by id.
const MetadataFileName = "clips.jsonl"

// Metadata describes one clip, so that publishing needs no audio decoder.
type Metadata struct {
	ID string `json:"id"`
	// Syllables is the notation that the utterance had when it was recorded.
	Syllables  string `json:"syllables"`
	Speaker    string `json:"speaker"`
	License    string `json:"license"`
	DurationMs int    `json:"durationMs"`
	Peaks      []int  `json:"peaks"`
	SHA256     string `json:"sha256"`
}

// Clip is an MP3 file with its metadata.
type Clip struct {
	Metadata
	MP3 []byte
}

// Directory is an audio directory.
type Directory struct {
	path         string
	metadataByID map[string]Metadata
}

// OpenDirectory reads the metadata in path. A directory without a metadata file has no clips.
func OpenDirectory(path string) (*Directory, error) {
	directory := &Directory{path: path, metadataByID: map[string]Metadata{}}
	metadataPath := filepath.Join(path, MetadataFileName)
	data, err := os.ReadFile(metadataPath)
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return nil, fmt.Errorf("read clip metadata: %w", err)
	}
	for index, line := range bytes.Split(data, []byte("\n")) {
		if len(bytes.TrimSpace(line)) == 0 {
			continue
		}
		metadata, err := parseMetadata(line)
		if err != nil {
			return nil, fmt.Errorf("%s:%d: invalid clip metadata: %w", metadataPath, index+1, err)
		}
		directory.metadataByID[metadata.ID] = metadata
	}
	return directory, nil
}

func parseMetadata(line []byte) (Metadata, error) {
	var metadata Metadata
	if err := json.Unmarshal(line, &metadata); err != nil {
		return Metadata{}, err
	}
	if filepath.Base(metadata.ID) != metadata.ID {
		return Metadata{}, fmt.Errorf("id %q is not a clip id", metadata.ID)
	}
	if metadata.Speaker == "" || metadata.DurationMs <= 0 || len(metadata.Peaks) != audio.PeakCount {
		return Metadata{}, fmt.Errorf("expected a speaker, a positive durationMs and %d peaks", audio.PeakCount)
	}
	return metadata, nil
}

// HasClip reports whether the directory has a clip recorded for the utterance's current text.
func (directory *Directory) HasClip(utterance course.Utterance) bool {
	metadata, exists := directory.metadataByID[utterance.ClipID]
	if !exists || metadata.Syllables != utterance.Phrase.Notation() {
		return false
	}
	_, err := os.Stat(directory.getClipPath(metadata.ID))
	return !errors.Is(err, fs.ErrNotExist)
}

// SaveClips adds the clips, replacing those with the same id.
func (directory *Directory) SaveClips(clips []Clip) error {
	if err := os.MkdirAll(directory.path, 0o755); err != nil {
		return fmt.Errorf("create audio directory: %w", err)
	}
	for _, clip := range clips {
		if err := maybe.WriteFile(directory.getClipPath(clip.ID), clip.MP3, 0o644); err != nil {
			return fmt.Errorf("write clip %q: %w", clip.ID, err)
		}
		clip.SHA256 = computeChecksum(clip.MP3)
		directory.metadataByID[clip.ID] = clip.Metadata
	}
	return directory.writeMetadata()
}

// PruneClips deletes the clips that match none of the utterances and returns their ids.
func (directory *Directory) PruneClips(utterances []course.Utterance) ([]string, error) {
	unused := maps.Clone(directory.metadataByID)
	for _, utterance := range utterances {
		if directory.HasClip(utterance) {
			delete(unused, utterance.ClipID)
		}
	}
	if len(unused) == 0 {
		return nil, nil
	}
	for id := range unused {
		if err := os.Remove(directory.getClipPath(id)); err != nil && !errors.Is(err, fs.ErrNotExist) {
			return nil, fmt.Errorf("delete clip %q: %w", id, err)
		}
		delete(directory.metadataByID, id)
	}
	return slices.Sorted(maps.Keys(unused)), directory.writeMetadata()
}

func (directory *Directory) readClip(id string) (Clip, error) {
	path := directory.getClipPath(id)
	data, err := os.ReadFile(path)
	if err != nil {
		return Clip{}, fmt.Errorf("read clip %q: %w", id, err)
	}
	clip := Clip{Metadata: directory.metadataByID[id], MP3: data}
	if computeChecksum(data) != clip.SHA256 {
		return Clip{}, fmt.Errorf("%s does not match its sha256 in %s; add it with import-audio", path, MetadataFileName)
	}
	return clip, nil
}

func (directory *Directory) writeMetadata() error {
	var lines bytes.Buffer
	encoder := json.NewEncoder(&lines)
	for _, id := range slices.Sorted(maps.Keys(directory.metadataByID)) {
		if err := encoder.Encode(directory.metadataByID[id]); err != nil {
			return fmt.Errorf("encode metadata of clip %q: %w", id, err)
		}
	}
	if err := maybe.WriteFile(filepath.Join(directory.path, MetadataFileName), lines.Bytes(), 0o644); err != nil {
		return fmt.Errorf("write clip metadata: %w", err)
	}
	return nil
}

func (directory *Directory) getClipPath(id string) string {
	return filepath.Join(directory.path, id+".mp3")
}

func computeChecksum(data []byte) string {
	checksum := sha256.Sum256(data)
	return hex.EncodeToString(checksum[:])
}
