package httpserver_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"roundmark/server/dev/testserver"
	"roundmark/server/internal/api"
)

func TestPropertyInAnotherLetterCaseDoesNotReachHandler(t *testing.T) {
	t.Parallel()
	admin := testserver.New(t).CreateMember(t, api.RoleAdmin)
	body := `{"name": "Depot", "code": "DEP", "timeZone": "Europe/London", "active": true, "NAME": "Not validated"}`

	response, err := admin.CreateSiteWithBodyWithResponse(t.Context(), "application/json", strings.NewReader(body))

	require.NoError(t, err)
	require.Equal(t, "Depot", response.JSON201.Name)
}
