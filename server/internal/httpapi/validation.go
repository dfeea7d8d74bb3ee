package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
)

// The years that a calendar date in a request may have.
const (
	minDateYear = 1900
	maxDateYear = 2199
)

var schemaValidationOptions = []openapi3.SchemaValidationOption{
	openapi3.WithStringFormatValidator("date", openapi3.NewCallbackValidator(validateDate)),
}

func init() {
	openapi3filter.RegisterBodyDecoder("application/json", decodeSingleJSONValue)
}

func validateRequest(c *gin.Context, current operation) error {
	if c.Request.ContentLength > current.maxBodyBytes {
		return &http.MaxBytesError{Limit: current.maxBodyBytes}
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, current.maxBodyBytes)

	pathParameters := make(map[string]string, len(c.Params))
	for _, parameter := range c.Params {
		pathParameters[parameter.Key] = parameter.Value
	}
	return openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: pathParameters,
		Route:      current.route,
		Options: &openapi3filter.Options{
			AuthenticationFunc: openapi3filter.NoopAuthenticationFunc,
			// An upload is checked by its content, whatever media type its part declares.
			ExcludeRequestBody: !current.acceptsJSON(),
			// The handler receives the validated value. Decoding again would let a duplicate key
			// in another letter case bypass validation.
			KeepValidatedValue:      true,
			SchemaValidationOptions: schemaValidationOptions,
		},
	})
}

// decodeSingleJSONValue refuses data after the first value, which the default decoder ignores.
func decodeSingleJSONValue(body io.Reader, header http.Header, schema *openapi3.SchemaRef, getEncoding openapi3filter.EncodingFn) (any, error) {
	content, err := io.ReadAll(body)
	if err != nil {
		return nil, err
	}
	if !json.Valid(content) {
		return nil, errors.New("the body is not a single JSON value")
	}
	return openapi3filter.JSONBodyDecoder(bytes.NewReader(content), header, schema, getEncoding)
}

func validateDate(text string) error {
	if date, err := time.Parse(time.DateOnly, text); err != nil || date.Year() < minDateYear || date.Year() > maxDateYear {
		return fmt.Errorf("expected YYYY-MM-DD with a year of %d to %d", minDateYear, maxDateYear)
	}
	return nil
}
