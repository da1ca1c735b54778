package seed

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"

	"roundmark/server/dev/fake"
	"roundmark/server/internal/api"
	"roundmark/server/internal/auth"
	"roundmark/server/internal/database"
	"roundmark/server/internal/ids"
)

const emailDomain = "demo.example"

var namesByRole = map[api.Role]string{
	api.RoleWorker:    "Alex Morgan",
	api.RoleAuditor:   "Jo Patel",
	api.RoleManager:   "Sam Reid",
	api.RoleExecutive: "Dana Whitfield",
	api.RoleAdmin:     "Chris Okafor",
}

// GetLoginEmail returns the address of the demo organisation's test login for role.
func GetLoginEmail(role api.Role) string {
	return fmt.Sprintf("%s@%s", role, emailDomain)
}

// person is someone to invite.
type person struct {
	name  string
	role  api.Role
	sites []*site
}

func (p person) isLogin() bool {
	return p.name == namesByRole[p.role]
}

func (p person) getEmail() string {
	if p.isLogin() {
		return GetLoginEmail(p.role)
	}
	firstName, _, _ := strings.Cut(strings.ToLower(p.name), " ")
	return firstName + "@" + emailDomain
}

// member is a signed-in person.
type member struct {
	id          uuid.UUID
	userID      uuid.UUID
	name        string
	accessToken string
}

func (m member) authoriseRequest(_ context.Context, request *http.Request) error {
	request.Header.Set("Authorization", "Bearer "+m.accessToken)
	return nil
}

func (d *demo) createOrganisation(ctx context.Context) error {
	user, err := d.signUp(ctx, GetLoginEmail(api.RoleAdmin))
	if err != nil {
		return err
	}
	response, err := d.client.CreateOrganisationWithResponse(ctx, api.NewOrganisationInput{
		RequestID: ids.New(), Name: "Fernhill Foods", MemberName: namesByRole[api.RoleAdmin],
	}, user.authoriseRequest)
	if err != nil {
		return err
	}
	d.logins[api.RoleAdmin], err = d.signIn(ctx, user.userID, response.JSON201.Profile)
	return err
}

// listStaff returns everyone but the admin. A site's last manager in the list handles its issues.
func (d *demo) listStaff() []person {
	workerSites := d.filterSites(func(s *site) bool { return s.name == homeStoreName || s.isDepot() })
	staff := []person{
		{namesByRole[api.RoleExecutive], api.RoleExecutive, nil},
		{namesByRole[api.RoleManager], api.RoleManager, d.sites},
		{namesByRole[api.RoleAuditor], api.RoleAuditor, d.filterSites((*site).isDomestic)},
		{namesByRole[api.RoleWorker], api.RoleWorker, workerSites},
		{"Femke Jansen", api.RoleManager, d.filterSites(func(s *site) bool { return s.timeZone == zoneAmsterdam })},
		{"Marcus Bell", api.RoleManager, d.filterSites(func(s *site) bool { return s.timeZone == zoneNewYork })},
		{"Ingrid Sørensen", api.RoleAuditor, d.filterSites((*site).isOverseas)},
	}
	for _, workplace := range d.sites {
		for _, name := range workplace.workerNames {
			staff = append(staff, person{name, api.RoleWorker, []*site{workplace}})
		}
	}
	return staff
}

func (d *demo) createMembers(ctx context.Context) error {
	for _, person := range d.listStaff() {
		member, err := d.createMember(ctx, person)
		if err != nil {
			return fmt.Errorf("create member %q: %w", person.name, err)
		}
		if person.isLogin() {
			d.logins[person.role] = member
		}
		for _, site := range person.sites {
			switch person.role {
			case api.RoleManager:
				site.manager = member
			case api.RoleAuditor:
				site.auditor = member
			default:
				site.workers = append(site.workers, member)
			}
		}
	}
	return nil
}

func (d *demo) createMember(ctx context.Context, person person) (member, error) {
	inviteID, err := d.invitePerson(ctx, person)
	if err != nil {
		return member{}, err
	}
	user, err := d.signUp(ctx, person.getEmail())
	if err != nil {
		return member{}, err
	}
	input := api.AcceptInviteInput{InviteID: &inviteID}
	response, err := d.client.AcceptInviteWithResponse(ctx, input, user.authoriseRequest)
	if err != nil {
		return member{}, err
	}
	return d.signIn(ctx, user.userID, response.JSON200.Profile)
}

func (d *demo) invitePerson(ctx context.Context, person person) (uuid.UUID, error) {
	response, err := d.client.CreateInviteWithResponse(ctx, api.InviteInput{
		Email: person.getEmail(), Name: person.name, Role: person.role, SiteIds: listSiteIDs(person.sites),
	}, d.logins[api.RoleAdmin].authoriseRequest)
	if err != nil {
		return uuid.Nil, err
	}
	return response.JSON201.ID, nil
}

// signUp returns a new user who has no membership yet.
func (d *demo) signUp(ctx context.Context, email string) (member, error) {
	user, err := database.New(d.dependencies.Pool).UpsertUser(ctx,
		database.UpsertUserParams{ID: ids.New(), Email: email, Now: d.clock.Now()})
	if err != nil {
		return member{}, fmt.Errorf("create user %s: %w", email, err)
	}
	return d.signIn(ctx, user.ID, nil)
}

// signIn issues the token at endTime, so that it does not expire while the history is replayed.
func (d *demo) signIn(ctx context.Context, userID uuid.UUID, profile *api.Profile) (member, error) {
	signedIn := member{userID: userID}
	var memberID *uuid.UUID
	if profile != nil {
		signedIn.id, signedIn.name, memberID = profile.MemberID, profile.Name, &profile.MemberID
	}
	sessions := auth.Sessions{Secret: d.config.Secret, Clock: fake.NewFrozenClock(d.endTime)}
	session, err := sessions.CreateSession(ctx, database.New(d.dependencies.Pool), userID, memberID)
	signedIn.accessToken = session.AccessToken
	return signedIn, err
}

// planAdministration leaves one invite pending, and only the latest notifications unread.
func (d *demo) planAdministration() {
	d.planEvent(d.endTime.Add(-2*day), func(ctx context.Context) error {
		_, err := d.invitePerson(ctx, person{"Nadia Rahman", api.RoleWorker, d.sites[:1]})
		return err
	})
	for _, login := range d.logins {
		d.planEvent(d.endTime.Add(-12*time.Hour), func(ctx context.Context) error {
			input := api.NotificationReadInput{All: true}
			_, err := d.client.MarkNotificationsReadWithResponse(ctx, input, login.authoriseRequest)
			return err
		})
	}
}
