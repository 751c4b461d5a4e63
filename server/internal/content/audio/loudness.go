package audio

import (
	"context"
	"fmt"
	"math"
	"strconv"
	"strings"
)

const (
	// targetLoudnessLUFS leaves headroom for the peak of a short, sharply stressed word.
	targetLoudnessLUFS = -22.0
	maxPeakAmplitude   = 0.9
)

// MeasureLoudness returns the integrated loudness in LUFS, as EBU R 128 defines it.
func MeasureLoudness(ctx context.Context, samples Samples) (float64, error) {
	// apad lengthens a short word to more than one 400 ms measuring block.
	const filters = "apad=whole_dur=0.5,ebur128=metadata=1,ametadata=mode=print:key=lavfi.r128.I:file=-"
	output, err := pipeToFFmpeg(ctx, samples, "-af", filters, "-f", "null", "-")
	if err != nil {
		return 0, err
	}
	// Each block prints "lavfi.r128.I=<value>"; the last value covers all samples.
	text := strings.TrimSpace(string(output))
	loudness, err := strconv.ParseFloat(text[strings.LastIndex(text, "=")+1:], 64)
	if err != nil {
		return 0, fmt.Errorf("parse FFmpeg loudness: %w", err)
	}
	return loudness, nil
}

// NormalizeLoudness returns a copy at the target loudness, or as near to it as
// its peak allows. The ends are faded so that the clip does not click.
func NormalizeLoudness(ctx context.Context, samples Samples) (Samples, error) {
	loudness, err := MeasureLoudness(ctx, samples)
	if err != nil {
		return nil, err
	}
	gain := min(math.Pow(10, (targetLoudnessLUFS-loudness)/20), maxPeakAmplitude/samples.measurePeak())
	normalized := make(Samples, len(samples))
	for index, sample := range samples {
		fade := float64(min(index, len(samples)-1-index, frameLength)) / float64(frameLength)
		normalized[index] = sample * float32(gain*fade)
	}
	return normalized, nil
}
