package recordingscript

import (
	"encoding/base64"
	"fmt"
	"html/template"

	"bolbol/server/internal/content/clips"
	"bolbol/server/internal/content/course"
)

type unitSection struct {
	Number int
	Title  string
	Pages  []page
}

type page struct {
	FileName, Label, UnitTitle, Title, Situation string
	// ImportFlag and ID are the import-audio arguments that select this page.
	ImportFlag, ID            string
	Rows                      []row
	RecordedCount, DoubtCount int
}

type row struct {
	course.Utterance
	Number int
	// Label says who speaks or is spoken to.
	Label, Context string
	Speaker        string
	AudioURL       template.URL
}

var (
	dependencyLabels = map[string]string{course.DependsOnListener: "To", course.DependsOnSpeaker: "Said by"}
	personLabels     = map[string]string{course.PersonWoman: "a woman", course.PersonGroup: "a group"}
)

func buildUnits(source course.Course, library clips.Library) ([]unitSection, error) {
	var sections []unitSection
	for unitIndex, unit := range source.Units {
		section := unitSection{Number: unitIndex + 1, Title: unit.Title}
		for lessonIndex, lesson := range unit.Lessons {
			section.Pages = append(section.Pages, buildLessonPage(lesson, lessonIndex+1))
		}
		section.Pages = append(section.Pages, buildDialoguePage(unit.Dialogue))
		for pageIndex := range section.Pages {
			page := &section.Pages[pageIndex]
			page.FileName = fmt.Sprintf("%02d-%d-%s.html", section.Number, pageIndex+1, page.ID)
			page.UnitTitle = fmt.Sprintf("Unit %d: %s", section.Number, unit.Title)
			if err := page.completeRows(library); err != nil {
				return nil, err
			}
		}
		sections = append(sections, section)
	}
	return sections, nil
}

func buildLessonPage(lesson course.Lesson, number int) page {
	result := page{
		Label: fmt.Sprintf("Lesson %d", number), Title: lesson.Title, Situation: lesson.Situation,
		ImportFlag: "--lesson", ID: lesson.ID,
	}
	for _, word := range lesson.Words {
		wordRow := row{Utterance: word.Utterance, Context: word.Context}
		if len(word.Forms) > 0 {
			wordRow.Label = dependencyLabels[word.DependsOn] + " a man"
		}
		result.Rows = append(result.Rows, wordRow)
		for _, form := range word.Forms {
			label := dependencyLabels[word.DependsOn] + " " + personLabels[form.Person]
			result.Rows = append(result.Rows, row{Utterance: form.Utterance, Label: label})
		}
	}
	return result
}

func buildDialoguePage(dialogue course.Dialogue) page {
	result := page{
		Label: "Dialogue", Title: dialogue.Title, Situation: dialogue.Situation,
		ImportFlag: "--dialogue", ID: dialogue.ID,
	}
	for _, line := range dialogue.Lines {
		result.Rows = append(result.Rows, row{Utterance: line.Utterance, Label: line.Role})
	}
	return result
}

// completeRows numbers the rows, embeds their clips and counts them.
func (page *page) completeRows(library clips.Library) error {
	for index := range page.Rows {
		row := &page.Rows[index]
		row.Number = index + 1
		if row.Doubt != "" {
			page.DoubtCount++
		}
		if !library.HasClip(row.Utterance) {
			continue
		}
		clip, err := library.ReadClip(row.Utterance)
		if err != nil {
			return err
		}
		row.Speaker = clip.Speaker
		row.AudioURL = template.URL("data:audio/mpeg;base64," + base64.StdEncoding.EncodeToString(clip.MP3))
		page.RecordedCount++
	}
	return nil
}
