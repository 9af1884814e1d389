package cli

import (
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"runtime"
	"strings"

	"github.com/mossbit/mossbit/apps/hook/internal/agent"
	"github.com/mossbit/mossbit/apps/hook/internal/atomicfile"
	"github.com/mossbit/mossbit/apps/hook/internal/config"
	"github.com/mossbit/mossbit/apps/hook/internal/pathname"
	"github.com/mossbit/mossbit/apps/hook/internal/registration"
)

const executableMode fs.FileMode = 0o700

// installExecutable copies the running executable to the path at which tools call it.
func installExecutable(paths config.Paths) error {
	sourcePath, err := os.Executable()
	if err != nil || pathname.IsSameFile(sourcePath, paths.Executable()) {
		return err
	}
	content, err := os.ReadFile(sourcePath)
	if err != nil {
		return err
	}
	if err := os.MkdirAll(filepath.Dir(paths.Executable()), config.PrivateDirectoryMode); err != nil {
		return err
	}
	if runtime.GOOS == "windows" {
		// Windows can rename a running executable, but not replace it. A first install has none to rename.
		_ = os.Rename(paths.Executable(), paths.Executable()+".old")
	}
	return atomicfile.Write(paths.Executable(), content, executableMode)
}

func buildRegistration(tool agent.Tool, paths config.Paths) registration.Registration {
	return tool.BuildRegistration(agent.Host{
		HomeDirectory:  paths.HomeDirectory,
		ExecutablePath: paths.Executable(),
		IsWindows:      runtime.GOOS == "windows",
		Getenv:         os.Getenv,
	})
}

// registerTools registers with every installed tool. One unusable settings file does not stop the others.
func registerTools(paths config.Paths) error {
	var installedCount int
	var failedToolNames []string
	for _, tool := range agent.ListTools() {
		toolRegistration := buildRegistration(tool, paths)
		if !toolRegistration.IsToolInstalled() {
			printRow(tool.Name, "not installed")
			continue
		}
		installedCount++
		if err := registerTool(paths, tool, toolRegistration); err != nil {
			printSettingsError(paths, tool, err)
			failedToolNames = append(failedToolNames, tool.Name)
		}
	}
	fmt.Println()
	switch {
	case len(failedToolNames) > 0:
		return withRemedy(fmt.Errorf("could not set up %s", strings.Join(failedToolNames, ", ")),
			"This computer stays linked, so the fix above needs no new code.")
	case installedCount == 0:
		fmt.Println("No coding tool was found. Start yours once, then run:", formatCommandLine(paths, "pair"))
	default:
		fmt.Println("Now restart your coding tool and send it a prompt. Your garden grows from there.")
	}
	return nil
}

func registerTool(paths config.Paths, tool agent.Tool, toolRegistration registration.Registration) error {
	isChanged, err := toolRegistration.Register()
	if err != nil {
		return err
	}
	settingsPath := abbreviatePath(paths, toolRegistration.SettingsPath)
	if isChanged {
		printRow(tool.Name, "hooks added to "+settingsPath, tool.SetupInstruction)
	} else {
		printRow(tool.Name, "hooks already in "+settingsPath)
	}
	return nil
}

func printSettingsError(paths config.Paths, tool agent.Tool, err error) {
	printRow(tool.Name, "not set up: "+err.Error(), "Mossbit left the file as it is. Fix it, then run: "+formatCommandLine(paths, "pair"))
}
