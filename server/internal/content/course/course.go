// Package course loads and validates the course source: one YAML file per unit.
package course

import "bolbol/server/internal/content/romanization"

// Course is the validated source, with its units in file name order.
type Course struct {
	Units []Unit
}

// Unit is the content of one source file.
type Unit struct {
	Location
	ID, Title, Icon string
	Lessons         []Lesson
	Dialogue        Dialogue
}

// Lesson teaches the words for one situation.
type Lesson struct {
	Location
	ID, Title, Situation, Outcome string
	Words                         []Word
}

// Word is a word or short phrase. When it has Forms, its own utterance is the one for a man.
type Word struct {
	Utterance
	ID, Context, Formal, ReplyID, DependsOn string
	Forms                                   []Form
}

// Form is a word as inflected for a woman or a group.
type Form struct {
	Utterance
	Person string
}

// Dialogue closes a unit.
type Dialogue struct {
	Location
	ID, Title, Situation string
	Roles                []string
	Lines                []Line
}

// Line is one turn of a dialogue.
type Line struct {
	Utterance
	ID, Role string
	// UntaughtWords are exempt from the vocabulary check, typically names.
	UntaughtWords []string
}

// Utterance is a text that has its own audio clip.
type Utterance struct {
	Location
	// ClipID is "<word id>", "<word id>.<person>" or "<line id>.line".
	ClipID                                  string
	Phrase                                  romanization.Phrase
	Arabic, English, StressException, Doubt string
}

// Lessons returns the lessons of all units in course order.
func (course Course) Lessons() []Lesson {
	var lessons []Lesson
	for _, unit := range course.Units {
		lessons = append(lessons, unit.Lessons...)
	}
	return lessons
}

// Words returns the words of all lessons in course order.
func (course Course) Words() []Word {
	var words []Word
	for _, lesson := range course.Lessons() {
		words = append(words, lesson.Words...)
	}
	return words
}

// Utterances returns every utterance in course order.
func (course Course) Utterances() []Utterance {
	var utterances []Utterance
	for _, unit := range course.Units {
		for _, lesson := range unit.Lessons {
			utterances = append(utterances, lesson.Utterances()...)
		}
		utterances = append(utterances, unit.Dialogue.Utterances()...)
	}
	return utterances
}

// Utterances returns the lesson's utterances in recording order.
func (lesson Lesson) Utterances() []Utterance {
	var utterances []Utterance
	for _, word := range lesson.Words {
		utterances = append(utterances, word.Utterances()...)
	}
	return utterances
}

// Utterances returns the word's own utterance, then those of its forms.
func (word Word) Utterances() []Utterance {
	utterances := []Utterance{word.Utterance}
	for _, form := range word.Forms {
		utterances = append(utterances, form.Utterance)
	}
	return utterances
}

// Utterances returns the dialogue's utterances in recording order.
func (dialogue Dialogue) Utterances() []Utterance {
	utterances := make([]Utterance, len(dialogue.Lines))
	for index, line := range dialogue.Lines {
		utterances[index] = line.Utterance
	}
	return utterances
}
