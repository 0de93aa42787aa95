package faulttest

import (
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"sync"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// process is a child process that is killed when its test ends.
type process struct {
	t           *testing.T
	command     *exec.Cmd
	logPath     string
	waitForExit func() error
}

func startProcess(t *testing.T, command *exec.Cmd) *process {
	t.Helper()
	log, err := os.Create(filepath.Join(t.TempDir(), "output.log"))
	require.NoError(t, err)
	defer log.Close()
	command.Stdout, command.Stderr = log, log
	require.NoError(t, command.Start())

	p := &process{t: t, command: command, logPath: log.Name(), waitForExit: sync.OnceValue(command.Wait)}
	t.Cleanup(func() {
		p.kill()
		if t.Failed() {
			t.Logf("output of %v:\n%s", command.Args, p.readLog())
		}
	})
	return p
}

// kill sends SIGKILL and waits. The process may have exited already.
func (p *process) kill() {
	_ = p.command.Process.Kill()
	_ = p.waitForExit()
}

func (p *process) sendTermination() {
	require.NoError(p.t, p.command.Process.Signal(syscall.SIGTERM))
}

// stop ends the process gracefully.
func (p *process) stop() {
	p.sendTermination()
	require.NoError(p.t, p.waitForExit())
}

func (p *process) readLog() string {
	content, err := os.ReadFile(p.logPath)
	assert.NoError(p.t, err)
	return string(content)
}

// waitForLog returns the submatches of the first output that matches pattern.
func (p *process) waitForLog(pattern string) []string {
	p.t.Helper()
	compiled := regexp.MustCompile(pattern)
	waitUntil(p.t, func(c *assert.CollectT) { assert.Regexp(c, compiled, p.readLog()) })
	return compiled.FindStringSubmatch(p.readLog())
}
