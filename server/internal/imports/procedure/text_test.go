package procedure_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server/internal/api"
	"roundmark/server/internal/imports/columns"
	"roundmark/server/internal/imports/document"
	"roundmark/server/internal/imports/procedure"
)

func previewFile(t *testing.T, fileName string, content []byte, choices columns.Choices) api.ProcedurePreview {
	t.Helper()
	source, err := document.ReadFile(document.File{Name: fileName, Content: content})
	require.NoError(t, err)
	preview, err := procedure.BuildPreview(source, fileName, choices)
	require.NoError(t, err)
	return preview
}

func previewLines(t *testing.T, fileName string, lines ...string) api.ProcedurePreview {
	t.Helper()
	return previewFile(t, fileName, []byte(strings.Join(lines, "\n")), columns.Choices{})
}

// formatOutline returns "name [section] prompt; prompt [section] prompt".
func formatOutline(t *testing.T, preview api.ProcedurePreview) string {
	t.Helper()
	require.NotNil(t, preview.Content)
	outline := preview.Content.Name
	for _, section := range preview.Content.Sections {
		var prompts []string
		for _, step := range section.Steps {
			prompts = append(prompts, step.Prompt)
		}
		outline += " [" + section.Title + "] " + strings.Join(prompts, "; ")
	}
	return outline
}

func getFirstStep(preview api.ProcedurePreview) api.Step {
	return preview.Content.Sections[0].Steps[0]
}

var textCases = map[string]struct{ text, expected string }{
	"title and headings with colons": {
		"DOCK CHECK\n\nOutside:\n1. Ramp is dry\n2) Lights work\n\nInside:\n• Bay is swept",
		"DOCK CHECK [Outside] Ramp is dry; Lights work [Inside] Bay is swept",
	},
	"headings without marks": {
		"Outside\n- Ramp is dry\nInside\n- Bay is swept", "File [Outside] Ramp is dry [Inside] Bay is swept",
	},
	"every list marker": {
		"a) Mop\n(2) Dust\niv. Wax\n☐ Dry\n[ ] Lock\n- [x] Arm\n7.Sign\n•\tLeave",
		"File [File] Mop; Dust; Wax; Dry; Lock; Arm; Sign; Leave",
	},
	"wrapped lines": {
		"1. Guards are fitted to\n   Saw 2\n2. Blades are sharp and\nfree of rust",
		"File [File] Guards are fitted to Saw 2; Blades are sharp and free of rust",
	},
	"lines without markers":       {"mop floor\nlock door", "File [File] mop floor; lock door"},
	"negative number as a prompt": {"-18 °C is shown\nDoor shuts", "File [File] -18 °C is shown; Door shuts"},
	"capitals over plain lines": {
		"Closing\nBAR\nWipe taps\nKITCHEN\nTurn off gas", "Closing [BAR] Wipe taps [KITCHEN] Turn off gas",
	},
	"numbered outline": {
		"1. Bar\n1.1 Wipe taps\n1.2 Lock cellar\n2. Kitchen\n2.1 Turn off gas",
		"File [Bar] Wipe taps; Lock cellar [Kitchen] Turn off gas",
	},
	"nested items under a colon": {
		"1. Check tyres:\n  - tread\n  - pressure\n2. Test horn",
		"File [File] Check tyres: tread; Check tyres: pressure; Test horn",
	},
	"two Markdown heading levels": {
		"# Hygiene\n## Kitchen\n### Sinks\n- **Soap** is [stocked](x)\n### Bins\n- [ ] Lids fit\n## Yard\n- Swept",
		"Hygiene [Kitchen – Sinks] Soap is stocked [Kitchen – Bins] Lids fit [Yard] Swept",
	},
	"introduction under a heading": {
		"# Close\n## Bar\nDo the following:\n- Wipe taps\n## Yard\n- Lock gate",
		"Close [Bar] Wipe taps [Yard] Lock gate",
	},
	"Markdown tables under headings": {
		"## Bar\n| Check | OK |\n|---|---|\n| Taps are clean | |\n\n## Yard\n| Check | OK |\n|---|---|\n| Gate locks | |",
		"File [Bar] Taps are clean [Yard] Gate locks",
	},
	"code fence": {"```markdown\n# Close\n- Lock gate\n```", "Close [Close] Lock gate"},
	"spreadsheet cells": {
		"Area\tCheck\nBar\tWipe taps\n\tLock cellar\nYard\tSweep", "File [Bar] Wipe taps; Lock cellar [Yard] Sweep",
	},
	"Japanese": {"厨房：\n1、床は清潔ですか？\n倉庫：\n・扉を閉める", "File [厨房] 床は清潔ですか？ [倉庫] 扉を閉める"},
}

func TestTextBecomesSectionsAndSteps(t *testing.T) {
	t.Parallel()
	for name, testCase := range textCases {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, testCase.expected, formatOutline(t, previewLines(t, "File.txt", testCase.text)))
		})
	}
}

func TestQuestionBecomesYesNoStep(t *testing.T) {
	t.Parallel()

	steps := previewLines(t, "File.txt", "- Is the gate locked?", "- Gate is locked").Content.Sections[0].Steps

	require.Equal(t, []api.StepType{api.StepTypeYesno, api.StepTypePassfail}, []api.StepType{steps[0].Type, steps[1].Type})
}

func TestParagraphInListItemBecomesTraining(t *testing.T) {
	t.Parallel()

	preview := previewLines(t, "File.md", "1. Test the alarm", "", "   Warn the shop floor first.")

	require.Equal(t, "Warn the shop floor first.", getFirstStep(preview).Training[0].Body)
}

func TestPreviewListsSkippedTextWithReasons(t *testing.T) {
	t.Parallel()

	preview := previewLines(t, "File.md",
		"# Close", "Date: ______", "", "This applies to every store.", "## Bar", "- Wipe taps", "## Appendix")

	require.Equal(t, []api.SkippedText{
		{Reason: api.SkipReasonDetails, Text: "Date: ______"},
		{Reason: api.SkipReasonParagraph, Text: "This applies to every store."},
		{Reason: api.SkipReasonEmptySection, Text: "Appendix"},
	}, preview.Skipped)
}

func TestLongPromptIsShortenedAndReported(t *testing.T) {
	t.Parallel()

	preview := previewLines(t, "File.txt", "- "+strings.Repeat("é", 1_001))

	require.Equal(t, strings.Repeat("é", 1_000), getFirstStep(preview).Prompt)
	require.Equal(t, api.SkipReasonValueTooLong, preview.Skipped[0].Reason)
}

func TestPreviewAccepts500Steps(t *testing.T) {
	t.Parallel()

	preview := previewLines(t, "File.txt", strings.Repeat("- Sweep\n", 500))

	require.Len(t, preview.Content.Sections[0].Steps, 500)
}

func TestPreviewRefuses501StepsWithCount(t *testing.T) {
	t.Parallel()

	preview := previewLines(t, "File.txt", strings.Repeat("- Sweep\n", 501))

	require.Equal(t, api.ProcedurePreviewRefusalStepLimitExceeded, *preview.Refusal)
	require.Equal(t, 501, preview.StepCount)
	require.Nil(t, preview.Content)
}

func TestPreviewRefusesHeaderWithoutRows(t *testing.T) {
	t.Parallel()

	require.Equal(t, api.ProcedurePreviewRefusalNoSteps, *previewLines(t, "File.csv", "Area,Check").Refusal)
}
