package publish

import (
	"slices"

	"bolbol/server/internal/api/model"
	"bolbol/server/internal/content/clips"
	"bolbol/server/internal/content/course"
)

const audioKeyHashLength = 32

type manifestBuilder struct {
	clipsByID map[string]clips.Clip
}

// buildManifest converts the course to its API form, with every version 0.
func buildManifest(source course.Course, clipsByID map[string]clips.Clip) model.Manifest {
	builder := manifestBuilder{clipsByID: clipsByID}
	var manifest model.Manifest
	for unitIndex, sourceUnit := range source.Units {
		unit := model.Unit{
			ID:       sourceUnit.ID,
			Order:    unitIndex + 1,
			Title:    sourceUnit.Title,
			Icon:     sourceUnit.Icon,
			Dialogue: builder.buildDialogue(sourceUnit.Dialogue),
		}
		for _, sourceLesson := range sourceUnit.Lessons {
			lesson := model.Lesson{
				ID:        sourceLesson.ID,
				UnitID:    unit.ID,
				Order:     len(manifest.Lessons) + 1,
				Title:     sourceLesson.Title,
				Situation: sourceLesson.Situation,
				Outcome:   sourceLesson.Outcome,
			}
			for _, word := range sourceLesson.Words {
				lesson.WordIDs = append(lesson.WordIDs, word.ID)
				manifest.Words = append(manifest.Words, builder.buildWord(word, lesson.ID))
			}
			unit.LessonIDs = append(unit.LessonIDs, lesson.ID)
			manifest.Lessons = append(manifest.Lessons, lesson)
		}
		manifest.Units = append(manifest.Units, unit)
	}
	return manifest
}

func (builder manifestBuilder) buildWord(source course.Word, lessonID string) model.Word {
	clip := builder.clipsByID[source.ClipID]
	word := model.Word{
		ID:               source.ID,
		LessonID:         lessonID,
		English:          source.English,
		Context:          convertEmptyToNil(source.Context),
		FormalEquivalent: convertEmptyToNil(source.Formal),
		InflectedForms:   make([]model.InflectedForm, len(source.Forms)),
		Romanized:        source.Phrase.String(),
		ArabicScript:     source.Arabic,
		StressRanges:     buildStressRanges(source.Utterance),
		AudioKey:         getAudioKey(clip),
		AudioDurationMs:  clip.DurationMs,
		AudioBytes:       len(clip.MP3),
		AudioPeaks:       clip.Peaks,
		AudioSpeaker:     clip.Speaker,
	}
	// A word's clip id is its word id. With --recorded-only the reply may be unpublished.
	if _, isReplyPublished := builder.clipsByID[source.ReplyID]; isReplyPublished {
		word.ReplyWordID = &source.ReplyID
	}
	for index, form := range source.Forms {
		word.InflectedForms[index] = builder.buildForm(form, source.DependsOn)
	}
	return word
}

func (builder manifestBuilder) buildForm(source course.Form, dependsOn string) model.InflectedForm {
	clip := builder.clipsByID[source.ClipID]
	return model.InflectedForm{
		DependsOn:       model.InflectedFormDependsOn(dependsOn),
		Person:          model.InflectedFormPerson(source.Person),
		Romanized:       source.Phrase.String(),
		ArabicScript:    source.Arabic,
		StressRanges:    buildStressRanges(source.Utterance),
		AudioKey:        getAudioKey(clip),
		AudioDurationMs: clip.DurationMs,
		AudioBytes:      len(clip.MP3),
		AudioPeaks:      clip.Peaks,
		AudioSpeaker:    clip.Speaker,
	}
}

func (builder manifestBuilder) buildDialogue(source course.Dialogue) *model.Dialogue {
	if len(source.Lines) == 0 {
		return nil
	}
	dialogue := &model.Dialogue{ID: source.ID, Title: source.Title, Situation: source.Situation, Roles: source.Roles}
	for _, line := range source.Lines {
		clip := builder.clipsByID[line.ClipID]
		dialogue.Lines = append(dialogue.Lines, model.DialogueLine{
			ID:              line.ID,
			RoleIndex:       slices.Index(source.Roles, line.Role),
			English:         line.English,
			Romanized:       line.Phrase.String(),
			ArabicScript:    line.Arabic,
			StressRanges:    buildStressRanges(line.Utterance),
			AudioKey:        getAudioKey(clip),
			AudioDurationMs: clip.DurationMs,
			AudioBytes:      len(clip.MP3),
			AudioPeaks:      clip.Peaks,
			AudioSpeaker:    clip.Speaker,
		})
	}
	return dialogue
}

func buildStressRanges(utterance course.Utterance) []model.StressRange {
	var ranges []model.StressRange
	for _, stressRange := range utterance.Phrase.StressRanges() {
		ranges = append(ranges, model.StressRange{Start: stressRange.Start, End: stressRange.End})
	}
	return ranges
}

func getAudioKey(clip clips.Clip) string {
	return clip.SHA256[:audioKeyHashLength] + ".mp3"
}

func convertEmptyToNil(text string) *string {
	if text == "" {
		return nil
	}
	return &text
}
