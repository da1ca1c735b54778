package seed

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"roundmark/server/internal/api"
	"roundmark/server/internal/clock"
	"roundmark/server/internal/database"
)

const (
	tuesday = 2
	friday  = 5
)

// createSchedules names the assignees of shared work too. "Everyone at the site" would fill the Home
// of the manager and auditor logins with the daily checks of all their sites.
func (d *demo) createSchedules(ctx context.Context) error {
	for _, input := range slices.Concat(d.listStoreSchedules(), d.listDepotSchedules(), d.listAuditSchedules()) {
		input.StartDate.Time = clock.GetLater(input.StartDate.Time, d.clock.Now().Add(day))
		_, err := d.client.CreateScheduleWithResponse(ctx, input, d.logins[api.RoleManager].authoriseRequest)
		if err != nil {
			return err
		}
	}
	return nil
}

// listStoreSchedules gives each daily check a window, so that missed ones leave Home.
func (d *demo) listStoreSchedules() []api.ScheduleInput {
	stores := d.filterSites((*site).isStore)
	var workerIDs, fireMarshalIDs []uuid.UUID
	for _, store := range stores {
		workerIDs = append(workerIDs, listMemberIDs(store.workers...)...)
		fireMarshalIDs = append(fireMarshalIDs, store.workers[0].id)
	}
	buildDailyInput := func(key api.StarterKey, minutesBefore, minutesAfter int, dueTimes ...string) api.ScheduleInput {
		return api.ScheduleInput{
			TemplateID: d.templates[key].Summary.ID, SiteIds: listSiteIDs(stores), AssigneeIds: workerIDs,
			Shared: true, Recurrence: api.RecurrenceDaily, DueTimes: dueTimes,
			WindowBeforeMinutes: &minutesBefore, WindowAfterMinutes: &minutesAfter,
		}
	}
	// Rolling these two out later almost halves the number of runs, and so the time to seed.
	fridgeLog := buildDailyInput(api.StarterKeyFridgeFreezerLog, 120, 120, "11:00", "17:00")
	fridgeLog.StartDate.Time = d.endTime.Add(-31 * day)
	closing := buildDailyInput(api.StarterKeyStoreClosing, 120, 120, "22:00")
	closing.StartDate.Time = d.endTime.Add(-14 * day)
	return []api.ScheduleInput{
		buildDailyInput(api.StarterKeyStoreOpening, 120, 180, "08:00"),
		fridgeLog,
		closing,
		d.buildWeeklyInput(api.StarterKeyFireSafetyWalk, stores, fireMarshalIDs, friday, "15:00"),
	}
}

// listDepotSchedules keeps the forklift check open from midnight to midnight, so that the worker
// login has something to start at any hour.
func (d *demo) listDepotSchedules() []api.ScheduleInput {
	depots := d.filterSites((*site).isDepot)
	return []api.ScheduleInput{
		{
			TemplateID: d.templates[api.StarterKeyForkliftPreUse].Summary.ID, SiteIds: listSiteIDs(depots),
			AssigneeIds: listMemberIDs(depots[0].workers...), Recurrence: api.RecurrenceDaily, DueTimes: []string{"14:00"},
			WindowBeforeMinutes: new(14 * 60), WindowAfterMinutes: new(10 * 60),
		},
		d.buildWeeklyInput(api.StarterKeyFireSafetyWalk, depots, listMemberIDs(depots[0].manager), tuesday, "12:00"),
	}
}

// listAuditSchedules sends the auditor login to one of the seven domestic stores on each weekday.
func (d *demo) listAuditSchedules() []api.ScheduleInput {
	var inputs []api.ScheduleInput
	for index, store := range d.filterSites(func(s *site) bool { return s.isStore() && s.isDomestic() }) {
		inputs = append(inputs, d.buildWeeklyInput(
			api.StarterKeyFoodHygieneAudit, []*site{store}, listMemberIDs(store.auditor), index+1, "17:00"))
	}
	return inputs
}

func (d *demo) buildWeeklyInput(
	key api.StarterKey, sites []*site, assigneeIDs []uuid.UUID, weekday int, dueTime string,
) api.ScheduleInput {
	return api.ScheduleInput{
		TemplateID: d.templates[key].Summary.ID, SiteIds: listSiteIDs(sites), AssigneeIds: assigneeIDs,
		Recurrence: api.RecurrenceWeekly, Weekdays: []int{weekday}, DueTimes: []string{dueTime},
	}
}

func listMemberIDs(members ...member) []uuid.UUID {
	return database.MapRows(members, func(member member) uuid.UUID { return member.id })
}
