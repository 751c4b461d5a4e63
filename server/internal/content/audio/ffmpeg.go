// Package audio finds the utterances in a recording and encodes each as a
// trimmed MP3 of uniform loudness. FFmpeg does the decoding and encoding.
package audio

import (
	"bytes"
	"context"
	"encoding/binary"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"strconv"
	"strings"
	"time"
)

const (
	// SampleRate is the rate in Hz of all Samples and of the encoded clips.
	SampleRate = 24000

	mp3Bitrate           = "32k"
	maxRecordingDuration = 20 * time.Minute
	bytesPerSample       = 4
)

// Extensions lists the file name extensions that Decode accepts.
var Extensions = []string{".m4a", ".mp3", ".wav", ".ogg", ".opus", ".flac", ".aac"}

// HasAudioExtension reports whether path ends in one of Extensions, in any case.
func HasAudioExtension(path string) bool {
	return slices.Contains(Extensions, strings.ToLower(filepath.Ext(path)))
}

// Decode reads an audio file as mono samples.
func Decode(ctx context.Context, path string) (Samples, error) {
	if !HasAudioExtension(path) {
		return nil, fmt.Errorf("file extension is %q, expected one of %s", filepath.Ext(path), strings.Join(Extensions, " "))
	}
	output, err := runFFmpeg(ctx, nil,
		"-protocol_whitelist", "file", "-i", "file:"+path, "-vn",
		"-t", fmt.Sprint((maxRecordingDuration + time.Second).Seconds()),
		// Without rematrix_maxval, a stereo downmix to float samples gains 3 dB.
		"-af", fmt.Sprintf("aresample=%d:rematrix_maxval=1", SampleRate), "-ac", "1", "-f", "f32le", "pipe:1")
	if err != nil {
		return nil, err
	}
	samples := make(Samples, len(output)/bytesPerSample)
	if _, err := binary.Decode(output, binary.LittleEndian, []float32(samples)); err != nil {
		return nil, fmt.Errorf("read FFmpeg output: %w", err)
	}
	if samples.Duration() > maxRecordingDuration {
		return nil, fmt.Errorf("recording is longer than the limit of %.0f minutes", maxRecordingDuration.Minutes())
	}
	return samples, nil
}

// EncodeMP3 returns the samples as a mono MP3 file. Equal samples give equal bytes.
func EncodeMP3(ctx context.Context, samples Samples) ([]byte, error) {
	// FFmpeg writes the header that gives the duration and encoder delay only to a seekable file.
	directory, err := os.MkdirTemp("", "bolbol-clip-")
	if err != nil {
		return nil, fmt.Errorf("create temporary directory: %w", err)
	}
	defer os.RemoveAll(directory)
	path := filepath.Join(directory, "clip.mp3")
	if _, err := pipeToFFmpeg(ctx, samples,
		"-c:a", "libmp3lame", "-b:a", mp3Bitrate, "-id3v2_version", "0", "-bitexact", "file:"+path); err != nil {
		return nil, err
	}
	return os.ReadFile(path)
}

// pipeToFFmpeg runs FFmpeg with the samples as its input.
func pipeToFFmpeg(ctx context.Context, samples Samples, outputArguments ...string) ([]byte, error) {
	input, err := binary.Append(nil, binary.LittleEndian, []float32(samples))
	if err != nil {
		return nil, fmt.Errorf("serialize samples: %w", err)
	}
	inputArguments := []string{"-f", "f32le", "-ar", strconv.Itoa(SampleRate), "-ac", "1", "-i", "pipe:0"}
	return runFFmpeg(ctx, input, append(inputArguments, outputArguments...)...)
}

func runFFmpeg(ctx context.Context, input []byte, arguments ...string) ([]byte, error) {
	command := exec.CommandContext(ctx, "ffmpeg", append([]string{"-nostdin", "-loglevel", "error"}, arguments...)...)
	var diagnostics bytes.Buffer
	command.Stdin = bytes.NewReader(input)
	command.Stderr = &diagnostics
	output, err := command.Output()
	if errors.Is(err, exec.ErrNotFound) {
		return nil, errors.New("ffmpeg is not on PATH; install it from https://ffmpeg.org")
	}
	if err != nil {
		return nil, fmt.Errorf("FFmpeg failed (%w): %s", err, bytes.TrimSpace(diagnostics.Bytes()))
	}
	return output, nil
}
