package seed

import (
	"context"
	"time"

	"roundmark/server/internal/api"
	"roundmark/server/internal/ids"
)

// report is an issue that a worker raises outside a checklist.
type report struct {
	siteName    string
	daysAgo     int
	severity    api.Severity
	finalStatus api.IssueStatus
	title       string
	description string
	renderPhoto renderer
	// instruction is the manager's comment to the owner. Without one the issue stays unassigned.
	instruction string
	remedy      remedy
}

var reports = []report{
	{
		siteName: homeStoreName, daysAgo: 1, severity: api.SeverityMedium, finalStatus: api.IssueStatusOpen,
		title:       "Roof leak by the entrance",
		description: "Drips onto the floor when it rains. A warning sign is out.",
		renderPhoto: renderSpill,
		instruction: "The landlord is sending a roofer. Please check the floor every hour until then.",
		remedy:      remedy{maxDuration: 4 * day},
	},
	{
		siteName: homeStoreName, daysAgo: 4, severity: api.SeverityHigh, finalStatus: api.IssueStatusInProgress,
		title:       "Drinks chiller door will not stay shut",
		description: "The seal has come away at the bottom corner and the door swings open.",
		renderPhoto: renderTornSeal,
		instruction: "Move the fresh juice to the dairy fridge and order a seal today.",
		remedy:      remedy{progress: "Juice moved. The seal is on back order.", maxDuration: 2 * day},
	},
	{
		siteName: depotName, daysAgo: 3, severity: api.SeverityHigh, finalStatus: api.IssueStatusResolved,
		title:       "Racking upright bent in aisle 4",
		description: "Looks like a fork strike at about knee height, bay 4C.",
		instruction: "Cordon off the bay and unload it before anything else.",
		remedy:      buildQuickFix("Bay unloaded. The installer has replaced the upright and fitted a guard."),
	},
	{
		siteName: "Station Road", daysAgo: 1, severity: api.SeverityCritical, finalStatus: api.IssueStatusOpen,
		title:       "Deliveries keep blocking the rear fire exit",
		description: "The unit next door stacked boxes against our exit again. We moved them, the third time this week.",
		renderPhoto: renderBlockedExit,
	},
	{
		siteName: "Mill Lane", daysAgo: 7, severity: api.SeverityLow, finalStatus: api.IssueStatusVerified,
		title:       "Entrance mat is curling at the edge",
		description: "A customer's trolley caught on it. Nobody was hurt.",
		instruction: "There is a spare mat in the stockroom.",
		remedy:      buildQuickFix("Swapped for the spare mat."),
	},
	{
		siteName: "Utrecht Centraal", daysAgo: 19, severity: api.SeverityMedium, finalStatus: api.IssueStatusVerified,
		title:       "Front shutter sticks halfway",
		description: "It takes two people to pull it down at closing.",
		instruction: "Do not force it. Call the shutter company.",
		remedy:      buildRepair("Engineer booked.", "Guide rail straightened and greased."),
	},
	{
		siteName: "Boston Seaport", daysAgo: 36, severity: api.SeverityMedium, finalStatus: api.IssueStatusInProgress,
		title:       "Loading dock light is out",
		description: "Early deliveries are being unloaded in the dark.",
		instruction: "Use the portable floodlight and raise it with the building manager.",
		remedy:      remedy{progress: "Reported to the building manager. No date yet.", maxDuration: 10 * day},
	},
}

func (s *site) planReportedIssues() {
	for _, report := range reports {
		if report.siteName != s.name {
			continue
		}
		if reportedAt := s.sampleMorning(report.daysAgo); reportedAt.After(s.clock.Now()) {
			s.planEvent(reportedAt, func(ctx context.Context) error { return s.reportIssue(ctx, report) })
		}
	}
}

func (s *site) reportIssue(ctx context.Context, report report) error {
	photos, err := takePhotos(report.renderPhoto, nil, s.clock.Now())
	if err != nil {
		return err
	}
	input := api.IssueInput{
		ID: ids.New(), SiteID: s.id, Title: report.title, Description: report.description, Severity: report.severity,
		CreatedAt: s.clock.Now(), Photos: listPhotoRecords(photos),
	}
	if report.instruction != "" {
		plan := issuePlan{remedy: report.remedy, id: input.ID, owner: s.workers[0], finalStatus: report.finalStatus}
		s.planInstruction(plan, report.instruction)
	}
	return s.pushItem(ctx, s.workers[len(s.workers)-1], api.PushItem{Issue: &input}, photos...)
}

func (s *site) planInstruction(plan issuePlan, text string) {
	s.planEvent(s.sampleWorkingTime(10*time.Minute, time.Hour), func(ctx context.Context) error {
		if err := s.assignIssue(ctx, plan); err != nil {
			return err
		}
		comment := api.CommentInput{
			ID: ids.New(), IssueID: plan.id, Text: text, CreatedAt: s.clock.Now(), Photos: []api.PhotoInput{},
		}
		return s.pushItem(ctx, s.manager, api.PushItem{Comment: &comment})
	})
}
