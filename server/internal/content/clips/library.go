package clips

import (
	"fmt"
	"os"
	"slices"

	"bolbol/server/internal/content/course"
)

// Library is a list of audio directories; the first that has a clip wins.
type Library []*Directory

// OpenLibrary opens each of the paths. They must exist, so that a mistyped path
// cannot let a later directory's clips replace the intended ones.
func OpenLibrary(paths []string) (Library, error) {
	library := make(Library, len(paths))
	for index, path := range paths {
		if _, err := os.Stat(path); err != nil {
			return nil, fmt.Errorf("open audio directory: %w", err)
		}
		directory, err := OpenDirectory(path)
		if err != nil {
			return nil, err
		}
		library[index] = directory
	}
	return library, nil
}

// HasClip reports whether any directory has a clip for the utterance's current text.
func (library Library) HasClip(utterance course.Utterance) bool {
	return slices.ContainsFunc(library, func(directory *Directory) bool { return directory.HasClip(utterance) })
}

// ReadClip returns the first clip for the utterance's current text.
func (library Library) ReadClip(utterance course.Utterance) (Clip, error) {
	for _, directory := range library {
		if directory.HasClip(utterance) {
			return directory.readClip(utterance.ClipID)
		}
	}
	return Clip{}, fmt.Errorf("clip %q is missing", utterance.ClipID)
}

// FindMissingClips returns a problem for each utterance without a clip for its current text.
func (library Library) FindMissingClips(utterances []course.Utterance) course.Problems {
	var problems course.Problems
	for _, utterance := range utterances {
		if !library.HasClip(utterance) {
			problems = append(problems, course.Problem{
				Position: utterance.LocateField("syllables"),
				Message:  library.describeMissingClip(utterance),
			})
		}
	}
	return problems
}

func (library Library) describeMissingClip(utterance course.Utterance) string {
	notation := utterance.Phrase.Notation()
	for _, directory := range library {
		if metadata, exists := directory.metadataByID[utterance.ClipID]; exists && metadata.Syllables != notation {
			return fmt.Sprintf("clip %q was recorded for different text: %q, expected %q", utterance.ClipID, metadata.Syllables, notation)
		}
	}
	return fmt.Sprintf("clip %q is missing", utterance.ClipID)
}
