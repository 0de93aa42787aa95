// Package faulttest runs the built server as a process against a fake Koha and a real MySQL, and injects faults.
package faulttest

import (
	"context"
	"errors"
	"fmt"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/dev/harness"
	// This import makes a change to the server invalidate the cached test result.
	_ "leselicht/server/internal/application"
)

const (
	waitTimeout  = 45 * time.Second
	pollInterval = 25 * time.Millisecond
)

var binaryPath string

func TestMain(m *testing.M) {
	if err := runWithBinary(m); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runWithBinary(m *testing.M) (err error) {
	directory, err := os.MkdirTemp("", "leselicht-faulttest")
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, os.RemoveAll(directory)) }()
	if binaryPath, err = harness.BuildBinary(context.Background(), directory); err != nil {
		return err
	}
	m.Run()
	return nil
}

// waitUntil repeats check until its assertions hold.
func waitUntil(t *testing.T, check func(*assert.CollectT)) {
	t.Helper()
	require.EventuallyWithT(t, check, waitTimeout, pollInterval)
}
