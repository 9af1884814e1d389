package agent

import (
	"bytes"
	"encoding/json"
	"slices"

	"github.com/mossbit/mossbit/apps/hook/internal/filetail"
	"github.com/mossbit/mossbit/apps/hook/internal/testrun"
)

// maxTranscriptBytes covers many records, each of which holds up to 64 KB of command output.
const maxTranscriptBytes = 1 << 20

// codexRecord is a line of a Codex transcript. The format is internal to Codex, so every
// reader has a default for a missing record.
type codexRecord struct {
	Type    string `json:"type"`
	Payload struct {
		ApprovalsReviewer string `json:"approvals_reviewer"`
		Item              struct {
			ID       string `json:"id"`
			ExitCode *int   `json:"exit_code"`
		} `json:"item"`
	} `json:"payload"`
}

// readCodexExitCode returns the exit code of a command, which the hook payload lacks.
func readCodexExitCode(transcriptPath, toolUseID string) int {
	record, isFound := findLastCodexRecord(transcriptPath, toolUseID, func(record codexRecord) bool {
		return record.Payload.Item.ID == toolUseID && record.Payload.Item.ExitCode != nil
	})
	if !isFound {
		return testrun.UnknownExitCode
	}
	return *record.Payload.Item.ExitCode
}

// isCodexReviewerUser is false when an automatic reviewer answers permission requests.
func isCodexReviewerUser(transcriptPath string) bool {
	record, isFound := findLastCodexRecord(transcriptPath, `"approvals_reviewer"`, func(record codexRecord) bool {
		return record.Type == "turn_context" && record.Payload.ApprovalsReviewer != ""
	})
	return !isFound || record.Payload.ApprovalsReviewer == "user"
}

// findLastCodexRecord decodes only the lines that contain substring.
func findLastCodexRecord(transcriptPath, substring string, isMatch func(codexRecord) bool) (codexRecord, bool) {
	lines, _ := filetail.ReadLines(transcriptPath, maxTranscriptBytes) // An ephemeral session has no transcript.
	for _, line := range slices.Backward(lines) {
		if !bytes.Contains(line, []byte(substring)) {
			continue
		}
		var record codexRecord
		if json.Unmarshal(line, &record) == nil && isMatch(record) {
			return record, true
		}
	}
	return codexRecord{}, false
}
