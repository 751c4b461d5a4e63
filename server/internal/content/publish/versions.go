package publish

import (
	"fmt"
	"reflect"
	"strings"

	"bolbol/server/internal/api/model"
)

// assignVersions increments the version of the manifest and of each lesson that differs from previous.
func assignVersions(manifest *model.Manifest, previous model.Manifest) {
	previousLessons, previousWords, words := indexLessons(previous), indexWords(previous), indexWords(*manifest)
	for index := range manifest.Lessons {
		lesson := &manifest.Lessons[index]
		previousLesson := previousLessons[lesson.ID]
		lesson.Version = previousLesson.Version
		isChanged := !reflect.DeepEqual(*lesson, previousLesson)
		for _, wordID := range lesson.WordIDs {
			isChanged = isChanged || !reflect.DeepEqual(words[wordID], previousWords[wordID])
		}
		if isChanged {
			lesson.Version++
		}
	}
	manifest.Version = previous.Version
	if !reflect.DeepEqual(*manifest, previous) {
		manifest.Version++
	}
}

// checkRemovals protects learners' progress, which refers to lesson and word ids.
func checkRemovals(previous, next model.Manifest) error {
	nextLessons, nextWords := indexLessons(next), indexWords(next)
	var removed []string
	for _, lesson := range previous.Lessons {
		if _, isKept := nextLessons[lesson.ID]; !isKept {
			removed = append(removed, fmt.Sprintf("lesson %q", lesson.ID))
		}
	}
	for _, word := range previous.Words {
		if _, isKept := nextWords[word.ID]; !isKept {
			removed = append(removed, fmt.Sprintf("word %q", word.ID))
		}
	}
	if len(removed) > 0 {
		return fmt.Errorf("published ids would be removed: %s; restore them, or pass --allow-removal", strings.Join(removed, ", "))
	}
	return nil
}

func indexLessons(manifest model.Manifest) map[string]model.Lesson {
	lessons := make(map[string]model.Lesson, len(manifest.Lessons))
	for _, lesson := range manifest.Lessons {
		lessons[lesson.ID] = lesson
	}
	return lessons
}

func indexWords(manifest model.Manifest) map[string]model.Word {
	words := make(map[string]model.Word, len(manifest.Words))
	for _, word := range manifest.Words {
		words[word.ID] = word
	}
	return words
}
