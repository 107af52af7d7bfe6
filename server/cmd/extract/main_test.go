package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestRunWritesOneResultForEachRow(t *testing.T) {
	const input = `{"id":"n1","date":"2027-01-11","markdown":"- [ ] call ana tmrw","known_entities":[{"name":"Ana Ruiz","kind":"person"}]}`
	var output strings.Builder

	require.NoError(t, run(strings.NewReader(input), &output))

	assert.JSONEq(t, `{"id":"n1","entities":[{"name":"Ana Ruiz","kind":"person"}],"agreements":[],"tasks":[
		{"title":"Call Ana Ruiz","due_date":"2027-01-12","urgency":"normal","people":["Ana Ruiz"],"project":null,"turn_index":null}]}`, output.String())
}

func TestRunNamesTheRowAndTheCauseOfBadInput(t *testing.T) {
	for input, message := range map[string]string{
		`{"date":"2027-01-11"} {"date":"Monday"}`: `row 2: date "Monday" is not YYYY-MM-DD`,
		`{"date":`: "row 1: decode JSON",
		`{"date":"2027-01-11","known_entities":[{"name":"Oslo","kind":"place"}]}`: `row 1: kind "place"`,
	} {
		t.Run(message, func(t *testing.T) {
			assert.ErrorContains(t, run(strings.NewReader(input), &strings.Builder{}), message)
		})
	}
}
