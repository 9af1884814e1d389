//go:build unix

package upload

import "syscall"

// buildDetachedAttributes starts a new session, so that the process outlives the agent and its terminal.
func buildDetachedAttributes() *syscall.SysProcAttr {
	return &syscall.SysProcAttr{Setsid: true}
}
