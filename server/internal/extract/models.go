package extract

import (
	"embed"
	"fmt"
	"os"
	"path/filepath"

	"daymark/server/internal/extract/linear"
	"daymark/server/internal/extract/names"
)

//go:embed weights/*.gz
var weightFiles embed.FS

// Models holds the trained parts of the pipeline.
type Models struct {
	Names, Tasks, Agreements *linear.Model
}

type modelFile struct {
	name       string
	labelCount int
	model      **linear.Model
}

func (m *Models) listFiles() []modelFile {
	return []modelFile{{"names.gz", names.LabelCount, &m.Names}, {"tasks.gz", 1, &m.Tasks}, {"agreements.gz", 1, &m.Agreements}}
}

// LoadModels decodes the embedded weights.
func LoadModels() (Models, error) {
	var models Models
	for _, file := range models.listFiles() {
		encoded, err := weightFiles.ReadFile("weights/" + file.name)
		if err != nil {
			return Models{}, fmt.Errorf("read %s: %w", file.name, err)
		}
		if *file.model, err = linear.Decode(encoded, file.labelCount); err != nil {
			return Models{}, fmt.Errorf("decode %s: %w", file.name, err)
		}
	}
	return models, nil
}

// Save writes the weights into outputDirectory, under the names that LoadModels reads.
func (m *Models) Save(outputDirectory string) error {
	for _, file := range m.listFiles() {
		encoded, err := (*file.model).Encode()
		if err != nil {
			return fmt.Errorf("encode %s: %w", file.name, err)
		}
		if err := os.WriteFile(filepath.Join(outputDirectory, file.name), encoded, 0o600); err != nil {
			return fmt.Errorf("write %s: %w", file.name, err)
		}
	}
	return nil
}
