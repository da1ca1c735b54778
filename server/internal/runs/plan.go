package runs

import (
	"encoding/hex"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"roundmark/server/internal/access"
	"roundmark/server/internal/api"
	"roundmark/server/internal/auditlog"
	"roundmark/server/internal/clock"
	"roundmark/server/internal/database"
	"roundmark/server/internal/issues"
	"roundmark/server/internal/scoring"
	"roundmark/server/internal/templates"
	"roundmark/server/internal/timezone"
)

// Push is a pushed run together with everything stored that the rules read.
type Push struct {
	Input  api.RunInput
	Member access.Member
	Clock  clock.Device

	Site    database.Site
	Version *templates.Version
	// Assignment is the one with the run's ID, or nil.
	Assignment         *database.Assignment
	IsSharedWithMember bool
	// WasSiteMember is true for a current or past member of Site.
	WasSiteMember      bool
	IsTemplateArchived bool

	// StoredRun is nil for the run's first push.
	StoredRun     *database.Run
	StoredAnswers AnswersByStep
	StoredPhotos  []database.Photo
	// LoggedEntries holds the first audit entry of each replayed edit or submission, by its ID.
	LoggedEntries map[uuid.UUID]database.AuditLog
}

// Changes lists what a push writes. It is empty for a replay.
type Changes struct {
	// Run is nil when the run stays as it is.
	Run *database.Run
	// Answers holds the rows to insert or replace.
	Answers []database.Answer
	// Photos holds the records that are new or newly deleted.
	Photos []database.Photo
	// Completion is set when the push completes the run.
	Completion     *Completion
	Entries        []auditlog.Entry
	Failures       []issues.Failure
	ClearedStepIDs []uuid.UUID
	// IsAfterCompletion is true for new work on a run that was already completed.
	IsAfterCompletion bool
}

// Completion holds a run's digest and the audit entry that records it.
type Completion struct {
	Digest []byte
	Entry  auditlog.Entry
}

// PlanChanges authorises and validates the push and decides what it changes. It is pure.
func (p *Push) PlanChanges() (Changes, error) {
	if err := p.checkAccess(); err != nil {
		return Changes{}, err
	}
	if err := p.validateAnswers(); err != nil {
		return Changes{}, err
	}
	photos, err := p.mergePhotos()
	if err != nil {
		return Changes{}, err
	}
	edits, err := p.resolveEdits()
	if err != nil {
		return Changes{}, err
	}
	hasNewEdit := slices.ContainsFunc(edits, func(edit edit) bool { return edit.isNew })
	switch {
	case !hasNewEdit && len(photos.changed) == 0 && !p.hasNewSubmission():
		return Changes{}, nil
	case p.isCompleted():
		return p.planAfterCompletion(edits, photos), nil
	default:
		return p.planProgress(edits, photos)
	}
}

func (p *Push) isCompleted() bool {
	return p.StoredRun != nil && p.StoredRun.CompletedAt != nil
}

func (p *Push) hasNewSubmission() bool {
	if p.Input.Submission == nil || !p.isCompleted() {
		return p.Input.Submission != nil
	}
	_, isLogged := p.LoggedEntries[p.Input.Submission.ID]
	storedID := p.StoredRun.SubmissionID
	return !isLogged && (storedID == nil || *storedID != p.Input.Submission.ID)
}

// planProgress merges the push into a run that is under way, and completes it on a submission.
func (p *Push) planProgress(edits []edit, photos mergedPhotos) (Changes, error) {
	if err := p.checkWindowOpened(); err != nil {
		return Changes{}, err
	}
	if err := p.validateSubmission(edits, photos.all); err != nil {
		return Changes{}, err
	}
	changes := Changes{Photos: photos.changed}
	if err := p.planRun(&changes, edits); err != nil {
		return Changes{}, err
	}
	answers, answerEntries := p.mergeAnswers(edits)
	evaluation := answers.evaluateRun(p.Version.Content)
	changes.Entries = append(changes.Entries, answerEntries...)
	changes.Answers = p.listChangedAnswers(answers, evaluation)
	changes.Run.HiddenStepCount = len(p.Version.StepsByID) - len(evaluation.Steps)
	changes.Run.AnsweredCount = evaluation.AnsweredCount
	changes.Run.NonConformityCount = evaluation.NonConformityCount
	p.planFailures(&changes, answers, evaluation, photos)
	p.planSupersededFailures(&changes, edits, answers, evaluation, photos)
	if p.Input.Submission != nil {
		digest := CalculateDigest(answers.listAnswers(), photos.all)
		changes.Completion = p.completeRun(changes.Run, evaluation, digest)
	}
	return changes, nil
}

// planRun sets changes.Run to the new or stored run, with the push's start time and flags.
func (p *Push) planRun(changes *Changes, edits []edit) error {
	startedAt := p.Clock.CorrectTime(p.Input.StartedAt)
	flags := p.listFlags(edits)
	diff := auditlog.Diff{}
	if p.StoredRun == nil {
		run, err := p.buildRun(startedAt, flags)
		diff["templateVersionId"] = auditlog.Change{To: run.TemplateVersionID}
		if len(flags) > 0 {
			diff["flags"] = auditlog.Change{To: flags}
		}
		changes.Run = &run
		changes.Entries = append(changes.Entries, p.buildRunEntry(auditlog.ActionCreated, startedAt, diff))
		return err
	}

	run := *p.StoredRun
	run.Revision++
	run.Flags = flags
	if !p.Clock.IsUnreliable(p.Input.StartedAt) {
		run.StartedAt = clock.GetEarlier(run.StartedAt, startedAt)
	}
	diff.AddChange("flags", p.StoredRun.Flags, run.Flags)
	diff.AddChange("startedAt", p.StoredRun.StartedAt, run.StartedAt)
	changes.Run = &run
	if len(diff) > 0 {
		changes.Entries = append(changes.Entries, p.buildRunEntry(auditlog.ActionUpdated, p.Clock.Now, diff))
	}
	return nil
}

func (p *Push) buildRun(startedAt time.Time, flags []string) (database.Run, error) {
	run := database.Run{
		ID:                p.Input.ID,
		OrgID:             p.Member.OrgID,
		AssignmentID:      p.Input.AssignmentID,
		SiteID:            p.Site.ID,
		TemplateID:        p.Version.TemplateID,
		TemplateVersionID: p.Version.ID,
		Category:          string(p.Version.Content.Category),
		PerformerID:       p.Member.ID,
		Revision:          1,
		Flags:             flags,
		StartedAt:         startedAt,
	}
	if p.Assignment != nil {
		run.LocalDate = p.Assignment.DueDate
		return run, nil
	}
	location, err := timezone.LoadLocation(p.Site.TimeZone)
	if err != nil {
		return run, fmt.Errorf("load time zone of site %s: %w", p.Site.ID, err)
	}
	run.LocalDate = timezone.GetLocalDate(startedAt, location)
	return run, nil
}

func (p *Push) completeRun(run *database.Run, evaluation scoring.Evaluation, digest []byte) *Completion {
	completedAt := clock.GetLater(p.Clock.CorrectTime(p.Input.Submission.CompletedAt), run.StartedAt)
	run.PerformerID = p.Member.ID
	run.SubmissionID = &p.Input.Submission.ID
	run.CompletedAt = &completedAt
	run.ScoreTenths = evaluation.ScoreTenths
	run.Verdict = (*string)(evaluation.Verdict)

	diff := auditlog.Diff{
		"submissionId":       {To: run.SubmissionID},
		"digest":             {To: hex.EncodeToString(digest)},
		"nonConformityCount": {To: run.NonConformityCount},
	}
	if run.ScoreTenths != nil {
		diff["scoreTenths"] = auditlog.Change{To: run.ScoreTenths}
	}
	if run.Verdict != nil {
		diff["verdict"] = auditlog.Change{To: run.Verdict}
	}
	return &Completion{Digest: digest, Entry: p.buildRunEntry(auditlog.ActionCompleted, completedAt, diff)}
}

// planAfterCompletion keeps late work in the change log and leaves the run as it is.
func (p *Push) planAfterCompletion(edits []edit, photos mergedPhotos) Changes {
	changes := Changes{Photos: photos.changed, IsAfterCompletion: true}
	evaluation := p.evaluatePushedAnswers(edits)
	for _, edit := range edits {
		if edit.isNew {
			entry := p.buildAnswerEntry(auditlog.ActionAfterCompletion, database.Answer{}, edit.Answer)
			changes.Entries = append(changes.Entries, entry)
		}
		if evaluation.Outcomes[edit.StepID] == scoring.OutcomeFail {
			changes.Failures = append(changes.Failures, p.buildUnstoredFailure(edit.Answer))
		}
	}
	if p.hasNewSubmission() {
		completedAt := p.Clock.CorrectTime(p.Input.Submission.CompletedAt)
		entry := p.buildRunEntry(auditlog.ActionAfterCompletion, completedAt, nil)
		entry.EntityID = p.Input.Submission.ID
		changes.Entries = append(changes.Entries, entry)
	}
	return changes
}
