//go:build integration

package integration

import (
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
)

// process is a child process that is killed when its test ends. A failed test logs its output.
type process struct {
	t          *testing.T
	command    *exec.Cmd
	outputPath string
	exited     chan struct{}
}

// startProcess runs program with no environment variables other than variables.
func startProcess(t *testing.T, variables map[string]string, program string, arguments ...string) *process {
	t.Helper()
	directory := t.TempDir()
	output, err := os.Create(filepath.Join(directory, "output.log"))
	require.NoError(t, err)
	defer output.Close()

	command := exec.CommandContext(t.Context(), program, arguments...)
	command.Dir, command.Stdout, command.Stderr, command.Env = directory, output, output, []string{}
	for name, value := range variables {
		command.Env = append(command.Env, name+"="+value)
	}
	require.NoError(t, command.Start())

	p := &process{t: t, command: command, outputPath: output.Name(), exited: make(chan struct{})}
	go func() {
		defer close(p.exited)
		_ = command.Wait() // waitForExit reports the result.
	}()
	t.Cleanup(func() {
		<-p.exited
		if t.Failed() {
			t.Logf("output of %s:\n%s", filepath.Base(program), p.readOutput())
		}
	})
	return p
}

func (p *process) sendSignal(signal os.Signal) {
	p.t.Helper()
	require.NoError(p.t, p.command.Process.Signal(signal))
}

func (p *process) kill() {
	p.t.Helper()
	p.sendSignal(os.Kill)
	p.waitForExit()
}

func (p *process) hasExited() bool {
	select {
	case <-p.exited:
		return true
	default:
		return false
	}
}

func (p *process) waitForExit() (exitCode int) {
	p.t.Helper()
	waitUntil(p.t, "the process exits", p.hasExited)
	return p.command.ProcessState.ExitCode()
}

func (p *process) waitUntilListening(port string) {
	p.t.Helper()
	waitUntil(p.t, "the process listens", func() bool {
		require.False(p.t, p.hasExited(), "the process exited before it listened")
		return isListening(port)
	})
}

func (p *process) readOutput() string {
	p.t.Helper()
	output, err := os.ReadFile(p.outputPath)
	require.NoError(p.t, err)
	return string(output)
}
