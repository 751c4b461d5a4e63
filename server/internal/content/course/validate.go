package course

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"bolbol/server/internal/content/romanization"
)

const (
	minWordCount = 5
	maxWordCount = 8
	minLineCount = 6
	maxLineCount = 10
	roleCount    = 2

	qaf = "ق"
)

var (
	slugPattern = regexp.MustCompile(`^[a-z0-9]+(-[a-z0-9]+)*$`)
	// sentenceBreakPattern needs three small letters before the period, which excludes "Mr." and "Mrs.".
	sentenceBreakPattern = regexp.MustCompile(`\p{Ll}{3}\. +\p{Lu}`)
)

// validator checks the rules on decoded values. It skips empty values, which
// decoding has already reported.
type validator struct {
	*problemCollector
	firstPositions map[uniqueKey]Position
}

type uniqueKey struct {
	kind, value string
}

func validateCourse(course Course, hasAllUnits bool, collector *problemCollector) {
	checks := validator{problemCollector: collector, firstPositions: map[uniqueKey]Position{}}
	for _, unit := range course.Units {
		checks.checkUnit(unit)
	}
	for _, utterance := range course.Utterances() {
		checks.checkUtterance(utterance)
	}
	if hasAllUnits {
		checks.checkReplies(course.Words())
		checks.checkDialogueVocabulary(course.Units)
	}
}

func (checks validator) checkUnit(unit Unit) {
	checks.checkID("unit", unit.ID, unit.Location)
	if unit.Icon != "" && !slugPattern.MatchString(unit.Icon) {
		checks.addProblem(unit.LocateField("icon"), "icon %q is not a MaterialCommunityIcons name, such as hand-wave", unit.Icon)
	}
	if len(unit.Lessons) == 0 {
		checks.addProblem(unit.LocateField("lessons"), "unit %q: lesson count is 0, expected at least 1", unit.ID)
	}
	for _, lesson := range unit.Lessons {
		checks.checkLesson(lesson)
	}
	if unit.Dialogue.ID != "" {
		checks.checkDialogue(unit.Dialogue)
	}
}

func (checks validator) checkLesson(lesson Lesson) {
	checks.checkID("lesson", lesson.ID, lesson.Location)
	if wordCount := len(lesson.Words); wordCount < minWordCount || wordCount > maxWordCount {
		checks.addProblem(lesson.LocateField("words"),
			"lesson %q: word count is %d, expected %d to %d", lesson.ID, wordCount, minWordCount, maxWordCount)
	}
	for _, word := range lesson.Words {
		checks.checkID("word", word.ID, word.Location)
		checks.checkUnique("romanized word", foldText(word.Phrase.String()), word.LocateField("syllables"))
		checks.checkUnique("English prompt", foldText(word.English), word.LocateField("english"))
		checks.checkContext(word)
		checks.checkForms(word)
		if err := romanization.CheckFormal(word.Formal); err != nil {
			checks.addProblem(word.LocateField("formal"), "formal: %v", err)
		}
	}
}

func (checks validator) checkContext(word Word) {
	position := word.LocateField("context")
	if sentenceBreakPattern.MatchString(word.Context) {
		checks.addProblem(position, "word %q: context has more than one sentence", word.ID)
	}
	for _, utterance := range word.Utterances() {
		for _, answer := range []string{utterance.Phrase.String(), utterance.Arabic} {
			if answer != "" && strings.Contains(" "+foldText(word.Context)+" ", " "+foldText(answer)+" ") {
				checks.addProblem(position, "word %q: context contains the answer %q", word.ID, answer)
				return
			}
		}
	}
}

func (checks validator) checkForms(word Word) {
	hasGroupForm := slices.ContainsFunc(word.Forms, func(form Form) bool { return form.Person == PersonGroup })
	position := word.LocateField("dependsOn")
	switch {
	case len(word.Forms) == 0 && word.DependsOn != "":
		checks.addProblem(position, "word %q: dependsOn is set, but there are no forms", word.ID)
	case len(word.Forms) > 0 && word.DependsOn != DependsOnListener && word.DependsOn != DependsOnSpeaker:
		checks.addProblem(position, "word %q: dependsOn is %q, expected listener or speaker", word.ID, word.DependsOn)
	case hasGroupForm && word.DependsOn == DependsOnSpeaker:
		checks.addProblem(position, "word %q: a group form requires dependsOn: listener", word.ID)
	}
}

func (checks validator) checkDialogue(dialogue Dialogue) {
	checks.checkID("dialogue", dialogue.ID, dialogue.Location)
	if len(dialogue.Roles) != roleCount || dialogue.Roles[0] == dialogue.Roles[1] || slices.Contains(dialogue.Roles, "") {
		checks.addProblem(dialogue.LocateField("roles"),
			"dialogue %q: roles are %q, expected %d different roles", dialogue.ID, dialogue.Roles, roleCount)
	}
	if lineCount := len(dialogue.Lines); lineCount < minLineCount || lineCount > maxLineCount {
		checks.addProblem(dialogue.LocateField("lines"),
			"dialogue %q: line count is %d, expected %d to %d", dialogue.ID, lineCount, minLineCount, maxLineCount)
	}
	for _, line := range dialogue.Lines {
		checks.checkID("line", line.ID, line.Location)
		if line.Role != "" && !slices.Contains(dialogue.Roles, line.Role) {
			checks.addProblem(line.LocateField("role"), "line %q: role is %q, expected one of %q", line.ID, line.Role, dialogue.Roles)
		}
	}
}

func (checks validator) checkUtterance(utterance Utterance) {
	position := utterance.LocateField("syllables")
	if isSingleQuoted(utterance) {
		checks.addProblem(position, "syllables: do not put this value in single quotes; ’ starts a word only for ق")
		return
	}
	if slices.ContainsFunc(utterance.Phrase, startsWithGlottalStop) && utterance.Arabic != "" && !strings.Contains(utterance.Arabic, qaf) {
		checks.addProblem(position, "syllables: ’ starts a word only for ق, and arabic has no ق; remove the ’, or spell the word with ق")
	}
	if err := utterance.Phrase.CheckStress(); err != nil && utterance.StressException == "" {
		checks.addProblem(position, "syllables: %v; correct it, or give the reason in stressException", err)
	}
	if err := utterance.Phrase.CheckArticles(); err != nil {
		checks.addProblem(position, "syllables: %v", err)
	}
	isArabicScript := containsScript(utterance.Arabic, unicode.Arabic) && !containsScript(utterance.Arabic, unicode.Latin)
	if utterance.Arabic != "" && !isArabicScript {
		checks.addProblem(utterance.LocateField("arabic"), "arabic: %q is not in Arabic script", utterance.Arabic)
	}
}

// isSingleQuoted recognizes a value in YAML's single quotes, which Load reads as
// two glottal stops. A real initial glottal stop stands for qaf.
func isSingleQuoted(utterance Utterance) bool {
	text := utterance.Phrase.String()
	return strings.HasPrefix(text, romanization.GlottalStop) &&
		strings.HasSuffix(text, romanization.GlottalStop) &&
		!strings.HasPrefix(utterance.Arabic, qaf)
}

func startsWithGlottalStop(word romanization.Word) bool {
	return strings.HasPrefix(word.String(), romanization.GlottalStop)
}

func (checks validator) checkReplies(words []Word) {
	for _, word := range words {
		_, isKnown := checks.firstPositions[uniqueKey{"word id", word.ReplyID}]
		if word.ReplyID != "" && !isKnown {
			checks.addProblem(word.LocateField("reply"), "word %q: reply %q is not the id of a word", word.ID, word.ReplyID)
		}
	}
}

func (checks validator) checkID(kind, id string, location Location) {
	position := location.LocateField("id")
	if id != "" && !slugPattern.MatchString(id) {
		checks.addProblem(position, "%s id %q must be small letters and digits, joined by hyphens", kind, id)
	}
	checks.checkUnique(kind+" id", id, position)
}

func (checks validator) checkUnique(kind, value string, position Position) {
	if value == "" {
		return
	}
	key := uniqueKey{kind, value}
	if firstPosition, isDuplicate := checks.firstPositions[key]; isDuplicate {
		checks.addProblem(position, "duplicate %s %q, first used at %s", kind, value, firstPosition)
		return
	}
	checks.firstPositions[key] = position
}

// foldText returns the words of text in lower case and without punctuation.
func foldText(text string) string {
	isSeparator := func(character rune) bool {
		return character != '’' && !unicode.In(character, unicode.Letter, unicode.Digit, unicode.Mark)
	}
	return strings.Join(strings.FieldsFunc(strings.ToLower(text), isSeparator), " ")
}

func containsScript(text string, script *unicode.RangeTable) bool {
	return strings.ContainsFunc(text, func(character rune) bool { return unicode.Is(script, character) })
}
