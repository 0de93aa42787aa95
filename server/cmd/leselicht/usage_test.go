package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

type commandResult struct {
	status         int
	stdout, stderr string
}

func executeCommand(t *testing.T, environment map[string]string, arguments ...string) commandResult {
	t.Helper()
	var stdout, stderr strings.Builder
	status := runCommandLine(t.Context(), arguments, environment, &stdout, &stderr)
	return commandResult{status: status, stdout: stdout.String(), stderr: stderr.String()}
}

func TestWrongCommandLinePrintsUsage(t *testing.T) {
	for _, arguments := range [][]string{{}, {"unknown"}, {"import"}, {"serve", "extra"}} {
		result := executeCommand(t, nil, arguments...)

		assert.Equal(t, 2, result.status, arguments)
		assert.Contains(t, result.stderr, "Usage: leselicht", arguments)
	}
}

func TestServeWithoutSessionSecretNamesTheVariable(t *testing.T) {
	result := executeCommand(t, map[string]string{"DATABASE_URL": "mysql://user@127.0.0.1/name"}, "serve")

	assert.Equal(t, 1, result.status)
	assert.Contains(t, result.stderr, "SESSION_SECRET")
}
