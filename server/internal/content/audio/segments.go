package audio

import (
	"fmt"
	"slices"
	"time"
)

const (
	// DefaultMinPause is longer than a pause inside a phrase and shorter than one between two.
	DefaultMinPause = 550 * time.Millisecond

	noiseFloorQuantile = 0.05

	// A frame is speech when it passes all three of these thresholds.
	minSpeechLevelDBFS = -48.0
	speechAboveNoiseDB = 12.0
	speechRangeDB      = 32.0
	// minSpeechDuration rejects clicks, such as a tap on the record button.
	minSpeechDuration = 70 * time.Millisecond

	// Weak consonants at the edges of an utterance have lower thresholds.
	edgeAboveNoiseDB = 4.0
	edgeRangeDB      = 40.0
	maxEdgeDuration  = 250 * time.Millisecond
	// maxEdgeGap bridges the closure of a stop consonant.
	maxEdgeGap = 60 * time.Millisecond

	leadingPadding  = 20 * time.Millisecond
	trailingPadding = 80 * time.Millisecond
)

// Segment is the time range of one utterance in a recording.
type Segment struct {
	Start, End time.Duration
}

func (segment Segment) String() string {
	return formatTimestamp(segment.Start) + " to " + formatTimestamp(segment.End)
}

func formatTimestamp(offset time.Duration) string {
	offset = offset.Round(100 * time.Millisecond)
	return fmt.Sprintf("%d:%04.1f", offset/time.Minute, (offset % time.Minute).Seconds())
}

// frameRange is an end-inclusive range of frame indexes.
type frameRange struct {
	first, last, speechFrameCount int
}

// FindSegments returns the utterances that pauses of at least minPause separate.
// It returns none for a recording of silence or steady noise.
func FindSegments(samples Samples, minPause time.Duration) []Segment {
	levels := samples.measureFrameLevels()
	if len(levels) == 0 {
		return nil
	}
	sortedLevels := slices.Sorted(slices.Values(levels))
	noiseFloor := sortedLevels[int(noiseFloorQuantile*float64(len(levels)))]
	speechThreshold := max(minSpeechLevelDBFS, noiseFloor+speechAboveNoiseDB, slices.Max(levels)-speechRangeDB)

	var segments []Segment
	for _, frames := range groupSpeechFrames(levels, speechThreshold, countFrames(minPause)) {
		if frames.speechFrameCount < countFrames(minSpeechDuration) {
			continue
		}
		edgeThreshold := max(noiseFloor+edgeAboveNoiseDB, slices.Max(levels[frames.first:frames.last+1])-edgeRangeDB)
		first := findEdge(levels, frames.first, -1, edgeThreshold)
		last := findEdge(levels, frames.last, +1, edgeThreshold)
		segments = append(segments, Segment{
			Start: max(time.Duration(first)*frameDuration-leadingPadding, 0),
			End:   min(time.Duration(last+1)*frameDuration+trailingPadding, samples.Duration()),
		})
	}
	return segments
}

// groupSpeechFrames joins the frames above threshold that are fewer than minPauseFrameCount apart.
func groupSpeechFrames(levels []float64, threshold float64, minPauseFrameCount int) []frameRange {
	var groups []frameRange
	for index, level := range levels {
		if level < threshold {
			continue
		}
		if len(groups) == 0 || index-groups[len(groups)-1].last > minPauseFrameCount {
			groups = append(groups, frameRange{first: index})
		}
		group := &groups[len(groups)-1]
		group.last = index
		group.speechFrameCount++
	}
	return groups
}

// findEdge moves from startIndex in the direction of step and returns the last frame above threshold.
func findEdge(levels []float64, startIndex, step int, threshold float64) int {
	edgeDistance := 0
	for distance := 1; distance <= min(countFrames(maxEdgeDuration), edgeDistance+countFrames(maxEdgeGap)); distance++ {
		index := startIndex + step*distance
		if index >= 0 && index < len(levels) && levels[index] >= threshold {
			edgeDistance = distance
		}
	}
	return startIndex + step*edgeDistance
}

func countFrames(duration time.Duration) int {
	return int(duration / frameDuration)
}
