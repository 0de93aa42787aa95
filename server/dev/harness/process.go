// Package harness builds, starts and observes real processes for the benchmarks and the fault tests.
package harness

import (
	"context"
	"fmt"
	"os"
	"os/exec"
	"regexp"
	"strconv"
	"syscall"
	"time"
)

const (
	memoryPollInterval = 50 * time.Millisecond
	reportedOutputSize = 2000
)

var peakMemoryPattern = regexp.MustCompile(`VmHWM:\s*(\d+) kB`)

// NewCommand returns a command that gets SIGTERM when ctx ends. A non-empty cpuList restricts it
// to those cores, which needs Linux's taskset.
func NewCommand(ctx context.Context, cpuList string, arguments ...string) *exec.Cmd {
	if cpuList != "" {
		arguments = append([]string{"taskset", "--cpu-list", cpuList}, arguments...)
	}
	command := exec.CommandContext(ctx, arguments[0], arguments[1:]...)
	command.Cancel = func() error { return command.Process.Signal(syscall.SIGTERM) }
	return command
}

// ResourceUsage is what a process has used until its exit.
type ResourceUsage struct {
	CPUSeconds float64
	// PeakMegabytes is the largest resident set, mapped files included. It is 0 outside Linux.
	PeakMegabytes float64
}

// Process is a started command.
type Process struct {
	Command *exec.Cmd
	output  LogBuffer
	// usage and err are valid once exited is closed.
	exited chan struct{}
	usage  ResourceUsage
	err    error
}

// StartProcess starts command and collects its output.
func StartProcess(command *exec.Cmd) (*Process, error) {
	p := &Process{Command: command, exited: make(chan struct{})}
	command.Stdout, command.Stderr = &p.output, &p.output
	if err := command.Start(); err != nil {
		return nil, fmt.Errorf("start %s: %w", command, err)
	}
	go func() {
		defer close(p.exited)
		if err := p.observeUntilExit(); err != nil {
			output := p.ReadOutput()
			p.err = fmt.Errorf("run %s: %w\n%s", command, err, output[max(0, len(output)-reportedOutputSize):])
		}
	}()
	return p, nil
}

// RunCommand starts command and waits for its exit.
func RunCommand(command *exec.Cmd) (ResourceUsage, error) {
	p, err := StartProcess(command)
	if err != nil {
		return ResourceUsage{}, err
	}
	err = p.WaitForExit()
	return p.usage, err
}

// ReadOutput returns what the process has written to stdout and stderr so far.
func (p *Process) ReadOutput() string {
	return p.output.String()
}

// WaitForExit returns an error with the end of the output unless the exit status is 0.
func (p *Process) WaitForExit() error {
	<-p.exited
	return p.err
}

// Stop cancels a command from NewCommand and waits. It can be called repeatedly.
func (p *Process) Stop() ResourceUsage {
	select {
	case <-p.exited:
	default:
		// The only possible error is that the process has just exited.
		_ = p.Command.Cancel()
		<-p.exited
	}
	return p.usage
}

// Kill sends SIGKILL and waits. The process may have exited already.
func (p *Process) Kill() {
	_ = p.Command.Process.Kill()
	<-p.exited
}

// observeUntilExit polls the peak memory, because getrusage would include this process's own.
func (p *Process) observeUntilExit() error {
	result := make(chan error)
	go func() { result <- p.Command.Wait() }()
	for {
		select {
		case err := <-result:
			p.usage.CPUSeconds = (p.Command.ProcessState.UserTime() + p.Command.ProcessState.SystemTime()).Seconds()
			return err
		case <-time.After(memoryPollInterval):
			p.usage.PeakMegabytes = max(p.usage.PeakMegabytes, readPeakMegabytes(p.Command.Process.Pid))
		}
	}
}

// readPeakMegabytes returns 0 for a process that has exited.
func readPeakMegabytes(processID int) float64 {
	status, _ := os.ReadFile(fmt.Sprintf("/proc/%d/status", processID))
	groups := peakMemoryPattern.FindSubmatch(status)
	if groups == nil {
		return 0
	}
	kibibytes, _ := strconv.ParseFloat(string(groups[1]), 64)
	return kibibytes * 1024 / 1e6
}
