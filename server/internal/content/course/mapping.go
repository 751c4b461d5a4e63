package course

import (
	"slices"
	"strings"
	"unicode"

	"github.com/goccy/go-yaml/ast"
	"github.com/goccy/go-yaml/token"

	"bolbol/server/internal/content/romanization"
)

const zeroWidthSpace = '\u200b'

// proseFields hold English that learners read, in which # may be meant as text.
var proseFields = []string{"title", "situation", "outcome", "english", "context"}

var apostropheReplacer = strings.NewReplacer(
	"'", romanization.GlottalStop, "ʾ", romanization.GlottalStop, "ʼ", romanization.GlottalStop)

// mapping reads the fields of one YAML mapping. Unlike decoding into a struct,
// it keeps line numbers, continues after a mistake, and reads every scalar as
// typed, so that "english: 1.50" and "english: null" stay text.
type mapping struct {
	Location
	collector   *problemCollector
	fields      map[string]ast.Node
	knownFields []string
}

func newMapping(file string, node ast.Node, collector *problemCollector) *mapping {
	result := &mapping{
		Location:  Location{start: locateNode(file, node), fieldLines: map[string]int{}},
		collector: collector,
		fields:    map[string]ast.Node{},
	}
	mappingNode, isMapping := node.(*ast.MappingNode)
	if !isMapping {
		collector.addProblem(result.start, `expected fields in the form "name: value"`)
		// Every field is missing as a consequence; those problems are discarded.
		result.collector = &problemCollector{}
		return result
	}
	for _, field := range mappingNode.Values {
		name := field.Key.GetToken().Value
		result.fieldLines[name] = locateNode(file, field.Key).Line
		result.fields[name] = field.Value
	}
	return result
}

func locateNode(file string, node ast.Node) Position {
	return Position{File: file, Line: node.GetToken().Position.Line}
}

// findField returns the field's value, or nil when it is absent or blank.
func (fields *mapping) findField(name string) ast.Node {
	fields.knownFields = append(fields.knownFields, name)
	node := fields.fields[name]
	if node == nil || node.GetToken().Type == token.ImplicitNullType {
		return nil
	}
	return node
}

func (fields *mapping) readOptionalText(name string) string {
	node := fields.findField(name)
	if node == nil {
		return ""
	}
	return fields.convertToText(name, node)
}

func (fields *mapping) readText(name string) string {
	problemCount := len(fields.collector.problems)
	text := fields.readOptionalText(name)
	if text == "" && len(fields.collector.problems) == problemCount {
		fields.collector.addProblem(fields.LocateField(name), "field %q is missing or empty", name)
	}
	return text
}

func (fields *mapping) readTextList(name string) []string {
	var texts []string
	for _, node := range fields.readSequence(name) {
		texts = append(texts, fields.convertToText(name, node))
	}
	return texts
}

func (fields *mapping) readOptionalMapping(name string) *mapping {
	node := fields.findField(name)
	if node == nil {
		return nil
	}
	return newMapping(fields.start.File, node, fields.collector)
}

// decodeList applies decode to each mapping in the list field called name.
func decodeList[Item any](fields *mapping, name string, decode func(*mapping) Item) []Item {
	var items []Item
	for _, node := range fields.readSequence(name) {
		items = append(items, decode(newMapping(fields.start.File, node, fields.collector)))
	}
	return items
}

func (fields *mapping) readSequence(name string) []ast.Node {
	node := fields.findField(name)
	if node == nil {
		return nil
	}
	sequence, isSequence := node.(*ast.SequenceNode)
	if !isSequence {
		fields.collector.addProblem(fields.LocateField(name), `field %q must be a list whose items start with "- "`, name)
		return nil
	}
	return sequence.Values
}

func (fields *mapping) convertToText(name string, node ast.Node) string {
	switch scalar := node.(type) {
	case *ast.LiteralNode:
		return normalizeText(scalar.Value.Value)
	case *ast.StringNode, *ast.IntegerNode, *ast.FloatNode, *ast.BoolNode, *ast.NullNode:
		if slices.Contains(proseFields, name) && isCutByComment(scalar.GetToken()) {
			fields.collector.addProblem(fields.LocateField(name),
				"field %q: YAML drops the text from # on; put the value in double quotes, or the comment on its own line", name)
		}
		return normalizeText(scalar.GetToken().Value)
	default:
		fields.collector.addProblem(fields.LocateField(name), "field %q must be text; put its value in double quotes", name)
		return ""
	}
}

// isCutByComment reports whether an unquoted value has a comment on its line, as "Room #5" has.
func isCutByComment(value *token.Token) bool {
	isQuoted := value.Type == token.DoubleQuoteType || value.Type == token.SingleQuoteType
	return !isQuoted && value.NextType() == token.CommentType && value.Next.Position.Line == value.Position.Line
}

// rejectUnknownFields reports the fields that no read method has asked for.
func (fields *mapping) rejectUnknownFields() {
	for name := range fields.fields {
		if !slices.Contains(fields.knownFields, name) {
			fields.collector.addProblem(fields.LocateField(name),
				"unknown field %q, expected one of: %s", name, strings.Join(fields.knownFields, ", "))
		}
	}
}

// normalizeText unifies apostrophes and white space, and drops the invisible
// direction marks that editors insert around Arabic script.
func normalizeText(text string) string {
	visibleText := strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Bidi_Control, character) || character == zeroWidthSpace {
			return -1
		}
		return character
	}, text)
	return strings.Join(strings.Fields(apostropheReplacer.Replace(visibleText)), " ")
}
