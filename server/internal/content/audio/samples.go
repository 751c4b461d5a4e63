package audio

import (
	"math"
	"slices"
	"time"
)

const (
	// PeakCount is the length of a clip's waveform.
	PeakCount = 24

	frameDuration = 10 * time.Millisecond
	frameLength   = SampleRate / int(time.Second/frameDuration)

	silenceDBFS     = -100.0
	targetLevelDBFS = -20.0
	maxPeakDBFS     = -1.0
	// levelGateDB excludes the pauses and weak consonants from the speech level.
	levelGateDB = 15.0

	clippingAmplitude = 0.97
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

// MeasureSpeechLevel returns the RMS level in dBFS of the frames within levelGateDB of the loudest.
func (samples Samples) MeasureSpeechLevel() float64 {
	levels := samples.measureFrameLevels()
	gate := slices.Max(levels) - levelGateDB
	levels = slices.DeleteFunc(levels, func(level float64) bool { return level < gate })
	totalPower := 0.0
	for _, level := range levels {
		totalPower += math.Pow(10, level/10)
	}
	return convertPowerToDB(totalPower / float64(len(levels)))
}

// Normalize returns a copy at the target speech level, with faded ends so that it does not click.
func (samples Samples) Normalize() Samples {
	peak := samples.measurePeak()
	gainDB := min(targetLevelDBFS-samples.MeasureSpeechLevel(), maxPeakDBFS-convertPowerToDB(peak*peak))
	gain := math.Pow(10, gainDB/20)
	normalized := make(Samples, len(samples))
	for index, sample := range samples {
		fade := float64(min(index, len(samples)-1-index, frameLength)) / float64(frameLength)
		normalized[index] = sample * float32(gain*fade)
	}
	return normalized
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
