package course

import (
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/goccy/go-yaml"
	"github.com/goccy/go-yaml/ast"
	"github.com/goccy/go-yaml/parser"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
	"golang.org/x/text/unicode/norm"

	"bolbol/server/internal/content/romanization"
)

var (
	// leadingApostrophePattern matches a glottal stop typed as ' at the start
	// of a romanized value, where YAML would read an opening quote.
	leadingApostrophePattern = regexp.MustCompile(`(?m)^([ -]*(?:syllables|formal): +)'`)
	// innerTabPattern matches tabs that are not indentation. The parser drops them, which joins two words.
	innerTabPattern    = regexp.MustCompile(`(\S) *\t[ \t]*`)
	whiteSpaceReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n", "\u00a0", " ")
)

// Load reads and validates courseDirectory/units/*.yaml. Mistakes in the source
// are returned together as Problems.
func Load(courseDirectory string) (Course, error) {
	paths, err := listUnitFiles(filepath.Join(courseDirectory, "units"))
	if err != nil {
		return Course{}, err
	}
	var course Course
	var collector problemCollector
	for _, path := range paths {
		text, err := readText(path)
		if err != nil {
			return Course{}, err
		}
		if root := parseYAML(path, text, &collector); root != nil {
			course.Units = append(course.Units, decodeUnit(newMapping(path, root, &collector)))
		}
	}
	// Without one of the files, the rules that span units would report false problems.
	validateCourse(course, len(course.Units) == len(paths), &collector)
	return course, collector.buildError()
}

func listUnitFiles(unitDirectory string) ([]string, error) {
	entries, err := os.ReadDir(unitDirectory)
	if err != nil {
		return nil, fmt.Errorf("read unit directory: %w", err)
	}
	var paths []string
	for _, entry := range entries {
		if strings.HasPrefix(entry.Name(), ".") {
			continue
		}
		path := filepath.Join(unitDirectory, entry.Name())
		switch extension := strings.ToLower(filepath.Ext(path)); extension {
		case ".yaml", ".yml":
			paths = append(paths, path)
		case ".txt", ".rtf":
			// Notepad and TextEdit append these, and skipping the file would omit its unit.
			return nil, fmt.Errorf("%s: file extension is %q, expected .yaml; save it as plain text and rename it", path, extension)
		}
	}
	if len(paths) == 0 {
		return nil, fmt.Errorf("unit directory %s has no .yaml file", unitDirectory)
	}
	return paths, nil
}

// readText returns the file as NFC text with LF line endings, plain spaces and no byte order mark.
func readText(path string) (string, error) {
	data, err := os.ReadFile(path)
	if err != nil {
		return "", fmt.Errorf("read unit file: %w", err)
	}
	decoded, _, err := transform.Bytes(unicode.BOMOverride(unicode.UTF8.NewDecoder()), data)
	if err != nil {
		return "", fmt.Errorf("decode %s: %w", path, err)
	}
	return whiteSpaceReplacer.Replace(norm.NFC.String(string(decoded))), nil
}

// parseYAML returns the root node of the file, or nil after adding a problem.
func parseYAML(path, text string, collector *problemCollector) ast.Node {
	if before, _, isInvalid := strings.Cut(text, string(utf8.RuneError)); isInvalid {
		collector.addProblem(Position{path, strings.Count(before, "\n") + 1}, "invalid encoding; save the file as UTF-8")
		return nil
	}
	text = leadingApostrophePattern.ReplaceAllString(text, "${1}"+romanization.GlottalStop)
	text = innerTabPattern.ReplaceAllString(text, "${1} ")
	file, err := parser.ParseBytes([]byte(text), 0)
	if err != nil {
		line, message := 1, err.Error()
		if syntaxError, isSyntaxError := errors.AsType[yaml.Error](err); isSyntaxError {
			line, message = syntaxError.GetToken().Position.Line, syntaxError.GetMessage()
		}
		collector.addProblem(Position{path, line},
			"invalid YAML: %s; indent with spaces, and put a value that contains a colon in double quotes", message)
		return nil
	}
	documents := slices.DeleteFunc(file.Docs, func(document *ast.DocumentNode) bool {
		return document.Body == nil || document.Body.Type() == ast.DirectiveType
	})
	if len(documents) != 1 {
		collector.addProblem(Position{path, 1}, "YAML document count is %d, expected one unit per file", len(documents))
		return nil
	}
	return documents[0].Body
}
