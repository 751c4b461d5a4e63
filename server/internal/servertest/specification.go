package servertest

import (
	"errors"
	"net/http"
	"path/filepath"
	"runtime"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
)

// LoadSpecification returns the parsed openapi.yaml.
var LoadSpecification = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromFile(filepath.Join(getModuleDirectory(), "openapi.yaml"))
})

var loadRouter = sync.OnceValues(func() (routers.Router, error) {
	openapi3filter.RegisterBodyDecoder("audio/mpeg", openapi3filter.FileBodyDecoder)
	specification, err := LoadSpecification()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(specification)
})

// validateResponse checks the status, headers and body of a response against openapi.yaml.
func validateResponse(request *http.Request, response Response) error {
	router, err := loadRouter()
	if err != nil {
		return err
	}
	route, pathParameters, err := router.FindRoute(request)
	if _, isUndocumented := errors.AsType[*routers.RouteError](err); isUndocumented && response.Status >= http.StatusBadRequest {
		return nil
	}
	if err != nil {
		return err
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
}

func getModuleDirectory() string {
	_, sourcePath, _, _ := runtime.Caller(0)
	return filepath.Join(filepath.Dir(sourcePath), "..", "..")
}
