package course

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
)

// Position is a line of a source file.
type Position struct {
	File string
	Line int
}

func (position Position) String() string {
	return fmt.Sprintf("%s:%d", position.File, position.Line)
}

// Location is the position of a YAML mapping and of its fields.
type Location struct {
	start      Position
	fieldLines map[string]int
}

// LocateField returns the position of the field, or that of the mapping when the field is absent.
func (location Location) LocateField(name string) Position {
	return Position{File: location.start.File, Line: cmp.Or(location.fieldLines[name], location.start.Line)}
}

// Problem is one mistake in the source.
type Problem struct {
	Position Position
	Message  string
}

// Problems is an error that lists one problem per line.
type Problems []Problem

func (problems Problems) Error() string {
	var text strings.Builder
	fmt.Fprintf(&text, "%d problem(s) found:", len(problems))
	for _, problem := range problems {
		fmt.Fprintf(&text, "\n%s: %s", problem.Position, problem.Message)
	}
	return text.String()
}

// problemCollector accumulates problems, so that one run reports all of them.
type problemCollector struct {
	problems Problems
}

func (collector *problemCollector) addProblem(position Position, format string, arguments ...any) {
	collector.problems = append(collector.problems, Problem{position, fmt.Sprintf(format, arguments...)})
}

// buildError returns the problems in file and line order, or nil when there are none.
func (collector *problemCollector) buildError() error {
	if len(collector.problems) == 0 {
		return nil
	}
	slices.SortStableFunc(collector.problems, func(a, b Problem) int {
		return cmp.Or(cmp.Compare(a.Position.File, b.Position.File), cmp.Compare(a.Position.Line, b.Position.Line))
	})
	return collector.problems
}
