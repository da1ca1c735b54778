package roster_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/ids"
	"roundmark/server/internal/imports/columns"
	"roundmark/server/internal/imports/roster"
)

func buildState() roster.OrganisationState {
	adminID := ids.New()
	return roster.OrganisationState{
		AdminID: adminID,
		Sites: []database.Site{
			leeds, york, {ID: ids.New(), Code: "N1", Name: "Newport"}, {ID: ids.New(), Code: "N2", Name: "Newport"},
		},
		Members: []database.MemberDetail{
			{ID: adminID, Email: "admin@example.com", Name: "Ada", Role: "admin", Active: true},
			{ID: ids.New(), Email: "left@example.com", Name: "Lee", Role: "worker"},
			{ID: ids.New(), Email: "max@example.com", Name: "Max", Role: "manager", Active: true, SiteIds: []uuid.UUID{york.ID}},
		},
	}
}

func planMembers(t *testing.T, lines ...string) roster.MemberPlan {
	t.Helper()
	sheet, err := roster.SelectMemberSheet(readLines(t, lines...), columns.Choices{})
	require.NoError(t, err)
	return sheet.PlanImport(buildState())
}

func TestMemberPlanReportsRowError(t *testing.T) {
	t.Parallel()
	for row, expected := range map[string]api.ImportRowError{
		",Ben,,":                {Code: "value_missing", Column: "email"},
		"ben.example.com,Ben,,": {Code: "email_invalid", Column: "email", Value: "ben.example.com"},
		"ANN@example.com,Ann,,": {
			Code: "duplicate", Column: "email", Value: "ANN@example.com", FirstRowNumber: new(2),
		},
		"left@example.com,Lee,,":       {Code: "member_deactivated", Column: "email", Value: "left@example.com"},
		"ben@example.com,,,":           {Code: "value_missing", Column: "name"},
		"ben@example.com,Ben,Chef,":    {Code: "role_unknown", Column: "role", Value: "Chef"},
		"admin@example.com,,worker,":   {Code: "own_role", Column: "role", Value: "worker"},
		"ben@example.com,Ben,,YK;Rye":  {Code: "site_unknown", Column: "sites", Value: "Rye"},
		"ben@example.com,Ben,,All":     {Code: "site_unknown", Column: "sites", Value: "All"},
		"ben@example.com,Ben,,Newport": {Code: "site_ambiguous", Column: "sites", Value: "Newport"},
		"ben@example.com,Ben,,YK,N1":   {Code: "extra_cell", Column: "sites", Value: "N1"},
	} {
		t.Run(row, func(t *testing.T) {
			expected.RowNumber = 3

			plan := planMembers(t, "Email,Name,Role,Sites", "ann@example.com,Ann,,", row)

			require.Equal(t, []api.ImportRowError{expected}, plan.Result.Errors)
			require.Len(t, plan.NewInvites, 1)
			require.Empty(t, plan.MemberChanges)
		})
	}
}

func TestMemberPlanFindsColumnsInAnyLayout(t *testing.T) {
	t.Parallel()
	expected := []api.InviteInput{
		{Email: "ann@example.com", Name: "Ann Li", Role: api.RoleWorker, SiteIds: []uuid.UUID{leeds.ID}},
	}
	for name, text := range map[string]string{
		"mixed case":          "E-MAIL,Full name,ROLE,Store\n Ann@Example.com ,Ann Li,WORKER,007",
		"no role":             "Email,Name,Site\nann@example.com,Ann Li,007",
		"first and last name": "Surname,First name,Email,Site\nLi,Ann,ann@example.com,007",
		"full and first name": "Name,First name,Email,Site\nAnn Li,Ann,ann@example.com,007",
		"German":              "Name;Vorname;E-Mail;Filiale\nLi;Ann;ann@example.com;007",
		"no header":           "Ann Li,ann@example.com,worker,007",
	} {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, expected, planMembers(t, text).NewInvites)
		})
	}
}

func TestMemberPlanResolvesSitesByCodeOrName(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"007, YK", "york; Leeds, Kirkgate", "yk\n7\nYork"} {
		t.Run(text, func(t *testing.T) {
			plan := planMembers(t, "Email,Name,Sites", `ann@example.com,Ann,"`+text+`"`)

			require.ElementsMatch(t, []uuid.UUID{leeds.ID, york.ID}, plan.NewInvites[0].SiteIds)
		})
	}
}

func TestMemberPlanAcceptsAllSitesForExecutive(t *testing.T) {
	t.Parallel()

	require.Len(t, planMembers(t, "Email,Name,Role,Sites", "ann@example.com,Ann,Executive,All sites").NewInvites, 1)
}

func TestEmptyCellsKeepStoredValuesOfMember(t *testing.T) {
	t.Parallel()

	plan := planMembers(t, "Email,Name,Role,Sites", "max@example.com,,,")

	require.Equal(t, 1, plan.Result.UnchangedCount)
	require.Empty(t, plan.MemberChanges)
}
