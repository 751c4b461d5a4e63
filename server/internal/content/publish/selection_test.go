package publish_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
)

func newRecordedOnlyPublisher(t *testing.T, missingClipID string) *publisher {
	t.Helper()
	publisher := newPublisher(t)
	publisher.RecordedOnly = true
	publisher.RemoveClip(missingClipID)
	return publisher
}

func TestRecordedOnlyStopsAtFirstIncompleteLesson(t *testing.T) {
	manifest := newRecordedOnlyPublisher(t, "coffee").publishManifest(t)

	assert.Equal(t, []string{"saying-hello"}, manifest.Units[0].LessonIDs)
	assert.Len(t, manifest.Words, 5)
}

func TestRecordedOnlyOmitsDialogueOfIncompleteUnit(t *testing.T) {
	manifest := newRecordedOnlyPublisher(t, "coffee").publishManifest(t)

	assert.Nil(t, manifest.Units[0].Dialogue)
}

func TestRecordedOnlyOmitsReplyInUnpublishedLesson(t *testing.T) {
	manifest := newRecordedOnlyPublisher(t, "coffee").publishManifest(t)

	assert.Equal(t, "how-are-you", manifest.Words[2].ID)
	assert.Nil(t, manifest.Words[2].ReplyWordID)
}

func TestRecordedOnlyKeepsLessonsWhenDialogueIsIncomplete(t *testing.T) {
	manifest := newRecordedOnlyPublisher(t, "offer.line").publishManifest(t)

	assert.Len(t, manifest.Lessons, 2)
	assert.Nil(t, manifest.Units[0].Dialogue)
}

func TestRecordedOnlyRejectsIncompleteFirstLesson(t *testing.T) {
	_, err := newRecordedOnlyPublisher(t, "how-are-you.group").writeCourse()

	assert.ErrorContains(t, err, `first lesson "saying-hello" is not fully recorded`)
}

func TestRecordedOnlyNamesMissingClipOfPublishedPart(t *testing.T) {
	for _, clipID := range []string{"coffee", "offer.line"} {
		t.Run(clipID, func(t *testing.T) {
			publisher := newPublisher(t)
			publisher.RecordedOnly = true
			publisher.publishManifest(t)
			publisher.RemoveClip(clipID)

			_, err := publisher.writeCourse()

			assert.ErrorContains(t, err, fmt.Sprintf("clip %q is missing", clipID))
		})
	}
}

func TestRecordedOnlyRepublishesIncompleteCourse(t *testing.T) {
	publisher := newRecordedOnlyPublisher(t, "coffee")
	expected := publisher.publishManifest(t)

	assert.Equal(t, expected, publisher.publishManifest(t))
}
