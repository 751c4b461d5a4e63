// Package recordingscript writes the printable pages that a speaker reads from:
// one per lesson and dialogue, and an index. Each page is a self-contained file.
package recordingscript

import (
	"bytes"
	"embed"
	"fmt"
	"html/template"
	"os"
	"path/filepath"

	"bolbol/server/internal/content/clips"
	"bolbol/server/internal/content/course"
)

// IndexFileName names the page that links to all others.
const IndexFileName = "index.html"

//go:embed templates
var templateFiles embed.FS

var templates = template.Must(template.ParseFS(templateFiles, "templates/*.tmpl"))

// Export writes the pages to outputDirectory and returns their count, without the index.
func Export(source course.Course, library clips.Library, outputDirectory string) (int, error) {
	units, err := buildUnits(source, library)
	if err != nil {
		return 0, err
	}
	if err := os.MkdirAll(outputDirectory, 0o755); err != nil {
		return 0, fmt.Errorf("create output directory: %w", err)
	}
	pageCount := 0
	for _, unit := range units {
		for _, page := range unit.Pages {
			if err := writePage(filepath.Join(outputDirectory, page.FileName), "page.tmpl", page); err != nil {
				return 0, err
			}
			pageCount++
		}
	}
	return pageCount, writePage(filepath.Join(outputDirectory, IndexFileName), "index.tmpl", units)
}

func writePage(path, templateName string, data any) error {
	var html bytes.Buffer
	if err := templates.ExecuteTemplate(&html, templateName, data); err != nil {
		return fmt.Errorf("render %s: %w", path, err)
	}
	if err := os.WriteFile(path, html.Bytes(), 0o644); err != nil {
		return fmt.Errorf("write recording script: %w", err)
	}
	return nil
}
