package faulttest

import (
	"os/exec"
	"regexp"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leselicht/server/dev/harness"
)

// process is a child process that is killed when its test ends.
type process struct {
	*harness.Process
	t *testing.T
}

func startProcess(t *testing.T, command *exec.Cmd) *process {
	t.Helper()
	started, err := harness.StartProcess(command)
	require.NoError(t, err)
	t.Cleanup(func() {
		started.Kill()
		if t.Failed() {
			t.Logf("output of %v:\n%s", command.Args, started.ReadOutput())
		}
	})
	return &process{Process: started, t: t}
}

func (p *process) sendTermination() {
	require.NoError(p.t, p.Command.Process.Signal(syscall.SIGTERM))
}

// stop ends the process gracefully.
func (p *process) stop() {
	p.sendTermination()
	require.NoError(p.t, p.WaitForExit())
}

// waitForLog returns the submatches of the first output that matches pattern.
func (p *process) waitForLog(pattern string) []string {
	p.t.Helper()
	compiled := regexp.MustCompile(pattern)
	waitUntil(p.t, func(c *assert.CollectT) { assert.Regexp(c, compiled, p.ReadOutput()) })
	return compiled.FindStringSubmatch(p.ReadOutput())
}
