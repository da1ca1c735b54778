package security_test

import (
	"encoding/json"
	"maps"
	"net/http"
	"net/url"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
)

// boundaryValuesByFormat holds values that pass most schemas and that a handler may not expect.
var boundaryValuesByFormat = map[string][]string{
	"text":      {"", "\u00a0", "a\x00b", `'"\%_:*&|!()<>`},
	"uuid":      {uuid.Nil.String(), "not-a-uuid"},
	"date":      {"0000-01-01", "9999-12-31", "2027-02-30"},
	"date-time": {"0000-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"},
	"integer":   {"-1", "0", "2147483648", "9223372036854775807", "1e308"},
}

var patternsByFormat = map[string]*regexp.Regexp{
	"uuid":      regexp.MustCompile(`^\$\w+$`),
	"date":      regexp.MustCompile(`^\d{4}-\d\d-\d\d$`),
	"date-time": regexp.MustCompile(`^\d{4}-\d\d-\d\dT`),
}

func TestMalformedRequestNeverGives500(t *testing.T) {
	t.Parallel()
	home := newOrganisationRecords(t, testserver.New(t)).createAllRecords(t)

	for _, validRequest := range allRequests {
		t.Run(validRequest.findOperation(t).OperationID, func(t *testing.T) {
			sendMalformedVariants(t, validRequest.withBuiltBody(t, home), home)
		})
	}
	t.Run("accepted values can be read", func(t *testing.T) { readEverything(t, home, home.admin) })
}

func sendMalformedVariants(t *testing.T, validRequest request, home *recordSet) {
	isWrite := !strings.HasPrefix(validRequest.line, http.MethodGet)
	records, caller, needsNewRecords := home, home.admin, isWrite
	for _, r := range slices.Concat(listLineVariants(t, validRequest), listBodyVariants(t, validRequest)) {
		if needsNewRecords {
			records = home.newSibling()
			caller = r.createCaller(t, records, api.RoleAdmin)
		}
		response := sendRequest(t, caller.Client, r, records)
		if response.status >= http.StatusInternalServerError {
			t.Errorf("status %d for %s %s", response.status, r.line, r.body)
		}
		// After a successful write, the next variant would stop early as a replay or a conflict.
		needsNewRecords = isWrite && response.status < http.StatusBadRequest
	}
}

// listLineVariants returns r with each boundary value in each parameter that its operation declares.
func listLineVariants(t *testing.T, r request) []request {
	var variants []request
	for _, parameter := range r.findOperation(t).Parameters {
		for _, value := range boundaryValuesByFormat[getSchemaFormat(parameter.Value.Schema.Value)] {
			variant := withQueryParameter(r, parameter.Value.Name, value)
			if parameter.Value.In == openapi3.ParameterInPath {
				variant.line = recordNamePattern.ReplaceAllLiteralString(r.line, url.QueryEscape(value))
			}
			variants = append(variants, variant)
		}
	}
	return variants
}

func getSchemaFormat(schema *openapi3.Schema) string {
	switch {
	case schema.Items != nil:
		return getSchemaFormat(schema.Items.Value)
	case schema.Type.Is(openapi3.TypeInteger):
		return "integer"
	case schema.Format != "":
		return schema.Format
	default:
		return "text"
	}
}

func withQueryParameter(r request, name, value string) request {
	path, query, _ := strings.Cut(r.line, "?")
	pairs := slices.DeleteFunc(strings.Split(query, "&"), func(pair string) bool {
		return strings.HasPrefix(pair, name+"=")
	})
	r.line = path + "?" + strings.Join(append(pairs, name+"="+url.QueryEscape(value)), "&")
	return r
}

// listBodyVariants returns r with its body cut short, and with each value of a JSON body replaced.
func listBodyVariants(t *testing.T, r request) []request {
	if r.body == "" {
		return nil
	}
	bodies := []string{"", "[]", r.body[:len(r.body)/2], r.body[:len(r.body)-5]}
	var document any
	if json.Unmarshal([]byte(r.body), &document) == nil {
		for _, mutation := range listMutations(document) {
			body, err := json.Marshal(mutation)
			require.NoError(t, err)
			bodies = append(bodies, string(body))
		}
	}
	var variants []request
	for _, body := range bodies {
		r.body = body
		variants = append(variants, r)
	}
	return variants
}

// listMutations returns copies of a JSON value that each differ from it at one path.
func listMutations(value any) []any {
	mutations := []any{nil}
	switch value := value.(type) {
	case map[string]any:
		for _, key := range slices.Sorted(maps.Keys(value)) {
			for _, mutation := range listMutations(value[key]) {
				object := maps.Clone(value)
				object[key] = mutation
				mutations = append(mutations, object)
			}
			withoutKey := maps.Clone(value)
			delete(withoutKey, key)
			mutations = append(mutations, withoutKey)
		}
	case []any:
		mutations = append(mutations, []any{}, slices.Repeat(value, 2))
		for _, mutation := range listMutations(value[0]) {
			mutations = append(mutations, []any{mutation})
		}
	case float64:
		for _, number := range boundaryValuesByFormat["integer"] {
			mutations = append(mutations, json.Number(number))
		}
	case string:
		for _, text := range boundaryValuesByFormat[detectFormat(value)] {
			mutations = append(mutations, text)
		}
	}
	return mutations
}

func detectFormat(text string) string {
	for format, pattern := range patternsByFormat {
		if pattern.MatchString(text) {
			return format
		}
	}
	return "text"
}
