package upload

import (
	"syscall"

	"golang.org/x/sys/windows"
)

// buildDetachedAttributes gives the process no console, so that it opens no window and outlives the agent's.
func buildDetachedAttributes() *syscall.SysProcAttr {
	return &syscall.SysProcAttr{CreationFlags: windows.DETACHED_PROCESS | windows.CREATE_NEW_PROCESS_GROUP}
}
