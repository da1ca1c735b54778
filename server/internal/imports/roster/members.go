package roster

import (
	"cmp"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/imports/columns"
	"roundmark/server/internal/imports/document"
	"roundmark/server/internal/mail"
	"roundmark/server/internal/organisations"
)

var allSitesTerms = columns.NewVocabulary(`all, all sites`)

// MemberSheet is a sheet with one person in each row.
type MemberSheet struct {
	sheet
}

// OrganisationState is what a MemberSheet is compared with.
type OrganisationState struct {
	Sites          []database.Site
	Members        []database.MemberDetail
	PendingInvites []database.Invite
	// AdminID is the member who runs the import.
	AdminID uuid.UUID
	Now     time.Time
}

// MemberPlan holds the writes that import a MemberSheet.
type MemberPlan struct {
	Result        api.ImportResult
	NewInvites    []api.InviteInput
	InviteChanges []organisations.InviteChange
	MemberChanges []organisations.MemberChange
}

// person is the stored state of one email address. Both IDs are zero if it needs a new invite.
type person struct {
	api.MemberInput
	memberID, inviteID uuid.UUID
	isDeactivated      bool
}

type memberPlanner struct {
	MemberSheet
	sites         siteIndex
	peopleByEmail map[string]person
	adminID       uuid.UUID
	emails        keyRegistry
	plan          MemberPlan
}

// SelectMemberSheet finds the members in source.
func SelectMemberSheet(source document.Document, choices columns.Choices) (MemberSheet, error) {
	selected, err := selectSheet(memberSchema, source, choices)
	return MemberSheet{sheet: selected}, err
}

// PlanImport matches the rows to members and invites by email. An empty cell keeps the stored value.
func (s MemberSheet) PlanImport(state OrganisationState) MemberPlan {
	planner := &memberPlanner{
		MemberSheet:   s,
		sites:         newSiteIndex(state.Sites),
		peopleByEmail: indexPeople(state),
		adminID:       state.AdminID,
		emails:        keyRegistry{},
	}
	planner.plan.Result = s.planRows(planner.planRow)
	return planner.plan
}

func indexPeople(state OrganisationState) map[string]person {
	peopleByEmail := make(map[string]person, len(state.Members)+len(state.PendingInvites))
	for _, invite := range state.PendingInvites {
		invitee := person{
			MemberInput: api.MemberInput{Name: invite.Name, Role: api.Role(invite.Role), SiteIds: sortIDs(invite.SiteIds)},
		}
		if invite.ExpiresAt.After(state.Now) {
			invitee.inviteID = invite.ID
		}
		peopleByEmail[invite.Email] = invitee
	}
	for _, member := range state.Members {
		peopleByEmail[member.Email] = person{
			MemberInput:   api.MemberInput{Name: member.Name, Role: api.Role(member.Role), SiteIds: sortIDs(member.SiteIds)},
			memberID:      member.ID,
			isDeactivated: !member.Active,
		}
	}
	return peopleByEmail
}

func (p *memberPlanner) planRow(row document.Row) (api.ImportChange, *api.ImportRowError) {
	email, rowError := p.readEmail(row)
	if rowError != nil {
		return api.ImportChange{}, rowError
	}
	stored := p.peopleByEmail[email]
	if stored.isDeactivated {
		return api.ImportChange{}, newRowError(api.ImportRowErrorCodeMemberDeactivated, api.ColumnMeaningEmail, email)
	}
	input, rowError := p.readMember(row, stored)
	if rowError != nil {
		return api.ImportChange{}, rowError
	}

	change := api.ImportChange{Action: api.ImportChangeActionUpdate, Key: email, Name: input.Name}
	if stored.memberID == uuid.Nil && stored.inviteID == uuid.Nil {
		change.Action, stored = api.ImportChangeActionCreate, person{}
	}
	p.addFieldChanges(&change, stored.MemberInput, input)
	if len(change.Fields) > 0 {
		p.plan.addWrite(email, stored, input)
	}
	return change, nil
}

func (p *memberPlanner) readEmail(row document.Row) (string, *api.ImportRowError) {
	text := p.mapping.GetLine(row, api.ColumnMeaningEmail)
	if rowError := checkText(api.ColumnMeaningEmail, text, maxEmailLength); rowError != nil {
		return "", rowError
	}
	email, err := mail.NormaliseAddress(strings.TrimPrefix(text, "mailto:"))
	if err != nil {
		return "", newRowError(api.ImportRowErrorCodeEmailInvalid, api.ColumnMeaningEmail, text)
	}
	return email, p.emails.registerKey(email, row.Number, api.ColumnMeaningEmail, text)
}

// readMember returns the name, role and sites that the person of row will have.
func (p *memberPlanner) readMember(row document.Row, stored person) (api.MemberInput, *api.ImportRowError) {
	input := stored.MemberInput
	input.Name, input.Role = cmp.Or(p.readName(row), stored.Name), cmp.Or(stored.Role, api.RoleWorker)
	rowError := checkText(api.ColumnMeaningName, input.Name, maxNameLength)
	if rowError != nil {
		return input, rowError
	}
	if text := p.mapping.GetLine(row, api.ColumnMeaningRole); text != "" {
		role, found := columns.FindKey(termsByRole, text)
		if !found {
			return input, newRowError(api.ImportRowErrorCodeRoleUnknown, api.ColumnMeaningRole, text)
		}
		if stored.memberID == p.adminID && role != stored.Role {
			return input, newRowError(api.ImportRowErrorCodeOwnRole, api.ColumnMeaningRole, text)
		}
		input.Role = role
	}
	sitesText := p.mapping.GetValue(row, api.ColumnMeaningSites)
	isImpliedByRole := allSitesTerms.Contains(sitesText) && access.Member{Role: input.Role}.HasAllSites()
	if sitesText != "" && !isImpliedByRole {
		input.SiteIds, rowError = p.sites.resolveSites(sitesText)
	}
	return input, rowError
}

// readName joins the name columns. In several languages the word for "name" also means the first
// or the last name, as in "Vorname, Name" and "Nombre, Apellidos".
func (p *memberPlanner) readName(row document.Row) string {
	name := p.mapping.GetLine(row, api.ColumnMeaningName)
	firstName := p.mapping.GetLine(row, api.ColumnMeaningFirstName)
	lastName := p.mapping.GetLine(row, api.ColumnMeaningLastName)
	hasBothParts := firstName != "" && lastName != ""
	if name == "" || !hasBothParts && !strings.Contains(" "+name+" ", " "+firstName+lastName+" ") {
		name = firstName + " " + name + " " + lastName
	}
	return organisations.NormaliseName(name)
}

func (p *memberPlanner) addFieldChanges(change *api.ImportChange, from, to api.MemberInput) {
	addFieldChange(change, api.ColumnMeaningName, from.Name, to.Name)
	addFieldChange(change, api.ColumnMeaningRole, string(from.Role), string(to.Role))
	if !slices.Equal(from.SiteIds, to.SiteIds) {
		change.Fields = append(change.Fields, api.ImportFieldChange{
			Column: api.ColumnMeaningSites, From: p.sites.joinNames(from.SiteIds), To: p.sites.joinNames(to.SiteIds),
		})
	}
}

func (p *MemberPlan) addWrite(email string, stored person, input api.MemberInput) {
	switch {
	case stored.memberID != uuid.Nil:
		p.MemberChanges = append(p.MemberChanges, organisations.MemberChange{
			ID: stored.memberID, Name: &input.Name, Role: &input.Role, SiteIDs: &input.SiteIds,
		})
	case stored.inviteID != uuid.Nil:
		p.InviteChanges = append(p.InviteChanges, organisations.InviteChange{ID: stored.inviteID, Input: input})
	default:
		p.NewInvites = append(p.NewInvites,
			api.InviteInput{Email: email, Name: input.Name, Role: input.Role, SiteIds: input.SiteIds})
	}
}
