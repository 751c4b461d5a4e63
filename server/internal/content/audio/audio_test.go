package audio_test

import (
	"os"
	"path/filepath"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bolbol/server/internal/content/audio"
	"bolbol/server/internal/content/contenttest"
)

func generateTone(durationMs int, amplitude float64) audio.Samples {
	return contenttest.GenerateTone(time.Duration(durationMs)*time.Millisecond, amplitude)
}

func TestFindSegmentsCoversEachUtteranceInEachFormat(t *testing.T) {
	for _, extension := range audio.Extensions {
		t.Run(extension, func(t *testing.T) {
			path := filepath.Join(t.TempDir(), "recording"+extension)
			samples, err := audio.Decode(t.Context(), contenttest.WriteAudioFile(t, path, contenttest.GenerateRecording(0.1, 0.8, 0.3)))
			require.NoError(t, err)

			segments := audio.FindSegments(samples, audio.DefaultMinPause)

			require.Len(t, segments, 3)
			for index, segment := range segments {
				end := time.Duration(index+1) * (contenttest.PauseDuration + contenttest.UtteranceDuration)
				start := end - contenttest.UtteranceDuration
				assert.LessOrEqual(t, segment.Start, start)
				assert.LessOrEqual(t, start-segment.Start, 100*time.Millisecond)
				assert.GreaterOrEqual(t, segment.End, end)
			}
		})
	}
}

func TestFindSegmentsKeepsShortPauseInsideUtterance(t *testing.T) {
	samples := contenttest.JoinWithNoise(generateTone(500, 0), generateTone(300, 0.3), generateTone(400, 0), generateTone(300, 0.3))

	assert.Len(t, audio.FindSegments(samples, audio.DefaultMinPause), 1)
}

func TestFindSegmentsKeepsWeakOnset(t *testing.T) {
	samples := contenttest.JoinWithNoise(generateTone(500, 0), generateTone(150, 0.01), generateTone(300, 0.5))

	segments := audio.FindSegments(samples, audio.DefaultMinPause)

	require.Len(t, segments, 1)
	assert.LessOrEqual(t, segments[0].Start, 500*time.Millisecond)
}

func TestFindSegmentsIgnoresClick(t *testing.T) {
	samples := contenttest.JoinWithNoise(generateTone(20, 0.5), generateTone(1000, 0), generateTone(300, 0.3))

	assert.Len(t, audio.FindSegments(samples, audio.DefaultMinPause), 1)
}

func TestFindSegmentsFindsNothingInNoise(t *testing.T) {
	assert.Empty(t, audio.FindSegments(contenttest.GenerateRecording(), audio.DefaultMinPause))
}

func TestFindSegmentsFindsNothingInEmptyRecording(t *testing.T) {
	assert.Empty(t, audio.FindSegments(nil, audio.DefaultMinPause))
}

func TestNormalizeLoudnessLevelsQuietAndLoudClips(t *testing.T) {
	for _, amplitude := range []float64{0.02, 0.9} {
		normalized, err := audio.NormalizeLoudness(t.Context(), generateTone(600, amplitude))
		require.NoError(t, err)

		loudness, err := audio.MeasureLoudness(t.Context(), normalized)

		require.NoError(t, err)
		assert.InDelta(t, -22, loudness, 0.5)
	}
}

func TestNormalizeLoudnessDoesNotClipPeak(t *testing.T) {
	normalized, err := audio.NormalizeLoudness(t.Context(), slices.Concat(generateTone(300, 0.01), audio.Samples{0.5}, generateTone(300, 0.01)))

	require.NoError(t, err)
	assert.Less(t, slices.Max(normalized), float32(1))
}

func TestComputePeaksScalesToHighestPeak(t *testing.T) {
	peaks := slices.Concat(generateTone(600, 0.1), generateTone(600, 0.4)).ComputePeaks()

	assert.Equal(t, slices.Concat(slices.Repeat([]int{25}, 12), slices.Repeat([]int{100}, 12)), peaks)
}

func TestDecodeKeepsLevelOfStereoRecording(t *testing.T) {
	path := contenttest.WriteAudioFile(t, filepath.Join(t.TempDir(), "stereo.wav"), generateTone(500, 0.8), "-af", "pan=stereo|c0=c0|c1=c0")

	samples, err := audio.Decode(t.Context(), path)

	require.NoError(t, err)
	assert.InDelta(t, 0.8, slices.Max(samples), 0.05)
}

func TestDecodeRejectsUnknownExtension(t *testing.T) {
	_, err := audio.Decode(t.Context(), "script.pdf")

	assert.ErrorContains(t, err, "expected one of .m4a")
}

func TestDecodeReportsCorruptFile(t *testing.T) {
	path := filepath.Join(t.TempDir(), "corrupt.m4a")
	require.NoError(t, os.WriteFile(path, []byte("not audio"), 0o644))

	_, err := audio.Decode(t.Context(), path)

	assert.ErrorContains(t, err, "Invalid data")
}

func TestDecodeReportsMissingFFmpeg(t *testing.T) {
	t.Setenv("PATH", t.TempDir())

	_, err := audio.Decode(t.Context(), "recording.wav")

	assert.ErrorContains(t, err, "ffmpeg is not on PATH")
}

func TestIsClippedDetectsOverloadInEachFormat(t *testing.T) {
	for _, extension := range audio.Extensions {
		t.Run(extension, func(t *testing.T) {
			path := contenttest.WriteAudioFile(t, filepath.Join(t.TempDir(), "clipped"+extension), generateTone(500, 1.5))

			samples, err := audio.Decode(t.Context(), path)

			require.NoError(t, err)
			assert.True(t, samples.IsClipped())
		})
	}
}

func TestIsClippedAcceptsSingleFullScalePeak(t *testing.T) {
	assert.False(t, append(generateTone(500, 0.8), 1).IsClipped())
}
