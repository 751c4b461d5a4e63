package contenttest

import (
	"bytes"
	"encoding/binary"
	"math"
	"math/rand/v2"
	"os/exec"
	"slices"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"bolbol/server/internal/content/audio"
)

const (
	// UtteranceDuration is the length of each utterance in GenerateRecording.
	UtteranceDuration = 500 * time.Millisecond
	// PauseDuration is the pause before and after each utterance in GenerateRecording.
	PauseDuration = 700 * time.Millisecond

	toneFrequencyHz = 220
	noiseAmplitude  = 0.00316 // -50 dBFS RMS
)

// GenerateTone returns a sine wave. An amplitude above 1 is clipped, and 0 gives silence.
func GenerateTone(duration time.Duration, amplitude float64) audio.Samples {
	samples := make(audio.Samples, duration*audio.SampleRate/time.Second)
	for index := range samples {
		value := amplitude * math.Sin(2*math.Pi*toneFrequencyHz*float64(index)/audio.SampleRate)
		samples[index] = float32(min(max(value, -1), 1))
	}
	return samples
}

// JoinWithNoise concatenates the parts and adds seeded noise at -50 dBFS.
func JoinWithNoise(parts ...audio.Samples) audio.Samples {
	random := rand.New(rand.NewPCG(1, 2))
	samples := slices.Concat(parts...)
	for index := range samples {
		samples[index] += float32(noiseAmplitude * random.NormFloat64())
	}
	return samples
}

// GenerateRecording returns one tone per amplitude, between pauses and over noise.
func GenerateRecording(amplitudes ...float64) audio.Samples {
	pause := GenerateTone(PauseDuration, 0)
	parts := []audio.Samples{pause}
	for _, amplitude := range amplitudes {
		parts = append(parts, GenerateTone(UtteranceDuration, amplitude), pause)
	}
	return JoinWithNoise(parts...)
}

// WriteAudioFile saves the samples at 48 kHz, in the format that the extension of path names.
func WriteAudioFile(t *testing.T, path string, samples audio.Samples, ffmpegOutputOptions ...string) string {
	t.Helper()
	input, err := binary.Append(nil, binary.LittleEndian, []float32(samples))
	require.NoError(t, err)
	arguments := []string{"-f", "f32le", "-ar", strconv.Itoa(audio.SampleRate), "-i", "pipe:0", "-ar", "48000"}
	command := exec.CommandContext(t.Context(), "ffmpeg", slices.Concat(arguments, ffmpegOutputOptions, []string{path})...)
	command.Stdin = bytes.NewReader(input)
	output, err := command.CombinedOutput()
	require.NoError(t, err, "these tests require FFmpeg: %s", output)
	return path
}
