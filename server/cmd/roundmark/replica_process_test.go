package main_test

import (
	"encoding/json"
	"fmt"
	"log"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

var binaryPath string

var buildBinary = sync.OnceValue(func() error {
	if output, err := exec.Command("go", "build", "-o", binaryPath, ".").CombinedOutput(); err != nil {
		return fmt.Errorf("build %s: %w: %s", binaryPath, err, output)
	}
	return nil
})

func TestMain(m *testing.M) {
	outputDirectory, err := os.MkdirTemp("", "roundmark")
	if err != nil {
		log.Fatal(err)
	}
	defer os.RemoveAll(outputDirectory)
	binaryPath = filepath.Join(outputDirectory, "roundmark")
	m.Run()
}

func buildCommand(t *testing.T, environment []string, args ...string) *exec.Cmd {
	require.NoError(t, buildBinary())
	command := exec.CommandContext(t.Context(), binaryPath, args...)
	command.Dir, command.Env = t.TempDir(), environment
	return command
}

// replica is a `roundmark serve` process, which is killed when the test that started it ends.
type replica struct {
	process        *os.Process
	waitForExit    func() error
	logPath        string
	apiAddress     string
	metricsAddress string
}

func startReplica(t *testing.T, environment []string) *replica {
	command := buildCommand(t, environment, "serve")
	logFile, err := os.Create(filepath.Join(command.Dir, "server.log"))
	require.NoError(t, err)
	defer logFile.Close()
	command.Stdout, command.Stderr = logFile, logFile
	require.NoError(t, command.Start())

	r := &replica{process: command.Process, waitForExit: sync.OnceValue(command.Wait), logPath: logFile.Name()}
	t.Cleanup(func() {
		if exitErr := r.waitForExit(); t.Failed() {
			logText := r.readLog(t)
			t.Logf("replica ended with %v; end of its log:\n%s", exitErr, logText[max(len(logText)-2000, 0):])
		}
	})
	return r
}

func (r *replica) waitUntilListening(t *testing.T) {
	waitUntil(t, "replica logs both addresses", func() bool {
		addressesByMessage := map[string]string{}
		for line := range strings.Lines(r.readLog(t)) {
			var record struct{ Msg, Address string }
			if json.Unmarshal([]byte(line), &record) == nil {
				addressesByMessage[record.Msg] = record.Address
			}
		}
		r.apiAddress, r.metricsAddress = addressesByMessage["listening"], addressesByMessage["serving metrics"]
		return r.apiAddress != "" && r.metricsAddress != ""
	})
}

func (r *replica) readLog(t *testing.T) string {
	content, err := os.ReadFile(r.logPath)
	require.NoError(t, err)
	return string(content)
}

// stopProcess sends signal and returns an error unless the process exits with status 0.
func (r *replica) stopProcess(t *testing.T, signal os.Signal) error {
	require.NoError(t, r.process.Signal(signal))
	return r.waitForExit()
}
