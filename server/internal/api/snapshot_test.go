package api

import (
	"bytes"
	"encoding/json"
	"strconv"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bolbol/server/internal/api/apierror"
)

const validSnapshot = `{"schemaVersion":1,"lessonProgress":[],"reviewItems":[],"reviewLogs":[],"settings":{}}`

func editSnapshot(oldText, newText string) string {
	return strings.Replace(validSnapshot, oldText, newText, 1)
}

var countedSnapshot = `{"schemaVersion":1,"reviewItems":[{}],"reviewLogs":[{},{},null],"settings":{"status":"done"},
	"lessonProgress":[{"status":"done"},{"status":"d\u006fne"},{"status":"available"},{"status":1},{"other":{"status":"done"}},"done"]}`

var invalidSnapshots = map[string]struct{ snapshot, expectedError string }{
	"array":              {"[]", "invalid_snapshot: snapshot is not an object"},
	"missing property":   {editSnapshot(`"reviewLogs":[],`, ""), "invalid_snapshot: reviewLogs is missing"},
	"wrong name case":    {editSnapshot("settings", "Settings"), "invalid_snapshot: settings is missing"},
	"null array":         {editSnapshot(`"reviewItems":[]`, `"reviewItems":null`), "invalid_snapshot: reviewItems is not an array"},
	"array settings":     {editSnapshot("{}", "[]"), "invalid_snapshot: settings is not an object"},
	"string version":     {editSnapshot("1", `"1"`), "invalid_snapshot: schemaVersion is not an integer"},
	"fractional version": {editSnapshot("1", "1.5"), "invalid_snapshot: schemaVersion is not an integer"},
	"truncated":          {validSnapshot[:40], "invalid_request: body is not valid JSON"},
	"mismatched bracket": {editSnapshot("[]", "[}"), "invalid_request: body is not valid JSON"},
	"trailing value":     {validSnapshot + "{}", "invalid_request: body is not valid JSON"},
	"invalid UTF-8":      {editSnapshot("[]", "[\"\xff\"]"), "invalid_request: body is not valid UTF-8"},
}

func TestCheckSnapshotCountsDoneLessonsAndLogs(t *testing.T) {
	counts, err := checkSnapshot([]byte(countedSnapshot))

	require.NoError(t, err)
	assert.Equal(t, snapshotCounts{lessonCount: 2, reviewCount: 3}, counts)
}

func TestCheckSnapshotNamesTheCauseOfRejection(t *testing.T) {
	for name, testCase := range invalidSnapshots {
		t.Run(name, func(t *testing.T) {
			_, err := checkSnapshot([]byte(testCase.snapshot))

			assert.ErrorContains(t, err, testCase.expectedError)
		})
	}
}

func TestCheckSnapshotRejectsExcessiveNesting(t *testing.T) {
	snapshot := editSnapshot("[]", strings.Repeat("[", 10_001)+strings.Repeat("]", 10_001))

	_, err := checkSnapshot([]byte(snapshot))

	assert.ErrorContains(t, err, "invalid_request")
}

// FuzzCheckSnapshot compares checkSnapshot with a full parse by encoding/json.
func FuzzCheckSnapshot(f *testing.F) {
	f.Add([]byte(validSnapshot))
	f.Add([]byte(countedSnapshot))
	for _, testCase := range invalidSnapshots {
		f.Add([]byte(testCase.snapshot))
	}
	f.Fuzz(func(t *testing.T, snapshot []byte) {
		expectedCounts, isValid := parseWithStandardLibrary(snapshot)

		counts, err := checkSnapshot(snapshot)

		if err == nil {
			require.True(t, isValid)
			require.Equal(t, expectedCounts, counts)
			return
		}
		var apiError *apierror.Error
		require.ErrorAs(t, err, &apiError)
		// A repeated property must have the right type each time, but encoding/json sees only the last.
		require.True(t, !isValid || hasRepeatedProperty(snapshot), "valid snapshot is rejected: %v", err)
	})
}

func parseWithStandardLibrary(snapshot []byte) (counts snapshotCounts, isValid bool) {
	var properties map[string]any
	decoder := json.NewDecoder(bytes.NewReader(snapshot))
	decoder.UseNumber()
	if !utf8.Valid(snapshot) || !json.Valid(snapshot) || decoder.Decode(&properties) != nil {
		return counts, false
	}
	version, _ := properties["schemaVersion"].(json.Number)
	_, versionErr := strconv.Atoi(version.String())
	lessons, hasLessons := properties["lessonProgress"].([]any)
	_, hasItems := properties["reviewItems"].([]any)
	logs, hasLogs := properties["reviewLogs"].([]any)
	_, hasSettings := properties["settings"].(map[string]any)
	counts.reviewCount = len(logs)
	for _, lesson := range lessons {
		if fields, _ := lesson.(map[string]any); fields["status"] == "done" {
			counts.lessonCount++
		}
	}
	return counts, versionErr == nil && hasLessons && hasItems && hasLogs && hasSettings
}

func hasRepeatedProperty(snapshot []byte) bool {
	for _, name := range snapshotProperties {
		if bytes.Count(snapshot, []byte(name)) > 1 {
			return true
		}
	}
	return false
}
