package fakeapi

import (
	"bytes"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/apperror"
	"roundmark/server/internal/database"
	"roundmark/server/internal/runs"
	"roundmark/server/internal/templates"
)

// table holds rows by ID.
type table[Row any] map[uuid.UUID]Row

// getRow returns a 404 error with notFoundCode for an unknown id.
func (t table[Row]) getRow(id uuid.UUID, notFoundCode string) (Row, error) {
	row, isStored := t[id]
	if !isStored {
		return row, apperror.NewNotFoundError(notFoundCode, "record %s does not exist", id)
	}
	return row, nil
}

// listRows returns all rows, ordered by ID. The result is never nil.
func (t table[Row]) listRows() []Row {
	ids := slices.SortedFunc(maps.Keys(t), func(first, second uuid.UUID) int {
		return bytes.Compare(first[:], second[:])
	})
	return database.MapRows(ids, func(id uuid.UUID) Row { return t[id] })
}

// selectRows returns the rows of listRows for which isSelected is true.
func (t table[Row]) selectRows(isSelected func(Row) bool) []Row {
	return slices.DeleteFunc(t.listRows(), func(row Row) bool { return !isSelected(row) })
}

type storedRun struct {
	database.Run
	answers runs.AnswersByStep
	// entries holds the first audit entry of each edit and submission.
	entries table[database.AuditLog]
	report  *database.Report
}

type store struct {
	members     table[access.Member]
	sites       table[database.Site]
	versions    table[*templates.Version]
	assignments table[*database.Assignment]
	runs        table[*storedRun]
	photos      table[database.Photo]
	issues      table[api.Issue]

	// isApplied holds the IDs of the stored comments and status changes.
	isApplied               map[uuid.UUID]bool
	reopenTimesByIssue      map[uuid.UUID]*time.Time
	resolveTimesByIssue     map[uuid.UUID]*time.Time
	trainingReadsByMember   map[uuid.UUID][]api.TrainingRead
	notificationsByMember   map[uuid.UUID][]api.Notification
	memberIDsByAccessToken  map[string]uuid.UUID
	memberIDsByRefreshToken map[string]uuid.UUID
}

func newStore() *store {
	return &store{
		members:                 table[access.Member]{},
		sites:                   table[database.Site]{},
		versions:                table[*templates.Version]{},
		assignments:             table[*database.Assignment]{},
		runs:                    table[*storedRun]{},
		photos:                  table[database.Photo]{},
		issues:                  table[api.Issue]{},
		isApplied:               map[uuid.UUID]bool{},
		reopenTimesByIssue:      map[uuid.UUID]*time.Time{},
		resolveTimesByIssue:     map[uuid.UUID]*time.Time{},
		trainingReadsByMember:   map[uuid.UUID][]api.TrainingRead{},
		notificationsByMember:   map[uuid.UUID][]api.Notification{},
		memberIDsByAccessToken:  map[string]uuid.UUID{},
		memberIDsByRefreshToken: map[string]uuid.UUID{},
	}
}

// getOrganisationSite returns the one site of an existing organisation.
func (s *store) getOrganisationSite(orgID uuid.UUID) database.Site {
	return s.sites.selectRows(func(site database.Site) bool { return site.OrgID == orgID })[0]
}

// checkSites refuses an unknown site, and one that member cannot access.
func (s *store) checkSites(member access.Member, siteIDs ...uuid.UUID) error {
	for _, siteID := range siteIDs {
		site, err := s.sites.getRow(siteID, "site_not_found")
		if err != nil {
			return err
		}
		if err := member.CheckSite(site.OrgID, site.ID); err != nil {
			return err
		}
	}
	return nil
}
