package api

import (
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
)

const (
	maxPublicBodyBytes = 256 << 10
	// maxJSONBodyBytes fits the longest note with its base HTML at four bytes a character.
	maxJSONBodyBytes = 8 << 20
	// maxUploadBytes is a backstop; each upload handler has a lower limit of its own.
	maxUploadBytes = 2 << 30
)

// operation is what the middleware needs from one operation of openapi.yaml.
type operation struct {
	isPublic bool
	// isProbe marks the health routes, which load balancers call without a rate limit.
	isProbe         bool
	queryParameters []*openapi3.Parameter
	// jsonBody is nil for an upload, which its handler streams.
	jsonBody     *openapi3.RequestBody
	maxBodyBytes int64
}

type route struct {
	method string
	// path is in Gin's syntax, such as /notes/:id.
	path string
}

// indexOperations keys the contract by Gin's route, so that a request is routed only once.
func indexOperations(spec *openapi3.T) map[route]operation {
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operations := map[route]operation{}
	for path, item := range spec.Paths.Map() {
		for method, definition := range item.Operations() {
			operations[route{method: method, path: toGinPath.Replace(path)}] = newOperation(item, definition)
		}
	}
	return operations
}

func newOperation(item *openapi3.PathItem, definition *openapi3.Operation) operation {
	result := operation{
		isPublic:     definition.Security != nil && len(*definition.Security) == 0,
		isProbe:      slices.Contains(definition.Tags, "operations"),
		maxBodyBytes: maxJSONBodyBytes,
	}
	if result.isPublic {
		result.maxBodyBytes = maxPublicBodyBytes
	}
	// The generated wrapper parses the path parameters, which are all UUIDs.
	for _, parameter := range slices.Concat(item.Parameters, definition.Parameters) {
		if parameter.Value.In == openapi3.ParameterInQuery {
			result.queryParameters = append(result.queryParameters, parameter.Value)
		}
	}
	if body := definition.RequestBody; body != nil {
		if body.Value.Content.Get("application/json") != nil {
			result.jsonBody = body.Value
		} else {
			result.maxBodyBytes = maxUploadBytes
		}
	}
	return result
}
