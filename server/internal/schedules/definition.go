package schedules

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/assignments"
	"roundmark/server/internal/database"
	"roundmark/server/internal/timezone"
)

// sharedAssigneeID stands for the absent assignee of a shared assignment.
var sharedAssigneeID = uuid.Nil

// definition is a schedule with its assignees and all or some of its sites.
type definition struct {
	schedule    database.Schedule
	sites       []database.Site
	assigneeIDs []uuid.UUID
	// previousSiteIDs lists the schedule's sites before the edit that is being saved.
	previousSiteIDs []uuid.UUID
	// allowsOverdue is set while a manager saves the schedule. Only then is a one-off schedule
	// generated after its due time, so that joining a site never brings old work with it.
	allowsOverdue bool
	// extendedHorizon, if later than the usual horizon, is the last date to generate.
	extendedHorizon time.Time
}

// siteTarget is what a schedule requires at one site: an assignment per occurrence and assignee.
type siteTarget struct {
	site     database.Site
	location *time.Location
	// occurrences lists those to generate now.
	occurrences []occurrence
	// assigneeIDs holds only sharedAssigneeID for a shared schedule. It is empty if nobody
	// that the schedule is for can access the site.
	assigneeIDs []uuid.UUID
	// assignableIDs lists every member who can be given work at the site.
	assignableIDs []uuid.UUID
}

// siteFilter selects all sites of a schedule, or those in siteIDs.
type siteFilter struct {
	allSites bool
	siteIDs  []uuid.UUID
}

func loadDefinition(
	ctx context.Context, queries *database.Queries, schedule database.Schedule, filter siteFilter,
) (definition, error) {
	sites, err := queries.ListScheduleSites(ctx, database.ListScheduleSitesParams{
		ScheduleID: schedule.ID, AllSites: filter.allSites, SiteIds: filter.siteIDs,
	})
	if err != nil {
		return definition{}, fmt.Errorf("list sites of schedule %s: %w", schedule.ID, err)
	}
	assignees, err := queries.ListScheduleAssignees(ctx, schedule.ID)
	if err != nil {
		return definition{}, fmt.Errorf("list assignees of schedule %s: %w", schedule.ID, err)
	}
	assigneeIDs := database.MapRows(assignees, func(row database.ListScheduleAssigneesRow) uuid.UUID { return row.ID })
	return definition{schedule: schedule, sites: sites, assigneeIDs: assigneeIDs}, nil
}

func (d definition) listSiteIDs() []uuid.UUID {
	return database.MapRows(d.sites, func(site database.Site) uuid.UUID { return site.ID })
}

// loadTargets returns what the schedule requires at now at each of its active sites.
func (d definition) loadTargets(ctx context.Context, queries *database.Queries, now time.Time) ([]siteTarget, error) {
	members, err := queries.ListAssignableMembersBySite(ctx, d.listSiteIDs())
	if err != nil {
		return nil, fmt.Errorf("list assignable members: %w", err)
	}
	namedIDs := buildSet(d.assigneeIDs)
	isForEveryone := d.schedule.Shared && len(d.assigneeIDs) == 0
	assignableIDsBySite, assigneeIDsBySite := map[uuid.UUID][]uuid.UUID{}, map[uuid.UUID][]uuid.UUID{}
	for _, member := range members {
		assignableIDsBySite[member.SiteID] = append(assignableIDsBySite[member.SiteID], member.MemberID)
		if namedIDs[member.MemberID] || (isForEveryone && member.IsSiteMember) {
			assigneeIDsBySite[member.SiteID] = append(assigneeIDsBySite[member.SiteID], member.MemberID)
		}
	}

	var targets []siteTarget
	occurrencesByZone := map[string][]occurrence{}
	for _, site := range d.sites {
		if !site.Active {
			continue
		}
		location, err := timezone.LoadLocation(site.TimeZone)
		if err != nil {
			return nil, err
		}
		if _, found := occurrencesByZone[site.TimeZone]; !found {
			occurrencesByZone[site.TimeZone] = d.listOccurrencesToGenerate(location, now)
		}
		target := siteTarget{
			site:          site,
			location:      location,
			occurrences:   occurrencesByZone[site.TimeZone],
			assigneeIDs:   assigneeIDsBySite[site.ID],
			assignableIDs: assignableIDsBySite[site.ID],
		}
		if d.schedule.Shared && len(target.assigneeIDs) > 0 {
			target.assigneeIDs = []uuid.UUID{sharedAssigneeID}
		}
		targets = append(targets, target)
	}
	return targets, nil
}

// listOccurrencesToGenerate returns the occurrences up to the horizon. A one-off schedule has no horizon.
func (d definition) listOccurrencesToGenerate(location *time.Location, now time.Time) []occurrence {
	firstDate := timezone.GetLocalDate(now, location)
	lastDate := firstDate.AddDate(0, 0, assignments.HorizonDayCount)
	if d.extendedHorizon.After(lastDate) {
		lastDate = d.extendedHorizon
	}
	if isOneOff(d.schedule) {
		firstDate, lastDate = d.schedule.StartDate, d.schedule.StartDate
	}
	return slices.DeleteFunc(listOccurrences(d.schedule, location, firstDate, lastDate), func(due occurrence) bool {
		return !d.canIssue(due.dueAt, now)
	})
}

// canIssue reports whether an assignment due at dueAt may still be issued at now.
func (d definition) canIssue(dueAt, now time.Time) bool {
	return !dueAt.Before(now) || (isOneOff(d.schedule) && d.allowsOverdue)
}
