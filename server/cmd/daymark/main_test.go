package main

import (
	"os/exec"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestBinaryLinksNoDevelopmentOrTestPackage(t *testing.T) {
	output, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()
	require.NoError(t, err)
	packages := strings.Fields(string(output))

	require.Contains(t, packages, "daymark/server/internal/api")
	for _, name := range packages {
		assert.NotRegexp(t, `^daymark/server/(dev(/|$)|.*test)|^github.com/emersion/go-smtp`, name)
	}
}

func TestUnknownCommandPrintsUsage(t *testing.T) {
	assert.ErrorContains(t, runCommand(t.Context(), []string{"start"}), "usage: daymark COMMAND")
}
