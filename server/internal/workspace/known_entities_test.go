package workspace

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"daymark/server/internal/api/openapi"
	"daymark/server/internal/extract"
	"daymark/server/internal/model"
)

func TestRelevantEntitiesAreTheNamedOnesAndTwoNamesakes(t *testing.T) {
	known := newKnownEntities()
	for _, name := range []string{"Ana Berg", "Ana Costa", "Ana Diaz", "Ana Ruiz", "Ben Stone"} {
		known.addEntity(&model.Entity{Kind: openapi.EntityKindPerson, Name: name})
	}

	var names []string
	for _, entity := range known.listRelevant(Source{Blocks: []extract.Block{{Text: "Met ana RUIZ."}}}) {
		names = append(names, entity.Name)
	}

	assert.Equal(t, []string{"Ana Berg", "Ana Costa", "Ana Ruiz"}, names)
}
