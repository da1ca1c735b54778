package testserver

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/ids"
)

// Member is a signed-in member.
type Member struct {
	*Client
	database.Member
	Session api.Session
}

// WithNewOrganisation returns a view of the same server whose fixtures go into a new organisation.
func (s *Server) WithNewOrganisation(t testing.TB) *Server {
	t.Helper()
	organisation, err := s.Queries.CreateOrganisation(t.Context(), database.CreateOrganisationParams{
		ID: ids.New(), Name: "Test Organisation", Now: s.Clock.Now(),
	})
	require.NoError(t, err)
	view := *s
	view.Organisation = organisation
	view.Site = view.CreateSite(t, "Site A", "Europe/London")
	return &view
}

// CreateSite stores a site whose code equals its name.
func (s *Server) CreateSite(t testing.TB, name, timeZone string) database.Site {
	t.Helper()
	site, err := s.Queries.CreateSite(t.Context(), database.CreateSiteParams{
		ID: ids.New(), OrgID: s.Organisation.ID, Name: name, Code: name, TimeZone: timeZone,
	})
	require.NoError(t, err)
	return site
}

// CreateMember stores a member of siteIDs, or of s.Site if none is given, and signs them in.
func (s *Server) CreateMember(t testing.TB, role api.Role, siteIDs ...uuid.UUID) *Member {
	t.Helper()
	userID, now := ids.New(), s.Clock.Now()
	user, err := s.Queries.UpsertUser(t.Context(), database.UpsertUserParams{
		ID: userID, Email: fmt.Sprintf("%s@example.com", userID), Now: now,
	})
	require.NoError(t, err)
	member, err := s.Queries.CreateMember(t.Context(), database.CreateMemberParams{
		ID: ids.New(), OrgID: s.Organisation.ID, UserID: user.ID,
		Name: fmt.Sprintf("Test %s", role), Role: string(role), Now: now,
	})
	require.NoError(t, err)
	if len(siteIDs) == 0 {
		siteIDs = []uuid.UUID{s.Site.ID}
	}
	s.SetMemberSites(t, member.ID, siteIDs...)
	session, err := s.Sessions.CreateSession(t.Context(), s.Queries, user.ID, &member.ID)
	require.NoError(t, err)
	return &Member{Client: s.NewClient(t, &session), Member: member, Session: session}
}

// SetMemberSites replaces the member's current sites.
func (s *Server) SetMemberSites(t testing.TB, memberID uuid.UUID, siteIDs ...uuid.UUID) {
	t.Helper()
	require.NoError(t, s.Queries.SetMemberSites(t.Context(), database.SetMemberSitesParams{
		OrgID: s.Organisation.ID, MemberID: memberID, SiteIds: siteIDs, Now: s.Clock.Now(),
	}))
}
