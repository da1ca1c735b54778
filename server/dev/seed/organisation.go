// Package seed creates the demo organisation.
package seed

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/httpserver"
	"roundmark/server/internal/ids"
)

var namesByRole = map[api.Role]string{
	api.RoleWorker:    "Alex Morgan",
	api.RoleAuditor:   "Jo Patel",
	api.RoleManager:   "Sam Reid",
	api.RoleExecutive: "Dana Whitfield",
	api.RoleAdmin:     "Chris Okafor",
}

// GetLoginEmail returns the address of the demo organisation's test login for role.
func GetLoginEmail(role api.Role) string {
	return fmt.Sprintf("%s@demo.example", role)
}

// CreateDemoOrganisation stores an organisation with one site and one member per role.
func CreateDemoOrganisation(ctx context.Context, _ httpserver.Config, dependencies httpserver.Dependencies) error {
	now := dependencies.Clock.Now()
	return database.RunTransaction(ctx, dependencies.Pool, func(queries *database.Queries) error {
		organisation, err := queries.CreateOrganisation(ctx, database.CreateOrganisationParams{
			ID: ids.New(), Name: "Fernhill Foods", Now: now,
		})
		if err != nil {
			return err
		}
		site, err := queries.CreateSite(ctx, database.CreateSiteParams{
			ID: ids.New(), OrgID: organisation.ID, Name: "Harbour Street", Code: "0001", TimeZone: "Europe/London",
		})
		if err != nil {
			return err
		}
		for role, name := range namesByRole {
			user, err := queries.UpsertUser(ctx, database.UpsertUserParams{
				ID: ids.New(), Email: GetLoginEmail(role), Now: now,
			})
			if err != nil {
				return err
			}
			member, err := queries.CreateMember(ctx, database.CreateMemberParams{
				ID: ids.New(), OrgID: organisation.ID, UserID: user.ID, Name: name, Role: string(role), Now: now,
			})
			if err != nil {
				return err
			}
			err = queries.SetMemberSites(ctx, database.SetMemberSitesParams{
				OrgID: organisation.ID, MemberID: member.ID, SiteIds: []uuid.UUID{site.ID}, Now: now,
			})
			if err != nil {
				return err
			}
		}
		return nil
	})
}
