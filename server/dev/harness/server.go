package harness

import (
	"context"
	"errors"
	"fmt"
	"net"
	"os/exec"
	"time"
)

const (
	startTimeout      = 20 * time.Minute
	readyPollInterval = 50 * time.Millisecond
)

// Server is a running process that answers HTTP.
type Server struct {
	*Process
	*Client
}

// StartServer starts command and returns once readyPath at address answers 200.
func StartServer(ctx context.Context, command *exec.Cmd, address, readyPath string) (*Server, error) {
	process, err := StartProcess(command)
	if err != nil {
		return nil, err
	}
	server := &Server{Process: process, Client: NewClient(address)}
	if err := server.waitUntilReady(ctx, readyPath); err != nil {
		server.Stop()
		return nil, errors.Join(err, server.WaitForExit())
	}
	return server, nil
}

func (s *Server) waitUntilReady(ctx context.Context, readyPath string) error {
	ctx, cancel := context.WithTimeout(ctx, startTimeout)
	defer cancel()
	for {
		_, err := s.Get(ctx, readyPath)
		if err == nil {
			return nil
		}
		select {
		case <-s.exited:
			return fmt.Errorf("%s exited before it was ready", s.Command)
		case <-ctx.Done():
			return errors.Join(ctx.Err(), err)
		case <-time.After(readyPollInterval):
		}
	}
}

// FindFreeAddress returns host:port of a loopback port that was free a moment ago.
func FindFreeAddress() (string, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return "", err
	}
	return listener.Addr().String(), listener.Close()
}
