package audio

import (
	"math"
	"time"
)

const (
	// PeakCount is the length of a clip's waveform.
	PeakCount = 24

	frameDuration = 10 * time.Millisecond
	frameLength   = SampleRate / int(time.Second/frameDuration)

	silenceDBFS = -100.0

	// clippingAmplitude is below 1 because AAC and MP3 encoders attenuate a clipped signal.
	clippingAmplitude = 0.9
	maxClippedRatio   = 0.005
)

// Samples is mono audio at SampleRate, with full scale at ±1.
type Samples []float32

// Duration returns the playing time.
func (samples Samples) Duration() time.Duration {
	return time.Duration(len(samples)) * time.Second / SampleRate
}

// Extract returns the part of the samples that segment covers.
func (samples Samples) Extract(segment Segment) Samples {
	return samples[segment.Start*SampleRate/time.Second : segment.End*SampleRate/time.Second]
}

// IsClipped reports whether the recorder overloaded for more than an instant.
func (samples Samples) IsClipped() bool {
	clippedCount := 0
	for _, sample := range samples {
		if math.Abs(float64(sample)) >= clippingAmplitude {
			clippedCount++
		}
	}
	return float64(clippedCount) > maxClippedRatio*float64(len(samples))
}

// ComputePeaks returns PeakCount amplitudes from 0 to 100, relative to the highest.
func (samples Samples) ComputePeaks() []int {
	highestPeak := samples.measurePeak()
	peaks := make([]int, PeakCount)
	for index := range peaks {
		bucket := samples[index*len(samples)/PeakCount : (index+1)*len(samples)/PeakCount]
		peaks[index] = int(math.Round(100 * bucket.measurePeak() / highestPeak))
	}
	return peaks
}

func (samples Samples) measurePeak() float64 {
	peak := 0.0
	for _, sample := range samples {
		peak = max(peak, math.Abs(float64(sample)))
	}
	return peak
}

// measureFrameLevels returns the RMS level in dBFS of each whole frame, without its DC offset.
func (samples Samples) measureFrameLevels() []float64 {
	levels := make([]float64, len(samples)/frameLength)
	for index := range levels {
		sum, squareSum := 0.0, 0.0
		for _, sample := range samples[index*frameLength : (index+1)*frameLength] {
			sum += float64(sample)
			squareSum += float64(sample) * float64(sample)
		}
		mean := sum / float64(frameLength)
		levels[index] = convertPowerToDB(squareSum/float64(frameLength) - mean*mean)
	}
	return levels
}

func convertPowerToDB(power float64) float64 {
	return max(10*math.Log10(max(power, 0)), silenceDBFS)
}
