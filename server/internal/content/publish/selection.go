package publish

import (
	"fmt"
	"slices"

	"bolbol/server/internal/api/model"
	"bolbol/server/internal/content/clips"
	"bolbol/server/internal/content/course"
)

// selectPublishable returns the part of source to publish, in which every utterance has a clip.
func selectPublishable(source course.Course, library clips.Library, isRecordedOnly bool) (course.Course, error) {
	if !isRecordedOnly {
		if missing := library.FindMissingClips(source.Utterances()); len(missing) > 0 {
			return course.Course{}, fmt.Errorf("%w\nimport these clips, or pass --recorded-only", missing)
		}
		return source, nil
	}
	recorded := selectRecordedLessons(source, library)
	if len(recorded.Units) == 0 {
		firstLesson := source.Lessons()[0]
		return course.Course{}, fmt.Errorf("first lesson %q is not fully recorded; %w",
			firstLesson.ID, library.FindMissingClips(firstLesson.Utterances()))
	}
	return recorded, nil
}

// selectRecordedLessons stops at the first lesson with a missing clip. A unit
// keeps its dialogue when that and all its lessons are recorded.
func selectRecordedLessons(source course.Course, library clips.Library) course.Course {
	isIncomplete := func(lesson course.Lesson) bool { return len(library.FindMissingClips(lesson.Utterances())) > 0 }
	var recorded course.Course
	for _, unit := range source.Units {
		incompleteIndex := slices.IndexFunc(unit.Lessons, isIncomplete)
		if incompleteIndex >= 0 || len(library.FindMissingClips(unit.Dialogue.Utterances())) > 0 {
			unit.Dialogue = course.Dialogue{}
		}
		if incompleteIndex >= 0 {
			unit.Lessons = unit.Lessons[:incompleteIndex]
		}
		if len(unit.Lessons) > 0 {
			recorded.Units = append(recorded.Units, unit)
		}
		if incompleteIndex >= 0 {
			break
		}
	}
	return recorded
}

// checkPublishedPartIsRecorded names the missing clips for which selectRecordedLessons would drop
// a lesson or dialogue of previous.
func checkPublishedPartIsRecorded(source course.Course, library clips.Library, previous model.Manifest) error {
	publishedLessons := indexLessons(previous)
	var utterances []course.Utterance
	requiredCount := 0
	for _, unit := range source.Units {
		for _, lesson := range unit.Lessons {
			utterances = append(utterances, lesson.Utterances()...)
			if _, isPublished := publishedLessons[lesson.ID]; isPublished {
				requiredCount = len(utterances)
			}
		}
		hasDialogue := func(published model.Unit) bool { return published.ID == unit.ID && published.Dialogue != nil }
		if slices.ContainsFunc(previous.Units, hasDialogue) {
			utterances = append(utterances, unit.Dialogue.Utterances()...)
			requiredCount = len(utterances)
		}
	}
	if missing := library.FindMissingClips(utterances[:requiredCount]); len(missing) > 0 {
		return fmt.Errorf("%w\nimport these clips; without them, published lessons or dialogues would be removed", missing)
	}
	return nil
}
