package clips

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"runtime"
	"strings"
	"sync"
	"time"

	"golang.org/x/sync/errgroup"

	"bolbol/server/internal/content/audio"
	"bolbol/server/internal/content/course"
)

const maxClipDuration = 15 * time.Second

// Importer converts recordings to clips. It writes no file, so a refused
// recording leaves the audio directory unchanged.
type Importer struct {
	Speaker, License string
	// MinPause is the shortest silence that separates two utterances.
	MinPause time.Duration
	// Progress receives one line per converted clip.
	Progress io.Writer
}

// ConvertRecording splits the file at path into one clip per utterance, in order.
func (importer Importer) ConvertRecording(ctx context.Context, path string, utterances []course.Utterance) ([]Clip, error) {
	parts, err := importer.splitRecording(ctx, path, utterances)
	if err != nil {
		return nil, err
	}
	return importer.convertConcurrently(len(parts), func(index int) (Clip, error) {
		return importer.encodeClip(ctx, utterances[index], parts[index])
	})
}

// ConvertDirectory converts each audio file in path, whose name is the clip id of one of the utterances.
func (importer Importer) ConvertDirectory(ctx context.Context, path string, utterances []course.Utterance) ([]Clip, error) {
	files, err := matchClipFiles(path, utterances)
	if err != nil {
		return nil, err
	}
	return importer.convertConcurrently(len(files), func(index int) (Clip, error) {
		file := files[index]
		parts, err := importer.splitRecording(ctx, file.path, []course.Utterance{file.utterance})
		if err != nil {
			return Clip{}, err
		}
		return importer.encodeClip(ctx, file.utterance, parts[0])
	})
}

func (importer Importer) splitRecording(ctx context.Context, path string, utterances []course.Utterance) ([]audio.Samples, error) {
	samples, err := audio.Decode(ctx, path)
	if err != nil {
		return nil, fmt.Errorf("%s: %w", path, err)
	}
	segments := audio.FindSegments(samples, importer.MinPause)
	if len(segments) == 0 {
		return nil, fmt.Errorf("%s: recording is silent or has only noise; record closer to the microphone", path)
	}
	if len(segments) != len(utterances) {
		return nil, fmt.Errorf("%s: utterance count is %d, expected %d\n%s",
			path, len(segments), len(utterances), formatSegmentTable(segments, utterances))
	}
	parts := make([]audio.Samples, len(segments))
	var problems []error
	for index, segment := range segments {
		parts[index] = samples.Extract(segment)
		if err := checkSamples(parts[index]); err != nil {
			problems = append(problems, fmt.Errorf("%s: %q at %s %w", path, utterances[index].ClipID, segment, err))
		}
	}
	return parts, errors.Join(problems...)
}

func checkSamples(samples audio.Samples) error {
	if samples.IsClipped() {
		return errors.New("is clipped (too loud); record further from the microphone")
	}
	if samples.Duration() > maxClipDuration {
		return fmt.Errorf("is longer than the limit of %s", maxClipDuration)
	}
	return nil
}

// formatSegmentTable lists what was found beside what the script has, so that the first mismatch shows.
func formatSegmentTable(segments []audio.Segment, utterances []course.Utterance) string {
	const rowFormat = "%4v  %-18s  %s"
	rows := []string{fmt.Sprintf(rowFormat, "", "Found", "Script")}
	for index := range max(len(segments), len(utterances)) {
		found, expected := "-", "-"
		if index < len(segments) {
			found = segments[index].String()
		}
		if index < len(utterances) {
			expected = utterances[index].Phrase.String()
		}
		rows = append(rows, fmt.Sprintf(rowFormat, index+1, found, expected))
	}
	return strings.Join(rows, "\n")
}

func (importer Importer) encodeClip(ctx context.Context, utterance course.Utterance, samples audio.Samples) (Clip, error) {
	normalized, err := audio.NormalizeLoudness(ctx, samples)
	if err != nil {
		return Clip{}, fmt.Errorf("normalize clip %q: %w", utterance.ClipID, err)
	}
	data, err := audio.EncodeMP3(ctx, normalized)
	if err != nil {
		return Clip{}, fmt.Errorf("encode clip %q: %w", utterance.ClipID, err)
	}
	return Clip{MP3: data, Metadata: Metadata{
		ID:         utterance.ClipID,
		Syllables:  utterance.Phrase.Notation(),
		Speaker:    importer.Speaker,
		License:    importer.License,
		DurationMs: int(normalized.Duration().Milliseconds()),
		Peaks:      normalized.ComputePeaks(),
	}}, nil
}

// convertConcurrently calls convert for each index and returns the errors of all failed calls.
func (importer Importer) convertConcurrently(clipCount int, convert func(index int) (Clip, error)) ([]Clip, error) {
	clips := make([]Clip, clipCount)
	problems := make([]error, clipCount)
	var progressLock sync.Mutex
	convertedCount := 0
	var group errgroup.Group
	group.SetLimit(runtime.GOMAXPROCS(0))
	for index := range clipCount {
		group.Go(func() error {
			if clips[index], problems[index] = convert(index); problems[index] != nil {
				return problems[index]
			}
			progressLock.Lock()
			defer progressLock.Unlock()
			convertedCount++
			fmt.Fprintf(importer.Progress, "[%d/%d] %s\n", convertedCount, clipCount, clips[index].ID)
			return nil
		})
	}
	if group.Wait() != nil {
		return nil, errors.Join(problems...)
	}
	return clips, nil
}

type clipFile struct {
	path      string
	utterance course.Utterance
}

func matchClipFiles(directoryPath string, utterances []course.Utterance) ([]clipFile, error) {
	entries, err := os.ReadDir(directoryPath)
	if err != nil {
		return nil, fmt.Errorf("read clip directory: %w", err)
	}
	utterancesByID := map[string]course.Utterance{}
	for _, utterance := range utterances {
		utterancesByID[utterance.ClipID] = utterance
	}
	var files []clipFile
	var problems []error
	pathsByID := map[string]string{}
	for _, entry := range entries {
		name := entry.Name()
		path := filepath.Join(directoryPath, name)
		id := strings.ToLower(strings.TrimSuffix(name, filepath.Ext(name)))
		utterance, isKnown := utterancesByID[id]
		// A file named by a clip id is kept in any format, so that decoding reports an unsupported one.
		if entry.IsDir() || strings.HasPrefix(name, ".") || (!isKnown && !audio.HasAudioExtension(name)) {
			continue
		}
		if !isKnown {
			problems = append(problems, fmt.Errorf("%s: %q is not a clip id; the recording script shows each id", path, id))
		} else if otherPath, isDuplicate := pathsByID[id]; isDuplicate {
			problems = append(problems, fmt.Errorf("%s: clip %q is also in %s", path, id, otherPath))
		}
		pathsByID[id] = path
		files = append(files, clipFile{path: path, utterance: utterance})
	}
	if len(files) == 0 {
		return nil, fmt.Errorf("%s has no audio file (%s)", directoryPath, strings.Join(audio.Extensions, " "))
	}
	return files, errors.Join(problems...)
}
