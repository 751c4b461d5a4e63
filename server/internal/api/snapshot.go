package api

import (
	"bytes"
	"errors"
	"io"
	"strconv"
	"unicode/utf8"

	"github.com/go-json-experiment/json/jsontext"

	"bolbol/server/internal/api/apierror"
	"bolbol/server/internal/api/model"
)

// snapshotProperties lists the properties that every snapshot has.
var snapshotProperties = []string{"schemaVersion", "lessonProgress", "reviewItems", "reviewLogs", "settings"}

// snapshotCounts is what a conflict response says about a snapshot.
type snapshotCounts struct {
	lessonCount int
	reviewCount int
}

// snapshotReader walks a snapshot token by token. Unmarshaling one would take many times its size.
type snapshotReader struct {
	*jsontext.Decoder
}

// checkSnapshot validates a snapshot's syntax and envelope in one pass, and counts its entries.
func checkSnapshot(snapshot []byte) (snapshotCounts, error) {
	if !utf8.Valid(snapshot) {
		return snapshotCounts{}, apierror.New(model.ErrorCodeInvalidRequest, "body is not valid UTF-8")
	}
	// These options accept what JSON.parse accepts: unpaired surrogate escapes and repeated names.
	decoder := jsontext.NewDecoder(bytes.NewBuffer(snapshot), jsontext.AllowInvalidUTF8(true), jsontext.AllowDuplicateNames(true))
	counts, err := snapshotReader{decoder}.readEnvelope()
	if _, isAPIError := errors.AsType[*apierror.Error](err); err != nil && !isAPIError {
		err = apierror.New(model.ErrorCodeInvalidRequest, "body is not valid JSON after byte %d", decoder.InputOffset())
	}
	return counts, err
}

func (r snapshotReader) readEnvelope() (snapshotCounts, error) {
	var counts snapshotCounts
	isPresent := map[string]bool{}
	err := r.readObject("snapshot", func(name string) (err error) {
		switch name {
		case "schemaVersion":
			err = r.readInteger(name)
		case "lessonProgress":
			counts.lessonCount, err = r.countElements(name, r.readIsLessonDone)
		case "reviewItems":
			_, err = r.countElements(name, r.skipElement)
		case "reviewLogs":
			counts.reviewCount, err = r.countElements(name, r.skipElement)
		case "settings":
			err = r.readObject(name, func(string) error { return r.skipValue() })
		default:
			return r.skipValue()
		}
		isPresent[name] = true
		return err
	})
	if err != nil {
		return counts, err
	}
	if _, err := r.ReadToken(); !errors.Is(err, io.EOF) {
		return counts, errors.New("data follows the top-level object")
	}
	for _, name := range snapshotProperties {
		if !isPresent[name] {
			return counts, apierror.New(model.ErrorCodeInvalidSnapshot, "%s is missing", name)
		}
	}
	return counts, nil
}

// readObject calls readProperty for each property of the next value. readProperty consumes the value.
func (r snapshotReader) readObject(objectName string, readProperty func(name string) error) error {
	return r.readContainer(objectName, '{', "an object", func() error {
		name, err := r.ReadToken()
		if err != nil {
			return err
		}
		return readProperty(name.String())
	})
}

// countElements returns the number of elements of the next value for which readElement is true.
func (r snapshotReader) countElements(arrayName string, readElement func() (bool, error)) (int, error) {
	elementCount := 0
	err := r.readContainer(arrayName, '[', "an array", func() error {
		isCounted, err := readElement()
		if isCounted {
			elementCount++
		}
		return err
	})
	return elementCount, err
}

func (r snapshotReader) readContainer(name string, kind jsontext.Kind, typeName string, readEntry func() error) error {
	token, err := r.ReadToken()
	if err != nil {
		return err
	}
	if token.Kind() != kind {
		return apierror.New(model.ErrorCodeInvalidSnapshot, "%s is not %s", name, typeName)
	}
	for next := r.PeekKind(); next != '}' && next != ']'; next = r.PeekKind() {
		if err := readEntry(); err != nil {
			return err
		}
	}
	_, err = r.ReadToken()
	return err
}

func (r snapshotReader) readInteger(name string) error {
	value, err := r.ReadValue()
	if err != nil {
		return err
	}
	if _, err := strconv.Atoi(string(value)); err != nil {
		return apierror.New(model.ErrorCodeInvalidSnapshot, "%s is not an integer", name)
	}
	return nil
}

func (r snapshotReader) readIsLessonDone() (bool, error) {
	if r.PeekKind() != '{' {
		return false, r.skipValue()
	}
	isDone := false
	err := r.readObject("lesson", func(name string) error {
		if name != "status" {
			return r.skipValue()
		}
		if r.PeekKind() != '"' {
			isDone = false
			return r.skipValue()
		}
		status, err := r.ReadToken()
		isDone = err == nil && status.String() == "done"
		return err
	})
	return isDone, err
}

func (r snapshotReader) skipElement() (bool, error) {
	return true, r.skipValue()
}

// skipValue consumes the next value. ReadValue does that faster than the decoder's SkipValue.
func (r snapshotReader) skipValue() error {
	_, err := r.ReadValue()
	return err
}
