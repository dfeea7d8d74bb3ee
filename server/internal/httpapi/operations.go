package httpapi

import (
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/routers"

	"avens/server"
)

const defaultMaxBodyBytes = 64 << 10

// operation is what the middleware needs from one operation of openapi.yaml.
type operation struct {
	route        *routers.Route
	access       string
	maxBodyBytes int64
}

// indexOperations keys the contract's operations by method and Gin path, such as "GET /exams/:id".
func indexOperations() (map[string]operation, error) {
	contract, err := server.LoadContract()
	if err != nil {
		return nil, err
	}
	ginPathReplacer := strings.NewReplacer("{", ":", "}", "")
	operations := map[string]operation{}
	for path, pathItem := range contract.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			access, hasAccess := definition.Extensions["x-access"].(string)
			if !hasAccess {
				return nil, fmt.Errorf("operation %s has no x-access", definition.OperationID)
			}
			maxBodyBytes, hasLimit := definition.Extensions["x-max-body-bytes"].(float64)
			if !hasLimit {
				maxBodyBytes = defaultMaxBodyBytes
			}
			operations[method+" "+ginPathReplacer.Replace(path)] = operation{
				route:        &routers.Route{Spec: contract, Path: path, PathItem: pathItem, Method: method, Operation: definition},
				access:       access,
				maxBodyBytes: int64(maxBodyBytes),
			}
		}
	}
	return operations, nil
}

func (o operation) acceptsJSON() bool {
	body := o.route.Operation.RequestBody
	return body != nil && body.Value.Content["application/json"] != nil
}
