package main

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
)

// formatOnePath is an archive exported in format version 1, which every later release must verify.
const formatOnePath = "testdata/evidence-format-1.zip"

func captureVerifyLog(t *testing.T, args ...string) (string, error) {
	var output strings.Builder
	err := runVerifyLog(t.Context(), args, &output)
	return output.String(), err
}

func TestVerifyLogChecksFormatOneArchiveWithoutSettings(t *testing.T) {
	t.Setenv("DATABASE_URL", "")

	output, err := captureVerifyLog(t, formatOnePath)

	require.NoError(t, err)
	require.Contains(t, output, "Verified. Log entries: 9, runs: 1, issues: 1, photo files: 1")
}

func TestVerifyLogAcceptsHeadThatItPrinted(t *testing.T) {
	t.Parallel()
	firstOutput, err := captureVerifyLog(t, formatOnePath)
	require.NoError(t, err)

	output, err := captureVerifyLog(t, "-head", strings.Fields(firstOutput)[2], formatOnePath)

	require.NoError(t, err)
	require.Contains(t, output, "earlier heads: 1")
}

func TestVerifyLogNamesEntryThatDiffersFromHead(t *testing.T) {
	t.Parallel()
	heads, err := readArchiveHeads(formatOnePath)
	require.NoError(t, err)
	heads[0].Sequence = 4

	output, err := captureVerifyLog(t, "-head", heads[0].String(), formatOnePath)

	require.ErrorContains(t, err, "NOT VERIFIED: log entry 4 ")
	require.Empty(t, output)
}

func TestVerifyLogChecksDatabaseAgainstEarlierExport(t *testing.T) {
	server := testserver.New(t)
	manager := server.CreateMember(t, api.RoleManager)
	version := server.CreateTemplateVersion(t, manager, testserver.BuildContent(testserver.BuildStep(api.StepTypeYesno)))
	manager.SubmitRun(t, testserver.BuildRunInput(version, server.Site.ID, server.Clock.Now(), "yes"))
	exportPath := filepath.Join(t.TempDir(), "earlier.zip")
	require.NoError(t, os.WriteFile(exportPath, manager.FetchEvidence(t), 0o600))
	manager.SubmitRun(t, testserver.BuildRunInput(version, server.Site.ID, server.Clock.Now(), "yes"))
	t.Setenv("DATABASE_URL", server.Pool.Config().ConnString())
	t.Setenv("MEDIA_URL", "file://"+t.TempDir())

	output, err := captureVerifyLog(t, "-earlier-export", exportPath)

	require.NoError(t, err)
	require.Contains(t, output, "Verified. Log entries: 6, runs: 2, issues: 0, photo files: 0, earlier heads: 1")
}

func TestVerifyLogExplainsInvalidArguments(t *testing.T) {
	t.Parallel()
	for expectedMessage, args := range map[string][]string{
		"is not <chain ID>:<sequence>:<SHA-256>": {"-head", "12"},
		"not a valid zip file":                   {"main.go"},
		"no such file":                           {"-earlier-export", "missing.zip"},
		"usage: roundmark verify-log":            {formatOnePath, "-head", "12"},
	} {
		_, err := captureVerifyLog(t, args...)

		require.ErrorContains(t, err, expectedMessage)
	}
}
