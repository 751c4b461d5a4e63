package course

import "bolbol/server/internal/content/romanization"

// Values of Word.DependsOn and Form.Person.
const (
	DependsOnListener = "listener"
	DependsOnSpeaker  = "speaker"
	PersonWoman       = "woman"
	PersonGroup       = "group"
)

func decodeUnit(fields *mapping) Unit {
	defer fields.rejectUnknownFields()
	unit := Unit{
		Location: fields.Location,
		ID:       fields.readText("id"),
		Title:    fields.readText("title"),
		Icon:     fields.readText("icon"),
		Lessons:  decodeList(fields, "lessons", decodeLesson),
	}
	if dialogueFields := fields.readOptionalMapping("dialogue"); dialogueFields != nil {
		unit.Dialogue = decodeDialogue(dialogueFields)
	} else {
		fields.collector.addProblem(fields.LocateField("dialogue"), `field "dialogue" is missing or empty`)
	}
	return unit
}

func decodeLesson(fields *mapping) Lesson {
	defer fields.rejectUnknownFields()
	return Lesson{
		Location:  fields.Location,
		ID:        fields.readText("id"),
		Title:     fields.readText("title"),
		Situation: fields.readText("situation"),
		Outcome:   fields.readText("outcome"),
		Words:     decodeList(fields, "words", decodeWord),
	}
}

func decodeWord(fields *mapping) Word {
	defer fields.rejectUnknownFields()
	id := fields.readText("id")
	word := Word{
		ID:        id,
		Utterance: decodeUtterance(fields, id, fields.readText("english")),
		Context:   fields.readText("context"),
		Formal:    fields.readOptionalText("formal"),
		ReplyID:   fields.readOptionalText("reply"),
		DependsOn: fields.readOptionalText("dependsOn"),
	}
	if formFields := fields.readOptionalMapping("forms"); formFields != nil {
		word.Forms = decodeForms(formFields, word)
	}
	return word
}

func decodeForms(fields *mapping, word Word) []Form {
	defer fields.rejectUnknownFields()
	var forms []Form
	for _, person := range []string{PersonWoman, PersonGroup} {
		if formFields := fields.readOptionalMapping(person); formFields != nil {
			forms = append(forms, Form{Person: person, Utterance: decodeUtterance(formFields, word.ID+"."+person, word.English)})
			formFields.rejectUnknownFields()
		}
	}
	return forms
}

func decodeDialogue(fields *mapping) Dialogue {
	defer fields.rejectUnknownFields()
	return Dialogue{
		Location:  fields.Location,
		ID:        fields.readText("id"),
		Title:     fields.readText("title"),
		Situation: fields.readText("situation"),
		Roles:     fields.readTextList("roles"),
		Lines:     decodeList(fields, "lines", decodeLine),
	}
}

func decodeLine(fields *mapping) Line {
	defer fields.rejectUnknownFields()
	id := fields.readText("id")
	return Line{
		ID:            id,
		Role:          fields.readText("role"),
		Utterance:     decodeUtterance(fields, id+".line", fields.readText("english")),
		UntaughtWords: fields.readTextList("untaughtWords"),
	}
}

func decodeUtterance(fields *mapping, clipID, english string) Utterance {
	return Utterance{
		Location:        fields.Location,
		ClipID:          clipID,
		English:         english,
		Phrase:          decodePhrase(fields),
		Arabic:          fields.readText("arabic"),
		StressException: fields.readOptionalText("stressException"),
		Doubt:           fields.readOptionalText("doubt"),
	}
}

// decodePhrase returns nil when the notation is missing or invalid.
func decodePhrase(fields *mapping) romanization.Phrase {
	notation := fields.readText("syllables")
	if notation == "" {
		return nil
	}
	phrase, err := romanization.Parse(notation)
	if err != nil {
		fields.collector.addProblem(fields.LocateField("syllables"), "syllables: %v", err)
	}
	return phrase
}
