package templates_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
)

func (e editor) listPage(t *testing.T, params api.ListTemplatesParams) api.TemplatePage {
	t.Helper()
	response, err := e.ListTemplatesWithResponse(t.Context(), &params)
	require.NoError(t, err)
	require.NotNil(t, response.JSON200, string(response.Body))
	return *response.JSON200
}

func listNames(page api.TemplatePage) []string {
	return database.MapRows(page.Items, func(item api.TemplateSummary) string { return item.Name })
}

func TestListTemplates(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	manager := createEditor(t, server)
	manager.createDraft(t, buildNamedContent("bakery"))
	manager.publishContent(t, buildNamedContent("Café opening"))
	manager.saveDraft(t, manager.publishContent(t, buildNamedContent("Lock-up")).Summary, buildNamedContent("Closing"))
	manager.archiveTemplate(t, manager.publishContent(t, buildNamedContent("Deliveries")).Summary.ID)
	createEditor(t, server.WithNewOrganisation(t)).createDraft(t, buildNamedContent("Another organisation's"))

	for name, testCase := range map[string]struct {
		params   api.ListTemplatesParams
		expected []string
	}{
		"omits archived by default": {api.ListTemplatesParams{}, []string{"bakery", "Café opening", "Closing"}},
		"filters drafts": {
			api.ListTemplatesParams{Status: new(api.TemplateStatusDraft)}, []string{"bakery", "Closing"},
		},
		"filters published": {
			api.ListTemplatesParams{Status: new(api.TemplateStatusPublished)}, []string{"Café opening", "Closing"},
		},
		"filters archived": {
			api.ListTemplatesParams{Status: new(api.TemplateStatusArchived)}, []string{"Deliveries"},
		},
		"ignores case, accents and word order": {
			api.ListTemplatesParams{Search: new(" OPEN cafe")}, []string{"Café opening"},
		},
		"finds the published name": {api.ListTemplatesParams{Search: new("lock")}, []string{"Closing"}},
		"treats wildcards as text": {api.ListTemplatesParams{Search: new("%")}, []string{}},
	} {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, testCase.expected, listNames(manager.listPage(t, testCase.params)))
		})
	}
	t.Run("counts each status", func(t *testing.T) {
		page := manager.listPage(t, api.ListTemplatesParams{})

		require.Equal(t, api.TemplateCounts{Draft: 2, Published: 2, Archived: 1}, page.Counts)
	})
	t.Run("continues from the cursor", func(t *testing.T) {
		first := manager.listPage(t, api.ListTemplatesParams{Limit: new(2)})

		second := manager.listPage(t, api.ListTemplatesParams{Limit: new(2), Cursor: first.NextCursor})

		require.Equal(t, []string{"Closing"}, listNames(second))
		require.Nil(t, second.NextCursor)
	})
}
