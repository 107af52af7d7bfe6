// Package prerequisite gates tests on programs that a developer may not have installed.
package prerequisite

import (
	"os"
	"testing"
)

// Require skips the test when checkError names a missing program, except in CI, where it fails.
func Require(t *testing.T, checkError error) {
	t.Helper()
	if checkError == nil {
		return
	}
	if os.Getenv("CI") != "" {
		t.Fatal(checkError)
	}
	t.Skip(checkError)
}
