// Package procedure turns a document into template content: headings become sections, and list
// items and table rows become steps.
package procedure

import (
	"cmp"
	"path"
	"regexp"
	"strings"

	"roundmark/server/internal/api"
	"roundmark/server/internal/imports/columns"
	"roundmark/server/internal/imports/document"
	"roundmark/server/internal/templates"
)

var defaultSheetNamePattern = regexp.MustCompile(`^(?:Sheet|Tabelle|Feuil|Hoja|Foglio|Planilha|Blad|Arkusz) ?\d*$`)

// BuildPreview returns the template that source describes. fileName is empty for pasted text.
func BuildPreview(source document.Document, fileName string, choices columns.Choices) (api.ProcedurePreview, error) {
	tables := source.ListTables()
	if err := schema.CheckChoices(choices, len(tables)); err != nil {
		return api.ProcedurePreview{}, err
	}
	selection := selectTables(source, choices)
	procedure := outline{skipped: []api.SkippedText{}}
	defaultName := strings.ReplaceAll(strings.TrimSuffix(fileName, path.Ext(fileName)), "_", " ")
	if source.IsSpreadsheet || choices.Table != nil {
		for _, table := range tables {
			procedure.addSelectedTable(table, selection)
		}
		if source.IsSpreadsheet && len(tables) > 1 && !defaultSheetNamePattern.MatchString(selection.primary.Table.Name) {
			defaultName = selection.primary.Table.Name
		}
	} else {
		procedure.addBlocks(source.Blocks, selection)
	}

	preview := api.ProcedurePreview{
		Layout: schema.DescribeLayout(source, selection.primary, choices), StepCount: procedure.stepCount,
	}
	switch {
	case procedure.stepCount == 0:
		preview.Refusal = new(api.ProcedurePreviewRefusalNoSteps)
	case procedure.stepCount > templates.MaxStepCount:
		preview.Refusal = new(api.ProcedurePreviewRefusalStepLimitExceeded)
	default:
		defaultName = document.GetExcerpt(document.NormaliseText(defaultName))
		preview.Content = new(procedure.buildContent(cmp.Or(defaultName, "Imported checklist")))
	}
	preview.Skipped, preview.SkippedCount = procedure.skipped, procedure.skippedCount
	return preview, nil
}
