package servertest

import (
	"bytes"
	"io"
	"net/http"
	"path/filepath"
	"runtime"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"

	"leselicht/server/dev/harness"
)

var loadContract = sync.OnceValues(func() (routers.Router, error) {
	_, thisFile, _, _ := runtime.Caller(0)
	document, err := openapi3.NewLoader().LoadFromFile(filepath.Join(filepath.Dir(thisFile), "..", "..", "openapi.yaml"))
	if err != nil {
		return nil, err
	}
	openapi3filter.RegisterBodyDecoder("image/jpeg", openapi3filter.FileBodyDecoder)
	return gorillamux.NewRouter(document)
})

// validateResponse checks a reply against its route in openapi.yaml. A route that is not there must answer 404.
func validateResponse(sent Request, response harness.Response) error {
	request, err := http.NewRequest(sent.Method, sent.Path, nil)
	if err != nil {
		return err
	}
	contract, err := loadContract()
	if err != nil {
		return err
	}
	route, pathParameters, err := contract.FindRoute(request)
	if err != nil && response.Status == http.StatusNotFound {
		return nil
	}
	if err != nil {
		return err
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
	})
}
