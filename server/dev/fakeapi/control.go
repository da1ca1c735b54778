package fakeapi

import (
	"crypto/rand"
	"encoding/json"
	"net/http"
	"time"

	"github.com/google/uuid"

	"roundmark/server/dev/fake"
	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/database"
	"roundmark/server/internal/ids"
	"roundmark/server/internal/templates"
	"roundmark/server/internal/timezone"
)

// OrganisationInput is the body of POST /control/organisations.
type OrganisationInput struct {
	// Roles holds the role of each member to create.
	Roles []api.Role `json:"roles"`
}

// Organisation is a new organisation's site, and a session for each member in the order of Roles.
type Organisation struct {
	Site     api.Site      `json:"site"`
	Sessions []api.Session `json:"sessions"`
}

// TemplateVersionInput is the body of POST /control/template-versions.
type TemplateVersionInput struct {
	// SiteID selects the organisation.
	SiteID  uuid.UUID           `json:"siteId"`
	Content api.TemplateContent `json:"content"`
}

// AssignmentInput is the body of POST /control/assignments.
type AssignmentInput struct {
	TemplateVersionID uuid.UUID `json:"templateVersionId"`
	// AssigneeID is nil for an assignment that everyone at the site shares.
	AssigneeID *uuid.UUID `json:"assigneeId"`
	DueAt      time.Time  `json:"dueAt"`
}

// RunReference is the body and the response of POST /control/delete-run.
type RunReference struct {
	RunID uuid.UUID `json:"runId"`
}

func (h *handler) registerControlRoutes(mux *http.ServeMux) {
	mux.Handle("POST /control/organisations", handleControl(h, h.createOrganisation))
	mux.Handle("POST /control/template-versions", handleControl(h, h.createTemplateVersion))
	mux.Handle("POST /control/assignments", handleControl(h, h.createAssignment))
	mux.Handle("POST /control/delete-run", handleControl(h, h.deleteRun))
	mux.Handle("POST /control/sessions", handleControl(h, h.createSession))
	mux.Handle("POST /control/expire-access-tokens", handleControl(h, h.expireAccessTokens))
	mux.Handle("POST /control/revoke-sessions", handleControl(h, h.revokeSessions))
	mux.HandleFunc("POST /control/faults", func(w http.ResponseWriter, r *http.Request) {
		h.faults.Load().HandleAddFault(w, r)
	})
	mux.HandleFunc("DELETE /control/faults", func(w http.ResponseWriter, _ *http.Request) {
		h.faults.Store(&fake.Faults{})
		w.WriteHeader(http.StatusNoContent)
	})
}

// handleControl calls changeStore with the request's JSON body and responds with its result.
func handleControl[Input, Output any](h *handler, changeStore func(Input) (Output, error)) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		var input Input
		if err := json.NewDecoder(r.Body).Decode(&input); err != nil {
			writeRequestProblem(w, r, err)
			return
		}
		h.mutex.Lock()
		defer h.mutex.Unlock()
		output, err := changeStore(input)
		if err != nil {
			writeProblem(w, r, err)
			return
		}
		writeJSON(w, http.StatusOK, "application/json", output)
	}
}

func (s *store) createOrganisation(input OrganisationInput) (Organisation, error) {
	site := database.Site{ID: ids.New(), OrgID: ids.New(), Name: "Site A", Code: "A", TimeZone: "UTC", Active: true}
	s.sites[site.ID] = site
	sessions := database.MapRows(input.Roles, func(role api.Role) api.Session {
		member := access.Member{
			ID: ids.New(), OrgID: site.OrgID, OrganisationName: "Test Organisation",
			Name: "Test " + string(role), Role: role, SiteIDs: []uuid.UUID{site.ID},
		}
		s.members[member.ID] = member
		return s.issueTokens(member, rand.Text())
	})
	return Organisation{Site: toAPISite(site), Sessions: sessions}, nil
}

func (h *handler) createTemplateVersion(input TemplateVersionInput) (api.TemplateVersion, error) {
	site, err := h.sites.getRow(input.SiteID, "site_not_found")
	if err != nil {
		return api.TemplateVersion{}, err
	}
	version := &templates.Version{OrgID: site.OrgID, StepsByID: map[uuid.UUID]*api.Step{}}
	version.TemplateVersion = api.TemplateVersion{
		ID: ids.New(), TemplateID: ids.New(), Version: 1, PublishedAt: h.clock.Now(), Content: input.Content,
	}
	for step := range templates.IterateSteps(input.Content) {
		version.StepsByID[step.ID] = step
	}
	h.versions[version.ID] = version
	return version.TemplateVersion, nil
}

func (s *store) createAssignment(input AssignmentInput) (api.Assignment, error) {
	version, err := s.versions.getRow(input.TemplateVersionID, "not_found")
	if err != nil {
		return api.Assignment{}, err
	}
	assignment := &database.Assignment{
		ID:                ids.New(),
		OrgID:             version.OrgID,
		TemplateID:        version.TemplateID,
		TemplateVersionID: version.ID,
		SiteID:            s.getOrganisationSite(version.OrgID).ID,
		AssigneeID:        input.AssigneeID,
		DueAt:             input.DueAt,
		DueDate:           timezone.GetLocalDate(input.DueAt, time.UTC),
	}
	s.assignments[assignment.ID] = assignment
	return s.toAPIAssignment(assignment), nil
}

// deleteRun removes a run and its photos, as restoring a backup from before its start would.
func (s *store) deleteRun(input RunReference) (RunReference, error) {
	for _, photo := range s.listRunPhotos(input.RunID) {
		delete(s.photos, photo.ID)
	}
	delete(s.runs, input.RunID)
	if assignment, isAssigned := s.assignments[input.RunID]; isAssigned {
		assignment.StartedAt, assignment.CompletedAt, assignment.ScoreTenths = nil, nil, nil
	}
	return input, nil
}
