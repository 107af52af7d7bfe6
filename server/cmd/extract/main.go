// Command extract runs the extractor on JSON Lines from standard input, and writes one result a line.
// docs/extraction.md describes the format.
package main

import (
	"bufio"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"log"
	"os"

	"daymark/server/internal/extract"
)

func main() {
	if err := run(os.Stdin, os.Stdout); err != nil {
		log.SetFlags(0)
		log.Fatal(err)
	}
}

func run(reader io.Reader, writer io.Writer) error {
	extractor, err := extract.New()
	if err != nil {
		return err
	}
	decoder, encoder := json.NewDecoder(bufio.NewReader(reader)), json.NewEncoder(writer)
	encoder.SetEscapeHTML(false)
	for rowNumber := 1; ; rowNumber++ {
		var row inputRow
		if err := decoder.Decode(&row); errors.Is(err, io.EOF) {
			return nil
		} else if err != nil {
			return fmt.Errorf("row %d: decode JSON: %w", rowNumber, err)
		}
		input, err := row.buildInput()
		if err != nil {
			return fmt.Errorf("row %d: %w", rowNumber, err)
		}
		if err := encoder.Encode(buildOutputRow(row, extractor.Extract(input))); err != nil {
			return fmt.Errorf("row %d: write result: %w", rowNumber, err)
		}
	}
}
